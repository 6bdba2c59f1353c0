import type { CalendarDate } from '../calendar/dates';
import type { OwnedItem } from '../collection/ownedItem';
import type { Money } from '../money/money';

/** It names a purchase and a condition, not a record, because a partial sale splits the record. */
export interface OwnValueChange extends Pick<OwnedItem, 'purchaseId' | 'condition'> {
  date: CalendarDate;
  /** The own value before `date`; null if the market price applied. */
  previousValue: Money | null;
}

/** By purchase id, oldest first. */
export type OwnValueLog = Map<string, OwnValueChange[]>;

function isSameAmount(first: Money | null, second: Money | null): boolean {
  return first?.cents === second?.cents && first?.currency === second?.currency;
}

/** The changes that replacing `oldRecords` by `newRecords` makes on `date`. */
export function findOwnValueChanges(
  oldRecords: OwnedItem[],
  newRecords: OwnedItem[],
  date: CalendarDate,
): OwnValueChange[] {
  const oldValuesById = new Map(oldRecords.map(({ id, ownValue }) => [id, ownValue]));
  return newRecords.flatMap(({ id, purchaseId, condition, ownValue }) => {
    const previousValue = oldValuesById.get(id);
    if (previousValue === undefined || isSameAmount(previousValue, ownValue)) return [];
    return { purchaseId, condition, date, previousValue };
  });
}

export function getOwnValueOn(
  { purchaseId, condition, ownValue }: OwnedItem,
  log: OwnValueLog,
  date: CalendarDate,
): Money | null {
  const nextChange = log
    .get(purchaseId)
    ?.find((change) => change.condition === condition && change.date > date);
  return nextChange ? nextChange.previousValue : ownValue;
}
