import { zodResolver } from '@hookform/resolvers/zod';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useThrottledCallback } from 'use-debounce';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconButton } from '@/components/ui/IconButton';
import { getRetailAmount, type PricePaid } from '@/domain/collection/pricePaid';
import { type Money, toAmountText } from '@/domain/money/money';
import type { Holding } from '@/domain/portfolio/portfolio';
import { FormItemCard } from '@/features/catalog/components/FormItemCard';
import { DiscardSheet } from '@/features/forms/components/DiscardSheet';
import { DOUBLE_TAP_INTERVAL_MS } from '@/features/forms/components/DoubleTapGuard';
import { FormAmountField } from '@/features/forms/components/FormAmountField';
import { useDiscardGuard } from '@/features/forms/hooks/useDiscardGuard';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';
import { getHoldingCaption } from '@/features/portfolio/holdingLabels';
import { formatDate, formatMoney, joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';

import { RetailForAllButton } from './RetailForAllButton';
import { StepProgress } from './StepProgress';
import { pricePaidSchema } from '../schemas/pricePaidSchema';
import { editOwnedItems } from '../services/editOwnedItems';

type Props = {
  queue: Holding[];
  index: number;
  /** The element of `queue` at `index`. */
  holding: Holding;
  onSaved: (prices: PricePaid[]) => void;
  onChangeIndex: (index: number) => void;
};

/** Stays mounted from step to step, which keeps the keyboard open and the chosen currency. */
export function PricesPaidStep({
  queue,
  index,
  holding,
  onSaved,
  onChangeIndex,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { currency: displayCurrency, fxTable } = useExchange();
  const { ownedItem, catalogItem } = holding;
  const savedPrice = ownedItem.purchasePrice;
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(pricePaidSchema),
    defaultValues: { price: '', currency: displayCurrency },
  });
  const currency = useWatch({ control, name: 'currency' });
  const guard = useDiscardGuard(formState.dirtyFields.price ?? false);
  const saveCommand = useFormCommand<PricePaid[], void>(editOwnedItems, {
    onSuccess: (_result, prices) => {
      onSaved(prices);
      // The user can move to another item while a save is queued.
      if (prices.some(({ id }) => id === ownedItem.id)) onChangeIndex(index + 1);
    },
  });
  // The next item appears under the finger, where a double tap would price it too.
  const savePrice = useThrottledCallback(
    (purchasePrice: Money) => saveCommand.run([{ id: ownedItem.id, purchasePrice }]),
    DOUBLE_TAP_INTERVAL_MS,
    { trailing: false },
  );

  useEffect(() => {
    reset((fields) => ({
      price: toAmountText(savedPrice?.cents),
      currency: savedPrice?.currency ?? fields.currency,
    }));
  }, [index, reset, savedPrice]);

  const retailAmount = getRetailAmount(catalogItem, { currency, fxTable });
  const caption = joinFacts([
    getHoldingCaption(holding),
    ownedItem.purchaseDate && formatDate(ownedItem.purchaseDate),
    ownedItem.sale && t('collection.saleStatus.sold'),
  ]);

  return (
    <FormScreen
      title={t('collection.pricesPaid.title')}
      submitLabel={t(
        index + 1 < queue.length ? 'collection.pricesPaid.next' : 'collection.pricesPaid.finish',
      )}
      onSubmit={handleSubmit(savePrice)}
      error={saveCommand.errorMessage}
      headerActions={
        index > 0 && (
          <IconButton
            icon={Undo2}
            label={t('collection.pricesPaid.previous')}
            onPress={() => onChangeIndex(index - 1)}
          />
        )
      }
    >
      <StepProgress index={index} stepCount={queue.length} />
      <FormItemCard item={catalogItem ?? ownedItem} caption={caption} />
      <FormAmountField
        control={control}
        name="price"
        currencyName="currency"
        label={t('collection.itemForm.price')}
        hint={t('collection.pricesPaid.priceHint')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={handleSubmit(savePrice)}
      />
      <ButtonRow>
        {retailAmount && (
          <Button
            label={joinFacts([
              t('collection.paidRetail'),
              formatMoney(retailAmount.cents, currency),
            ])}
            variant="secondary"
            size="small"
            onPress={() => savePrice(retailAmount)}
          />
        )}
        <Button
          label={t('collection.pricesPaid.skip')}
          variant="secondary"
          size="small"
          onPress={() => onChangeIndex(index + 1)}
        />
      </ButtonRow>
      <RetailForAllButton
        holdings={queue.slice(index)}
        exchange={{ currency, fxTable }}
        onSaved={(prices) => {
          onSaved(prices);
          onChangeIndex(queue.length);
        }}
      />
      <DiscardSheet guard={guard} />
    </FormScreen>
  );
}
