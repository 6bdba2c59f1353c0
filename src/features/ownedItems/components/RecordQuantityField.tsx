import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getMaxSoldQuantity } from '@/domain/collection/purchaseParts';
import { FormQuantityField } from '@/features/forms/components/FormQuantityField';
import { quantitySchema } from '@/features/forms/schemas/fieldSchemas';
import { formatMoney } from '@/i18n/format';

import type { HoldingSnapshot } from '../hooks/useHoldingSnapshot';
import type { OwnedItemControl } from '../schemas/ownedItemSchema';

type Props = { control: OwnedItemControl; holding: HoldingSnapshot };

/** The quantity of a record, with a hint that says what a change does to the other copies. */
export function RecordQuantityField({ control, holding }: Props): ReactElement {
  const { t } = useTranslation();
  const { ownedItem, parts } = holding;
  const { sale } = ownedItem;
  const text = useWatch({ control, name: 'quantity' });
  const removedCount =
    ownedItem.quantity - (quantitySchema.safeParse(text).data ?? ownedItem.quantity);

  if (!sale) {
    const hint =
      removedCount > 0
        ? t('collection.itemForm.removesCopies', { count: removedCount })
        : undefined;
    return <FormQuantityField control={control} name="quantity" hint={hint} />;
  }
  const hint = t(`collection.itemForm.${removedCount > 0 ? 'returnsCopies' : 'sellsCopies'}`, {
    count: Math.abs(removedCount),
    amount: formatMoney(sale.priceCents, sale.currency),
  });
  return (
    <FormQuantityField
      control={control}
      name="quantity"
      label={t('collection.saleForm.quantity')}
      hint={removedCount === 0 ? undefined : hint}
      max={getMaxSoldQuantity(parts, ownedItem)}
    />
  );
}
