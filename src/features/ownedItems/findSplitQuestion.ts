import type { OwnedItem } from '@/domain/collection/ownedItem';
import type { OwnedItemDetails } from '@/domain/collection/purchaseParts';
import { i18n } from '@/i18n';
import { formatMoney } from '@/i18n/format';

/** The question to ask if `changes` may describe only some copies of `ownedItem`, or else null. */
export function findSplitQuestion(
  ownedItem: OwnedItem,
  changes: Partial<OwnedItemDetails>,
): string | null {
  const { quantity, condition, location, ownValue } = { ...ownedItem, ...changes };
  if (ownedItem.sale || quantity === 1) return null;
  if (condition !== ownedItem.condition) return i18n.t(`collection.split.condition.${condition}`);
  if (ownValue && !ownedItem.ownValue) {
    return i18n.t('collection.split.ownValue', {
      amount: formatMoney(ownValue.cents, ownValue.currency),
    });
  }
  if (location !== '' && location !== ownedItem.location)
    return i18n.t('collection.split.location');
  return null;
}
