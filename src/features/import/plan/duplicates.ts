import {
  getDetailsKey,
  MAX_QUANTITY,
  type NewOwnedItem,
  type OwnedItem,
} from '@/domain/collection/ownedItem';
import { groupByKey } from '@/domain/groupByKey';

import type { AddedRow, PlannedPurchase } from './planRows';

/** A sold row, or a part of a split purchase, never joins another record. */
export function needsOwnRecord({ sale, entry }: PlannedPurchase): boolean {
  return sale !== null || entry.purchaseKey !== null;
}

/** The fields that `purchase` leaves blank, and would take from a record that it raises. */
function getBlankFields({
  purchasePrice,
  purchaseDate,
  notes,
}: NewOwnedItem): Partial<NewOwnedItem> {
  return {
    ...(purchasePrice === null && { purchasePrice }),
    ...(purchaseDate === null && { purchaseDate }),
    ...(notes === '' && { notes }),
  };
}

/** The records that a row with `blankFields` can raise, oldest last, by that row's details key. */
function indexTargets(
  records: OwnedItem[],
  blankFields: Partial<NewOwnedItem>,
): Map<string, OwnedItem[]> {
  const inheritsPrice = 'purchasePrice' in blankFields;
  const targets = records.filter(
    ({ sale, purchasePrice }) => sale === null && !(inheritsPrice && purchasePrice?.cents === 0),
  );
  return groupByKey(targets.reverse(), (record) => getDetailsKey({ ...record, ...blankFields }));
}

/**
 * A row raises the quantity of an unsold record unless it states something different, or would
 * inherit a gift's price.
 */
export function assignMergeTargets(rows: PlannedPurchase[], records: OwnedItem[]): AddedRow[] {
  const raisedRecords = records.map((record) => ({ ...record }));
  const indexesByBlankNames = new Map<string, Map<string, OwnedItem[]>>();

  function findTarget(purchase: NewOwnedItem): OwnedItem | undefined {
    const blankFields = getBlankFields(purchase);
    const blankNames = Object.keys(blankFields).join();
    const index = indexesByBlankNames.get(blankNames) ?? indexTargets(raisedRecords, blankFields);
    indexesByBlankNames.set(blankNames, index);
    const targets = index.get(getDetailsKey(purchase)) ?? [];
    while ((targets.at(-1)?.quantity ?? 0) + purchase.quantity > MAX_QUANTITY) targets.pop();
    return targets.at(-1);
  }

  return rows.map((row) => {
    const target = records.length > 0 && !needsOwnRecord(row) && findTarget(row.purchase);
    if (!target) return { ...row, mergeTarget: null };
    const mergeTarget = { ...target };
    target.quantity += row.purchase.quantity;
    return { ...row, mergeTarget };
  });
}

/** Joins identical purchases into as few records as the quantity limit allows. */
export function combinePurchases<Purchase extends NewOwnedItem>(purchases: Purchase[]): Purchase[] {
  const records: Purchase[] = [];
  const latestRecordByKey = new Map<string, Purchase>();
  for (const purchase of purchases) {
    const key = getDetailsKey(purchase);
    const record = latestRecordByKey.get(key);
    if (record && record.quantity + purchase.quantity <= MAX_QUANTITY) {
      record.quantity += purchase.quantity;
    } else {
      const newRecord = { ...purchase };
      records.push(newRecord);
      latestRecordByKey.set(key, newRecord);
    }
  }
  return records;
}
