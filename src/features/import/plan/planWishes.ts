import { getItemKey, type ItemRef } from '@/domain/catalog/catalog';

import type { Ledger } from './ledger';
import type { MatchedEntry } from './matching';
import type { RepeatedRow, WishRow } from './planRows';
import { type Answers, resolvePrice, resolvePriceType } from './questions';

interface WishHistory {
  ledger: Ledger;
  wishItems: ItemRef[];
  /** The items that any earlier list from the file's site wanted. */
  importedWishes: ItemRef[];
  /** The owned items that the file does not list as owned. */
  unlistedItems: ItemRef[];
}

export function planWishes(
  entries: MatchedEntry[],
  answers: Answers,
  { ledger, wishItems, importedWishes, unlistedItems }: WishHistory,
): { wishRows: WishRow[]; repeatedRows: RepeatedRow[] } {
  // A first import may want a further copy. A ledger of database version 1 lacks bought wishes.
  const boughtItems = ledger.copiesByItemKey.size > 0 ? unlistedItems : [];
  const causesByItemKey = new Map<string, RepeatedRow['cause']>();
  for (const item of importedWishes) causesByItemKey.set(getItemKey(item), 'wishRemoved');
  for (const item of boughtItems) causesByItemKey.set(getItemKey(item), 'wishBought');
  for (const item of wishItems) causesByItemKey.set(getItemKey(item), 'wished');

  const wishRows: WishRow[] = [];
  const repeatedRows: RepeatedRow[] = [];
  for (const { label, catalogItem, condition, targetPrice } of entries) {
    const cause = causesByItemKey.get(getItemKey(catalogItem));
    if (cause) {
      repeatedRows.push({ label, catalogItem, cause, copyCount: 1 });
      continue;
    }
    causesByItemKey.set(getItemKey(catalogItem), 'wished');
    wishRows.push({
      label,
      catalogItem,
      priceType: resolvePriceType(condition),
      targetPrice: resolvePrice(targetPrice, answers),
    });
  }
  return { wishRows, repeatedRows };
}
