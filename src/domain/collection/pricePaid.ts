import { getItemKey, type ItemSummary } from '../catalog/catalog';
import { getRetailPrice } from '../catalog/prices';
import { sortByValue } from '../catalog/sortByValue';
import { groupByKey } from '../groupByKey';
import type { Exchange } from '../money/exchange';
import type { Money } from '../money/money';
import { countCopies, type Holding, type ValuedHolding } from '../portfolio/portfolio';

/** A purchase without a price paid, represented by its most valuable part. */
export interface UnpricedPurchase extends Holding {
  /** The total quantity of the purchase's parts. */
  copyCount: number;
  /** Whether the same item has another purchase. */
  isRepeated: boolean;
}

/** The amount that "Paid retail" records. Null for a figure, and without a known retail price. */
export function getRetailAmount(item: ItemSummary | null, exchange: Exchange): Money | null {
  const cents = item?.kind === 'set' ? getRetailPrice(item, exchange) : null;
  return cents === null ? null : { cents, currency: exchange.currency };
}

export function lacksPricePaid({ ownedItem }: Holding): boolean {
  return ownedItem.purchasePrice === null;
}

/** Most valuable first, since those prices change the profit most. */
export function listUnpricedPurchases(holdings: ValuedHolding[]): UnpricedPurchase[] {
  const holdingsByItemKey = groupByKey(holdings, ({ ownedItem }) => getItemKey(ownedItem));
  const sortedHoldings = sortByValue(
    holdings.filter(lacksPricePaid),
    ({ valueCents }) => valueCents,
    'descending',
  );
  const partsByPurchaseId = groupByKey(sortedHoldings, ({ ownedItem }) => ownedItem.purchaseId);
  return [...partsByPurchaseId.values()].flatMap((parts) => {
    const [part] = parts;
    if (!part) return [];
    const isRepeated = holdingsByItemKey.get(getItemKey(part.ownedItem))?.length !== parts.length;
    return { ...part, copyCount: countCopies(parts), isRepeated };
  });
}
