import {
  getDetailsKey,
  MAX_QUANTITY,
  type NewOwnedItem,
  type OwnedItem,
} from '@/domain/collection/ownedItem';

/** Ignores the location and own value, which the user may have set since the import. */
function getPurchaseKey(purchase: NewOwnedItem): string {
  return getDetailsKey({ ...purchase, location: '', ownValue: null });
}

/**
 * How many copies of each of one item's `purchases` are among the `importedCount` imported before.
 * Purchases that equal a record count first, so the new copy is found wherever the file lists it.
 */
export function allocateImportedCopies(
  purchases: NewOwnedItem[],
  records: OwnedItem[],
  importedCount: number,
): number[] {
  const recordedCountByKey = new Map<string, number>();
  for (const record of records) {
    const key = getPurchaseKey(record);
    recordedCountByKey.set(key, (recordedCountByKey.get(key) ?? 0) + record.quantity);
  }

  let remainingCount = importedCount;
  const recognized = purchases.map((purchase) => {
    const key = getPurchaseKey(purchase);
    const recordedCount = recordedCountByKey.get(key) ?? 0;
    const count = Math.min(purchase.quantity, recordedCount, remainingCount);
    recordedCountByKey.set(key, recordedCount - count);
    remainingCount -= count;
    return { count, quantity: purchase.quantity };
  });
  return recognized.map(({ count, quantity }) => {
    const additionalCount = Math.min(quantity - count, remainingCount);
    remainingCount -= additionalCount;
    return count + additionalCount;
  });
}

/** A purchase raises an unsold record's quantity unless it states something different. */
export function canMergePurchase(purchase: NewOwnedItem, record: OwnedItem): boolean {
  const completedPurchase = {
    ...purchase,
    purchasePrice: purchase.purchasePrice ?? record.purchasePrice,
    purchaseDate: purchase.purchaseDate ?? record.purchaseDate,
    notes: purchase.notes || record.notes,
  };
  return (
    record.sale === null &&
    record.quantity + purchase.quantity <= MAX_QUANTITY &&
    getDetailsKey(completedPurchase) === getDetailsKey(record)
  );
}

/** Joins identical purchases into as few records as the quantity limit allows. */
export function combinePurchases(purchases: NewOwnedItem[]): NewOwnedItem[] {
  const records: NewOwnedItem[] = [];
  const latestRecordByKey = new Map<string, NewOwnedItem>();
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
