import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LabeledField } from '@/components/ui/LabeledField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { type Condition, CONDITIONS, getPriceType } from '@/domain/collection/ownedItem';

import type { FieldBinding } from '../fieldBinding';

/** The four conditions, with a hint that says which price values the chosen one. */
export function FormConditionField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output, Condition>,
): ReactElement {
  const { t } = useTranslation();
  const { field } = useController(binding);
  const label = t('forms.condition');
  return (
    <LabeledField label={label} hint={t(`forms.conditionHint.${getPriceType(field.value)}`)}>
      <SegmentedControl
        accessibilityLabel={label}
        options={CONDITIONS.map((value) => ({ value, label: t(`terms.condition.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </LabeledField>
  );
}
