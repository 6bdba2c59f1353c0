import { getItemKey, type ItemSummary } from './catalog';
import type { Cents } from '../money/money';
import type { ValuedHolding } from '../portfolio/portfolio';

/** All priced copies of one item, whatever their condition. */
export interface ItemValue {
  item: ItemSummary;
  quantity: number;
  valueCents: Cents;
  /** Each flag is true if it applies to any of the copies. */
  isEstimated: boolean;
  hasOwnValue: boolean;
}

/** Each priced item once, the most valuable first. */
export function rankItemsByValue(unsoldHoldings: ValuedHolding[]): ItemValue[] {
  const valuesByItemKey = new Map<string, ItemValue>();
  for (const { ownedItem, catalogItem: item, unitPrice, valueCents } of unsoldHoldings) {
    if (!item || valueCents === null) continue;
    const itemKey = getItemKey(item);
    const total = valuesByItemKey.get(itemKey) ?? {
      item,
      quantity: 0,
      valueCents: 0,
      isEstimated: false,
      hasOwnValue: false,
    };
    total.quantity += ownedItem.quantity;
    total.valueCents += valueCents;
    total.isEstimated ||= !ownedItem.ownValue && unitPrice?.isEstimated === true;
    total.hasOwnValue ||= ownedItem.ownValue !== null;
    valuesByItemKey.set(itemKey, total);
  }
  return [...valuesByItemKey.values()].sort((a, b) => b.valueCents - a.valueCents);
}
