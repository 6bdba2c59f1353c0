import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QuantityStepper } from '@/components/ui/QuantityStepper';
import { MAX_QUANTITY } from '@/domain/collection/ownedItem';

import type { FieldBinding } from '../fieldBinding';
import { useTextBinding } from '../hooks/useTextBinding';

type Props = { label?: string; hint?: string; max?: number };

/** The field holds text; parse it with `quantitySchema`. */
export function FormQuantityField<Values extends FieldValues, Output>({
  label,
  hint,
  max = MAX_QUANTITY,
  ...binding
}: FieldBinding<Values, Output, string> & Props): ReactElement {
  const { t } = useTranslation();
  const boundProps = useTextBinding(binding);
  return (
    <QuantityStepper label={label ?? t('forms.quantity')} hint={hint} max={max} {...boundProps} />
  );
}
