import type { CalendarDate } from '@/domain/calendar/dates';
import {
  type CatalogItem,
  getItemKey,
  type ItemRef,
  type PriceType,
} from '@/domain/catalog/catalog';
import type { ImportedCopies } from '@/domain/collection/importSite';
import { countItems, type ItemCounts, sumQuantities } from '@/domain/collection/itemCounts';
import type { NewOwnedItem, OwnedItem, Sale } from '@/domain/collection/ownedItem';
import { groupByKey } from '@/domain/groupByKey';
import type { Money } from '@/domain/money/money';

import { allocateImportedCopies, canMergePurchase } from './duplicates';
import type { MatchedEntry, MatchedFile } from './matching';
import {
  type Answers,
  isWishEntry,
  resolvePrice,
  resolvePriceType,
  resolvePurchase,
  resolveSale,
} from './questions';
import type { RowLabel, RowWarning, SkippedRow } from '../readers/types';

export interface ImportChoices extends Answers {
  skipsOwnedItems?: boolean;
  /** Adds the file's copies even if this site's exports have added them before. */
  repeatsImportedCopies?: boolean;
}

/** What the device holds before the import. `importedCopies` are those of the file's site. */
export interface CollectionState {
  ownedItems: OwnedItem[];
  wishItems: ItemRef[];
  importedCopies: ImportedCopies[];
}

interface PlannedRow {
  label: RowLabel;
  catalogItem: CatalogItem;
}

interface PlannedPurchase extends PlannedRow {
  purchase: NewOwnedItem;
  /** Rows of one item with the same key become records with the same `purchaseId`. */
  purchaseKey: string | null;
  sale: Sale | null;
  warnings: RowWarning[];
}

export interface AddedRow extends PlannedPurchase {
  /** The record whose quantity this row raises, as it is before this row; null for a new record. */
  mergeTarget: OwnedItem | null;
}

export interface RepeatedRow extends PlannedRow {
  /** Null for an item that is already on a wishlist. */
  copyCount: number | null;
}

export interface WishRow extends PlannedRow {
  priceType: PriceType;
  targetPrice: Money | null;
}

export interface ImportPlan {
  addedRows: AddedRow[];
  repeatedRows: RepeatedRow[];
  wishRows: WishRow[];
  skippedRows: SkippedRow[];
}

/** Assigns each entry an outcome. The preview shows this plan and the commit writes it. */
export function buildImportPlan(
  file: MatchedFile,
  choices: ImportChoices,
  collection: CollectionState,
  today: CalendarDate,
): ImportPlan {
  const wishEntries = file.entries.filter((entry) => isWishEntry(entry, file, choices));
  const outcomes = file.entries
    .filter((entry) => !isWishEntry(entry, file, choices))
    .map((entry) => resolveEntry(entry, choices, today));
  const plannedPurchases = outcomes.filter((outcome) => 'purchase' in outcome);
  const skippedSales = outcomes.filter((outcome) => 'reason' in outcome);

  const purchases = planPurchases(plannedPurchases, choices, collection);
  const wishes = planWishes(wishEntries, choices, collection.wishItems);
  return {
    addedRows: sortByRowNumber(purchases.addedRows),
    repeatedRows: sortByRowNumber([...purchases.repeatedRows, ...wishes.repeatedRows]),
    wishRows: wishes.wishRows,
    skippedRows: sortByRowNumber([...file.skippedRows, ...skippedSales, ...purchases.skippedRows]),
  };
}

/** Excludes sold copies. */
export function countPlannedItems({ addedRows, wishRows }: ImportPlan): ItemCounts {
  const purchases = addedRows.filter((row) => row.sale === null).map((row) => row.purchase);
  return countItems(purchases, wishRows.length);
}

export function countSoldCopies({ addedRows }: ImportPlan): number {
  return sumQuantities(addedRows.filter((row) => row.sale !== null).map((row) => row.purchase));
}

/** A sold row, or a part of a split purchase, never joins another record. */
export function needsOwnRecord({ sale, purchaseKey }: PlannedPurchase): boolean {
  return sale !== null || purchaseKey !== null;
}

