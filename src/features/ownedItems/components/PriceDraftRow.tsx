import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui/Button';
import type { SegmentPosition } from '@/components/ui/CardSegment';
import { getDisplayNumber } from '@/domain/catalog/catalog';
import { type Currency, toAmountText } from '@/domain/money/money';
import { PriceEntryRow } from '@/features/catalog/components/PriceEntryRow';
import type { FocusOrder } from '@/features/forms/hooks/useFocusOrder';
import { formatDate, formatMoney, formatQuantity, joinFacts } from '@/i18n/format';

import type { PriceDraft } from '../hooks/usePriceDrafts';

type Props = SegmentPosition &
  Pick<PriceDraft, 'purchase' | 'retailCents' | 'text' | 'error'> & {
    index: number;
    currency: Currency;
    focusOrder: FocusOrder;
    onChangeText: (id: string, text: string) => void;
  };

/** Memoised, so that a keystroke renders only its own row. */
export const PriceDraftRow = memo(function PriceDraftRow({
  purchase,
  retailCents,
  text,
  index,
  focusOrder,
  onChangeText,
  ...rowProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { ownedItem, catalogItem, copyCount, isRepeated } = purchase;
  const { condition, purchaseDate } = ownedItem;
  const distinction = purchaseDate ? formatDate(purchaseDate) : t(`terms.condition.${condition}`);

  function getRetailShortcut(): Action | undefined {
    if (retailCents === null) return undefined;
    return {
      label: t('collection.pricesPaid.retail', {
        amount: formatMoney(retailCents, rowProps.currency),
      }),
      onPress: () => onChangeText(ownedItem.id, toAmountText(retailCents)),
    };
  }

  return (
    <PriceEntryRow
      {...rowProps}
      item={catalogItem ?? ownedItem}
      caption={joinFacts([
        catalogItem && getDisplayNumber(catalogItem),
        isRepeated && distinction,
        formatQuantity(copyCount),
      ])}
      shortcut={getRetailShortcut()}
      value={text}
      onChangeText={(nextText) => onChangeText(ownedItem.id, nextText)}
      ref={(input) => focusOrder.setInput(index, input)}
      onSubmitEditing={() => focusOrder.focusInput(index + 1)}
      enterKeyHint={rowProps.isLast ? 'done' : 'next'}
      submitBehavior={rowProps.isLast ? 'blurAndSubmit' : 'submit'}
    />
  );
});
