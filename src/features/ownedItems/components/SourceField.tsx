import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { ITEM_SOURCES } from '@/domain/collection/ownedItem';

import type { OwnedItemControl } from '../schemas/ownedItemSchema';

type Props = { control: OwnedItemControl; hint: string | undefined };

export function SourceField({ control, hint }: Props): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'source' });
  return (
    <ChipGroup
      label={t('collection.itemForm.source')}
      hint={hint}
      options={ITEM_SOURCES.map((value) => ({ value, label: t(`terms.source.${value}`) }))}
      value={field.value}
      onSelect={field.onChange}
    />
  );
}