function resolveEntry(
  entry: MatchedEntry,
  answers: Answers,
  today: CalendarDate,
): PlannedPurchase | SkippedRow {
  const { label, catalogItem, purchaseKey } = entry;
  const { purchase, warnings } = resolvePurchase(entry, answers, today);
  const row = { label, catalogItem, purchase, purchaseKey, sale: null, warnings };
  if (entry.sale === null) return row;
  const outcome = resolveSale(entry.sale, answers, today);
  if (typeof outcome === 'string') return { label, reason: outcome };
  return { ...row, sale: outcome.sale, warnings: [...warnings, ...outcome.warnings] };
}

function planPurchases(
  plannedPurchases: PlannedPurchase[],
  choices: ImportChoices,
  { ownedItems, importedCopies }: CollectionState,
): Omit<ImportPlan, 'wishRows'> {
  const plan: Omit<ImportPlan, 'wishRows'> = { addedRows: [], repeatedRows: [], skippedRows: [] };
  const recordsByItem = groupByKey(ownedItems, getItemKey);
  const importedCountByItem = new Map(importedCopies.map((row) => [getItemKey(row), row.quantity]));

  for (const [itemKey, rows] of groupByKey(plannedPurchases, (row) => getItemKey(row.purchase))) {
    const records = recordsByItem.get(itemKey) ?? [];
    const isSkipped = choices.skipsOwnedItems && records.some((record) => record.sale === null);
    const repeatedCounts = allocateImportedCopies(
      rows.map((row) => row.purchase),
      records,
      choices.repeatsImportedCopies ? 0 : (importedCountByItem.get(itemKey) ?? 0),
    );

    rows.forEach((row, rowIndex) => {
      const { label, catalogItem } = row;
      const copyCount = repeatedCounts[rowIndex] ?? 0;
      const purchase = { ...row.purchase, quantity: row.purchase.quantity - copyCount };
      if (copyCount > 0) plan.repeatedRows.push({ label, catalogItem, copyCount });
      if (purchase.quantity === 0) return;
      if (isSkipped) {
        plan.skippedRows.push({ label, reason: 'alreadyOwned' });
        return;
      }
      const mergeTarget = needsOwnRecord(row) ? null : mergePurchase(purchase, records);
      plan.addedRows.push({ ...row, purchase, mergeTarget });
    });
  }
  return plan;
}

/** Replaces the first fitting element of `records` with its raised copy, and returns the original. */
function mergePurchase(purchase: NewOwnedItem, records: OwnedItem[]): OwnedItem | null {
  const target = records.find((record) => canMergePurchase(purchase, record));
  if (!target) return null;
  records[records.indexOf(target)] = { ...target, quantity: target.quantity + purchase.quantity };
  return target;
}

function planWishes(
  entries: MatchedEntry[],
  answers: Answers,
  wishItems: ItemRef[],
): Pick<ImportPlan, 'wishRows' | 'repeatedRows'> {
  const plan: Pick<ImportPlan, 'wishRows' | 'repeatedRows'> = { wishRows: [], repeatedRows: [] };
  const listedKeys = new Set(wishItems.map(getItemKey));
  for (const { label, catalogItem, condition, targetPrice } of entries) {
    if (listedKeys.has(getItemKey(catalogItem))) {
      plan.repeatedRows.push({ label, catalogItem, copyCount: null });
      continue;
    }
    listedKeys.add(getItemKey(catalogItem));
    plan.wishRows.push({
      label,
      catalogItem,
      priceType: resolvePriceType(condition),
      targetPrice: resolvePrice(targetPrice, answers),
    });
  }
  return plan;
}

function sortByRowNumber<Row extends { label: RowLabel }>(rows: Row[]): Row[] {
  const sortedRows = rows.sort((first, second) => first.label.rowNumber - second.label.rowNumber);
  return [...groupByKey(sortedRows, (row) => row.label.sheetName).values()].flat();
}
