import type { PurchaseRewrite } from '@/domain/collection/lastImport';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import { groupByKey } from '@/domain/groupByKey';
import { createOwnedItem } from '@/features/ownedItems/services/addOwnedItems';
import type { Runtime } from '@/runtime/runtime';

import { combinePurchases, needsOwnRecord } from '../plan/duplicates';
import type { AddedRow, UpdatedRow } from '../plan/planRows';
import { takeCopies } from '../plan/takeCopies';

/** Equal for records that can be parts of one purchase. */
function getSharedFieldsKey({ refId, purchasePrice, purchaseDate, source }: OwnedItem): string {
  return [refId, purchasePrice?.cents, purchasePrice?.currency, purchaseDate, source].join();
}

/** The records that `addedRows` create or raise. */
export function buildAddedRecords(runtime: Runtime, addedRows: AddedRow[]): OwnedItem[] {
  const raisedRecordsById = new Map<string, OwnedItem>();
  for (const { mergeTarget, purchase } of addedRows) {
    if (mergeTarget === null) continue;
    const quantity = mergeTarget.quantity + purchase.quantity;
    raisedRecordsById.set(mergeTarget.id, { ...mergeTarget, quantity });
  }
  const newPurchases = addedRows
    .filter((row) => row.mergeTarget === null && !needsOwnRecord(row))
    .map((row) => row.purchase);
  return [
    ...raisedRecordsById.values(),
    ...combinePurchases(newPurchases).map((purchase) => createOwnedItem(runtime, purchase)),
    ...createSeparateRecords(runtime, addedRows.filter(needsOwnRecord)),
  ];
}

function createSeparateRecords(runtime: Runtime, rows: AddedRow[]): OwnedItem[] {
  const purchaseIdByKey = new Map<string, string>();
  return rows.map(({ entry, purchase, sale }) => {
    const record = createOwnedItem(runtime, purchase);
    const key = `${entry.purchaseKey ?? record.id} ${getSharedFieldsKey(record)}`;
    const purchaseId = purchaseIdByKey.get(key) ?? record.purchaseId;
    purchaseIdByKey.set(key, purchaseId);
    return { ...record, purchaseId, sale };
  });
}

/** One rewrite for each purchase that `updatedRows` change. Every old record id stays in use. */
export function buildRewrites(
  { services }: Runtime,
  ownedItems: OwnedItem[],
  updatedRows: UpdatedRow[],
): PurchaseRewrite[] {
  const rowsByRecordId = groupByKey(updatedRows, (row) => row.record.id);
  return [...groupByKey(ownedItems, (record) => record.purchaseId).values()]
    .filter((parts) => parts.some(({ id }) => rowsByRecordId.has(id)))
    .map((oldParts) => {
      const parts = oldParts.flatMap((part) =>
        applyUpdates(part, rowsByRecordId.get(part.id) ?? [], services.createId),
      );
      return { oldParts, newParts: separatePurchases(parts, services.createId) };
    });
}

/** Splits `record` where `rows` change only some of its copies, or change them differently. */
function applyUpdates(record: OwnedItem, rows: UpdatedRow[], createId: () => string): OwnedItem[] {
  const remainder = { ...record };
  const updatedParts = rows.map(({ quantity, changes }) => ({
    ...record,
    ...takeCopies(remainder, quantity),
    ...changes,
  }));
  const parts = [remainder, ...updatedParts].filter((part) => part.quantity > 0);
  return [
    ...combinePurchases(parts.filter((part) => part.sale === null)),
    ...parts.filter((part) => part.sale !== null),
  ].map((part, index) => (index === 0 ? part : { ...part, id: createId() }));
}

/** Parts that now differ in price or date become purchases of their own. */
function separatePurchases(parts: OwnedItem[], createId: () => string): OwnedItem[] {
  return [...groupByKey(parts, getSharedFieldsKey).values()].flatMap((group, index) => {
    if (index === 0) return group;
    const purchaseId = createId();
    return group.map((part) => ({ ...part, purchaseId }));
  });
}
