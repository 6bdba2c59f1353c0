import type { NewOwnedItem, OwnedItem } from '@/domain/collection/ownedItem';
import { groupByKey } from '@/domain/groupByKey';

import type { PlannedPurchase } from './planRows';
import { type Copies, takeCopies } from './takeCopies';

/** Some copies of a row, and the record that already holds them, if any. */
export interface RowPortion extends Copies {
  row: PlannedPurchase;
  counterpart: OwnedItem | 'deleted' | 'none';
}

type CopyDetails = NewOwnedItem & Copies;

function getPurchaseKey({ purchasePrice, purchaseDate }: CopyDetails): string {
  return [purchasePrice?.cents, purchasePrice?.currency, purchaseDate].join();
}

/** From the most to the least specific. A null key pairs with nothing. */
const PAIRING_KEYS: ((copy: CopyDetails) => unknown[] | null)[] = [
  (copy) => [copy.sale?.date, getPurchaseKey(copy), copy.condition, copy.location, copy.notes],
  (copy) => [copy.sale?.date, getPurchaseKey(copy), copy.condition],
  (copy) => copy.sale && [copy.sale.date],
  (copy) => copy.purchasePrice && [copy.sale !== null, getPurchaseKey(copy)],
  (copy) => copy.purchasePrice && [getPurchaseKey(copy)],
  (copy) => copy.purchasePrice && [copy.purchasePrice.cents],
  (copy) => (copy.purchaseDate === null ? null : [copy.purchaseDate]),
  (copy) => [copy.sale !== null, copy.condition],
  (copy) => [copy.sale !== null],
  () => [],
];

function isSoldBefore({ sale }: CopyDetails, { purchaseDate }: CopyDetails): boolean {
  return sale !== null && purchaseDate !== null && sale.date < purchaseDate;
}

/**
 * Divides the copies of one item's `rows` into the `knownCount` that are not new and the rest.
 * Known copies pair with the most similar of `records`, so a new copy is found wherever the file
 * lists it. Of the known copies that pair with no record, `maxDeletedCount` count as deleted.
 */
export function pairCopies(
  rows: PlannedPurchase[],
  records: OwnedItem[],
  knownCount: number,
  maxDeletedCount: number,
): RowPortion[] {
  const rowRemainders = rows.map((row) => ({ ...row.purchase, sale: row.sale, row }));
  // Each stack is read from its end, where the records that lack a price are.
  const recordRemainders = records
    .map((record) => ({ ...record, record }))
    .sort((first, second) => Number(!second.purchasePrice) - Number(!first.purchasePrice))
    .reverse();
  const portions: RowPortion[] = [];
  let unpairedCount = knownCount;

  for (const getValues of PAIRING_KEYS) {
    if (unpairedCount === 0) break;
    const unpairedRecords = recordRemainders.filter(({ quantity }) => quantity > 0);
    const stacksByKey = groupByKey(unpairedRecords, (copy) => getValues(copy)?.join());
    stacksByKey.delete(undefined);
    for (const remainder of rowRemainders) {
      const stack = stacksByKey.get(getValues(remainder)?.join()) ?? [];
      while (remainder.quantity > 0 && unpairedCount > 0) {
        const match = stack.at(-1);
        if (!match || isSoldBefore(match, remainder) || isSoldBefore(remainder, match)) break;
        const quantity = Math.min(remainder.quantity, match.quantity, unpairedCount);
        const copies = takeCopies(remainder, quantity);
        portions.push({ ...copies, row: remainder.row, counterpart: match.record });
        unpairedCount -= quantity;
        match.quantity -= quantity;
        if (match.quantity === 0) stack.pop();
      }
    }
  }

  unpairedCount = Math.min(unpairedCount, maxDeletedCount);
  for (const remainder of rowRemainders) {
    const { row } = remainder;
    const deletedCount = Math.min(remainder.quantity, unpairedCount);
    unpairedCount -= deletedCount;
    if (deletedCount > 0) {
      portions.push({ ...takeCopies(remainder, deletedCount), row, counterpart: 'deleted' });
    }
    if (remainder.quantity > 0) {
      portions.push({ ...takeCopies(remainder, remainder.quantity), row, counterpart: 'none' });
    }
  }
  return portions;
}
