import { getItemKey } from '@/domain/catalog/catalog';
import type { ImportedCopies } from '@/domain/collection/importSite';
import { sumQuantities } from '@/domain/collection/itemCounts';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import { groupByKey } from '@/domain/groupByKey';

import { assignMergeTargets } from './duplicates';
import { computeEntryChecksum, type Ledger } from './ledger';
import { pairCopies } from './pairing';
import type { AddedRow, PlannedPurchase, RepeatedRow, UpdatedRow } from './planRows';
import { findRecordChanges, statesCondition } from './recordChanges';

/** Whether rows that name items already in the collection describe those copies or further ones. */
export const OVERLAP_ANSWERS = ['sameCopies', 'moreCopies'] as const;
export type OverlapAnswer = (typeof OVERLAP_ANSWERS)[number];

interface ItemPlan {
  addedRows: AddedRow[];
  updatedRows: UpdatedRow[];
  repeatedRows: RepeatedRow[];
  /** The copies that `moreCopies` adds and `sameCopies` does not. */
  overlapCount: number;
  ledgerFields: Pick<ImportedCopies, 'quantity' | 'assumedCondition' | 'checksum'>;
}

/** The stored records and ledger entries of one item. */
interface ItemHistory {
  records: OwnedItem[];
  /** The item's entry in the ledger of the file's list. */
  listCopies: ImportedCopies | undefined;
  /** Its entries in every ledger. */
  allCopies: ImportedCopies[];
}

/** Returns the plan of each item by its key. */
export function planPurchases(
  purchases: PlannedPurchase[],
  collection: { ownedItems: OwnedItem[]; importedCopies: ImportedCopies[] },
  ledger: Ledger,
  overlapAnswer: OverlapAnswer,
): Map<string, ItemPlan> {
  const recordsByItemKey = groupByKey(collection.ownedItems, getItemKey);
  const copiesByItemKey = groupByKey(collection.importedCopies, getItemKey);
  const plansByItemKey = new Map<string, ItemPlan>();
  for (const [itemKey, rows] of groupByKey(purchases, (row) => getItemKey(row.purchase))) {
    const history = {
      records: recordsByItemKey.get(itemKey) ?? [],
      listCopies: ledger.copiesByItemKey.get(itemKey),
      allCopies: copiesByItemKey.get(itemKey) ?? [],
    };
    plansByItemKey.set(itemKey, planItem(rows, history, overlapAnswer));
  }
  return plansByItemKey;
}

/** Every ledger counts, so that another list of the same copies restores no deleted one. */
function countKnownCopies({ records, allCopies }: ItemHistory): number {
  return Math.max(sumQuantities(records), ...allCopies.map((copies) => copies.quantity));
}

/** The copies of `rows` that were bought on another day than every record, as a second order's are. */
function countOtherDateCopies(rows: PlannedPurchase[], records: OwnedItem[]): number {
  const dates = new Set(records.map((record) => record.purchaseDate));
  if (dates.size === 0 || dates.has(null)) return 0;
  const purchases = rows.map((row) => row.purchase);
  return sumQuantities(
    purchases.filter(({ purchaseDate }) => purchaseDate && !dates.has(purchaseDate)),
  );
}

function planItem(
  rows: PlannedPurchase[],
  history: ItemHistory,
  overlapAnswer: OverlapAnswer,
): ItemPlan {
  const { listCopies } = history;
  const checksum = computeEntryChecksum(rows.map((row) => row.entry));
  const hasChanged = checksum !== listCopies?.checksum;
  const listedCount = sumQuantities(rows.map((row) => row.purchase));
  const otherDateCount = hasChanged ? countOtherDateCopies(rows, history.records) : 0;
  const importedCount = Math.min(listedCount - otherDateCount, listCopies?.quantity ?? 0);
  const knownCount = Math.min(listedCount, countKnownCopies(history));
  const outcomes = assignOutcomes(rows, history, {
    knownCount: overlapAnswer === 'sameCopies' ? knownCount : importedCount,
    hasChanged,
  });
  const assumedRow = outcomes.addedRows.find((row) => !statesCondition(row));
  return {
    ...outcomes,
    overlapCount: knownCount - importedCount,
    ledgerFields: {
      quantity: Math.max(listedCount, listCopies?.quantity ?? 0),
      assumedCondition: assumedRow?.purchase.condition ?? listCopies?.assumedCondition ?? null,
      checksum,
    },
  };
}

/** Unless the rows have changed, they add nothing and refill no field that the user has cleared. */
function assignOutcomes(
  rows: PlannedPurchase[],
  { records, allCopies }: ItemHistory,
  { knownCount, hasChanged }: { knownCount: number; hasChanged: boolean },
): Pick<ItemPlan, 'addedRows' | 'updatedRows' | 'repeatedRows'> {
  if (knownCount === 0) {
    return { addedRows: assignMergeTargets(rows, records), updatedRows: [], repeatedRows: [] };
  }
  const assumedConditions = allCopies.map((copies) => copies.assumedCondition);
  const maxDeletedCount = hasChanged
    ? Math.max(knownCount - sumQuantities(records), 0)
    : knownCount;
  const newRows: PlannedPurchase[] = [];
  const updatedRows: UpdatedRow[] = [];
  const repeatedRows: RepeatedRow[] = [];

  for (const portion of pairCopies(rows, records, knownCount, maxDeletedCount)) {
    const { row, quantity, sale, counterpart } = portion;
    const { label, catalogItem } = row;
    if (counterpart === 'none') {
      newRows.push({ ...row, purchase: { ...row.purchase, quantity }, sale });
    } else if (counterpart === 'deleted') {
      repeatedRows.push({ label, catalogItem, cause: 'deleted', copyCount: quantity });
    } else {
      const changes = hasChanged ? findRecordChanges(portion, counterpart, assumedConditions) : {};
      if (Object.keys(changes).length > 0) {
        updatedRows.push({ label, catalogItem, record: counterpart, quantity, changes });
      } else {
        const cause = counterpart.sale ? 'sold' : 'recorded';
        repeatedRows.push({ label, catalogItem, cause, copyCount: quantity });
      }
    }
  }

  const updatedPurchaseIds = new Set(updatedRows.map((row) => row.record.purchaseId));
  const unchangedRecords = records.filter((record) => !updatedPurchaseIds.has(record.purchaseId));
  return { addedRows: assignMergeTargets(newRows, unchangedRecords), updatedRows, repeatedRows };
}
