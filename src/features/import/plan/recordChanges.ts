import type { Condition, OwnedItem } from '@/domain/collection/ownedItem';

import type { RowPortion } from './pairing';
import type { PlannedPurchase, RecordChanges } from './planRows';

/** False if the condition comes from the user's answer for the whole file. */
export function statesCondition({ entry, purchase }: PlannedPurchase): boolean {
  return entry.condition === purchase.condition;
}

/**
 * What a row states that `record` lacks. A condition counts as lacking while it is one of the
 * `assumedConditions` of earlier imports and the record has no price paid.
 */
export function findRecordChanges(
  { row, sale }: RowPortion,
  record: OwnedItem,
  assumedConditions: (Condition | null)[],
): RecordChanges {
  const { purchasePrice, purchaseDate, condition, notes, location, ownValue } = row.purchase;
  const isConditionAssumed = !record.purchasePrice && assumedConditions.includes(record.condition);
  const changes: RecordChanges = {};
  if (purchasePrice && !record.purchasePrice) changes.purchasePrice = purchasePrice;
  if (purchaseDate && !record.purchaseDate) changes.purchaseDate = purchaseDate;
  if (notes && !record.notes) changes.notes = notes;
  if (location && !record.location) changes.location = location;
  if (ownValue && !record.ownValue) changes.ownValue = ownValue;
  if (sale && !record.sale) changes.sale = sale;
  if (isConditionAssumed && statesCondition(row) && condition !== record.condition) {
    changes.condition = condition;
  }
  return changes;
}
