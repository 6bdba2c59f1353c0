import { type ValuedHolding, valueHolding } from './portfolio';
import type { CalendarDate } from '../calendar/dates';
import { sortByValue } from '../catalog/sortByValue';
import type { PurchaseRewrite } from '../collection/lastImport';
import type { OwnedItem } from '../collection/ownedItem';
import type { OwnedItemEdit } from '../collection/purchaseParts';
import { groupByKey } from '../groupByKey';
import type { Exchange } from '../money/exchange';
import type { Money } from '../money/money';

/**
 * On `date`, `quantity` copies went from `previousValue` to `value`; null is the market price.
 * It names a purchase, not a record, because edits and sales split and merge records.
 */
export interface OwnValueChange extends Pick<OwnedItem, 'purchaseId' | 'condition' | 'quantity'> {
  date: CalendarDate;
  previousValue: Money | null;
  value: Money | null;
}

export interface TracedHolding extends ValuedHolding {
  /** The changes that apply to every copy of the holding, oldest first. */
  ownValueChanges?: OwnValueChange[];
}

function isSameAmount(first: Money | null, second: Money | null): boolean {
  return first?.cents === second?.cents && first?.currency === second?.currency;
}

/** The change that `edit` makes to the own value of `ownedItem` on `date`, if any. */
export function findOwnValueChange(
  ownedItem: OwnedItem,
  edit: OwnedItemEdit,
  date: CalendarDate,
): OwnValueChange | null {
  const { purchaseId, condition, quantity, editedCount, ownValue } = { ...ownedItem, ...edit };
  if (isSameAmount(ownedItem.ownValue, ownValue)) return null;
  return {
    purchaseId,
    condition,
    quantity: editedCount ?? quantity,
    date,
    previousValue: ownedItem.ownValue,
    value: ownValue,
  };
}

/** The own values that an import filled in on `date`. An import never replaces or clears one. */
export function listFilledOwnValues(
  { oldParts, newParts }: PurchaseRewrite,
  date: CalendarDate,
): OwnValueChange[] {
  return newParts.flatMap(({ purchaseId, condition, quantity, ownValue: value }) =>
    oldParts.some(({ ownValue }) => isSameAmount(ownValue, value))
      ? []
      : { purchaseId, condition, quantity, date, previousValue: null, value },
  );
}

/** One holding per copy of a purchase. Undoes `changes` newest first, to find the copies of each. */
function traceCopies(
  parts: ValuedHolding[],
  changes: OwnValueChange[],
  exchange: Exchange,
): TracedHolding[] {
  const copies = parts.flatMap(({ ownedItem, catalogItem }) => {
    const copy = valueHolding({ ownedItem: { ...ownedItem, quantity: 1 }, catalogItem }, exchange);
    return Array.from({ length: ownedItem.quantity }, (): Required<TracedHolding> => ({
      ...copy,
      ownValueChanges: [],
    }));
  });

  for (const change of [...changes].reverse()) {
    const candidates = copies.filter(({ ownedItem: { ownValue, sale }, ownValueChanges }) => {
      const [nextChange] = ownValueChanges;
      const wasUnsold = sale === null || sale.date >= change.date;
      return (
        wasUnsold && isSameAmount(nextChange ? nextChange.previousValue : ownValue, change.value)
      );
    });
    // A matching condition ranks first but is not required, because it may have been corrected.
    const rankedCandidates = sortByValue(candidates, ({ ownedItem }) =>
      ownedItem.condition === change.condition ? 0 : 1,
    );
    for (const copy of rankedCandidates.slice(0, change.quantity)) {
      copy.ownValueChanges.unshift(change);
    }
  }
  return copies;
}

/** `holdings`, with each purchase that `changes` names split into its copies. */
export function traceOwnValues(
  holdings: ValuedHolding[],
  changes: OwnValueChange[],
  exchange: Exchange,
): TracedHolding[] {
  const changesByPurchaseId = groupByKey(changes, ({ purchaseId }) => purchaseId);
  const hasChanges = ({ ownedItem }: ValuedHolding): boolean =>
    changesByPurchaseId.has(ownedItem.purchaseId);
  const partsByPurchaseId = groupByKey(
    holdings.filter(hasChanges),
    ({ ownedItem }) => ownedItem.purchaseId,
  );
  const tracedCopies = [...changesByPurchaseId].flatMap(([purchaseId, purchaseChanges]) =>
    traceCopies(partsByPurchaseId.get(purchaseId) ?? [], purchaseChanges, exchange),
  );
  return [...holdings.filter((holding) => !hasChanges(holding)), ...tracedCopies];
}

/** The own value at the end of `date`. */
export function getOwnValueOn(
  { ownedItem, ownValueChanges }: TracedHolding,
  date: CalendarDate,
): Money | null {
  const nextChange = ownValueChanges?.find((change) => change.date > date);
  return nextChange ? nextChange.previousValue : ownedItem.ownValue;
}
