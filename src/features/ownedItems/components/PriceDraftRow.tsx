import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { Action } from '@/components/ui/Button';
import type { SegmentPosition } from '@/components/ui/CardSegment';
import { getDisplayNumber } from '@/domain/catalog/catalog';
import { type Currency, toAmountText } from '@/domain/money/money';
import { PriceEntryRow } from '@/features/catalog/components/PriceEntryRow';
import { formatDate, formatMoney, formatQuantity, joinFacts } from '@/i18n/format';

import type { PriceDraft } from '../hooks/usePriceDrafts';

type Props = SegmentPosition & {
  ref: Ref<TextInput>;
  draft: PriceDraft;
  currency: Currency;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
};

export function PriceDraftRow({ draft, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { purchase, retailCents, text } = draft;
  const { ownedItem, catalogItem, copyCount, isRepeated } = purchase;
  const { condition, purchaseDate } = ownedItem;
  const distinction = purchaseDate ? formatDate(purchaseDate) : t(`terms.condition.${condition}`);

  function getRetailShortcut(): Action | undefined {
    if (retailCents === null) return undefined;
    return {
      label: t('collection.pricesPaid.retail', {
        amount: formatMoney(retailCents, rowProps.currency),
      }),
      onPress: () => rowProps.onChangeText(toAmountText(retailCents)),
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
      enterKeyHint={rowProps.isLast ? 'done' : 'next'}
      submitBehavior={rowProps.isLast ? 'blurAndSubmit' : 'submit'}
    />
  );
}
