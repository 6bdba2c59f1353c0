import { getItemKey, type ItemSummary } from './catalog';
import type { Cents } from '../money/money';
import type { ValuedHolding } from '../portfolio/portfolio';

/** All priced copies of one item, whatever their condition. */
interface ItemValue {
  item: ItemSummary;
  quantity: number;
  valueCents: Cents;
  holdings: ValuedHolding[];
}

/** Each priced item once, the most valuable first. */
export function rankItemsByValue(unsoldHoldings: ValuedHolding[]): ItemValue[] {
  const valuesByItemKey = new Map<string, ItemValue>();
  for (const holding of unsoldHoldings) {
    const { ownedItem, catalogItem: item, valueCents } = holding;
    if (!item || valueCents === null) continue;
    const itemKey = getItemKey(item);
    const total = valuesByItemKey.get(itemKey) ?? {
      item,
      quantity: 0,
      valueCents: 0,
      holdings: [],
    };
    total.quantity += ownedItem.quantity;
    total.valueCents += valueCents;
    total.holdings.push(holding);
    valuesByItemKey.set(itemKey, total);
  }
  return [...valuesByItemKey.values()].sort((a, b) => b.valueCents - a.valueCents);
}
