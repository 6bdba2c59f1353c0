import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/FormScreen';
import { showToast } from '@/components/ui/Toast';
import { getMaxSoldQuantity, type SoldCopies } from '@/domain/collection/purchaseParts';
import { valueHolding } from '@/domain/portfolio/portfolio';
import { FormItemCard } from '@/features/catalog/components/FormItemCard';
import { DiscardSheet } from '@/features/forms/components/DiscardSheet';
import { FormAmountField } from '@/features/forms/components/FormAmountField';
import { FormDateField } from '@/features/forms/components/FormDateField';
import { FormQuantityField } from '@/features/forms/components/FormQuantityField';
import { useDiscardGuard } from '@/features/forms/hooks/useDiscardGuard';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';
import { formatProfit, getHoldingCaption } from '@/features/portfolio/holdingLabels';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

import { SaleFeesField } from './SaleFeesField';
import { SalePreview } from './SalePreview';
import { UndoSaleButton } from './UndoSaleButton';
import type { HoldingSnapshot } from '../hooks/useHoldingSnapshot';
import { createSaleSchema, toSaleFields } from '../schemas/saleSchema';
import { saveSale } from '../services/sales';

/** Sells copies of `holding`, or edits the sale that it has. */
export function SaleForm({ holding }: { holding: HoldingSnapshot }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();
  const { ownedItem, catalogItem, parts } = holding;
  const { id, purchaseDate } = ownedItem;
  const maxQuantity = getMaxSoldQuantity(parts, ownedItem);
  const isEditing = ownedItem.sale !== null;
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createSaleSchema(ownedItem, parts)),
    defaultValues: toSaleFields(ownedItem, exchange.currency),
  });
  const guard = useDiscardGuard(formState.isDirty);

  function getSavedMessage(soldCopies: SoldCopies): string {
    if (isEditing) return t('collection.itemForm.saved');
    const soldItem = { ...ownedItem, ...soldCopies };
    const { profitCents } = valueHolding({ catalogItem, ownedItem: soldItem }, exchange);
    if (profitCents === null) return t('collection.saleForm.sold');
    const amount = formatProfit(profitCents, exchange.currency);
    return t('collection.saleForm.soldWithProfit', { amount });
  }

  const saveCommand = useFormCommand(saveSale, {
    isSingleUse: true,
    onSuccess: (_result, soldCopies) => {
      guard.closeForm();
      showToast({ message: getSavedMessage(soldCopies) });
    },
  });

  return (
    <FormScreen
      title={t(isEditing ? 'collection.editSale' : 'collection.markSold')}
      submitLabel={t(isEditing ? 'common.save' : 'collection.saleForm.submit')}
      onSubmit={handleSubmit((soldCopies) => saveCommand.run({ id, ...soldCopies }))}
      isSubmitting={saveCommand.isPending}
      error={saveCommand.errorMessage}
    >
      <FormItemCard item={catalogItem ?? ownedItem} caption={getHoldingCaption(holding)}>
        <SalePreview control={control} holding={holding} />
      </FormItemCard>
      {maxQuantity > 1 && (
        <FormQuantityField
          control={control}
          name="quantity"
          label={t('collection.saleForm.quantity')}
          hint={t('collection.saleForm.quantityHint', { count: maxQuantity })}
          max={maxQuantity}
        />
      )}
      <FormAmountField
        control={control}
        name="price"
        currencyName="currency"
        label={t('collection.saleForm.price')}
        hint={maxQuantity > 1 ? t('collection.saleForm.priceHint') : undefined}
      />
      <SaleFeesField control={control} setValue={setValue} />
      <FormDateField
        control={control}
        name="date"
        label={t('collection.saleForm.date')}
        // After a change of time zone, the purchase date can be later than today.
        minimumDate={purchaseDate && purchaseDate <= today ? purchaseDate : undefined}
        maximumDate={today}
      />
      {isEditing && <UndoSaleButton id={id} onUndone={guard.closeForm} />}
      <DiscardSheet guard={guard} />
    </FormScreen>
  );
}
