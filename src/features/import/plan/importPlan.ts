import type { CalendarDate } from '@/domain/calendar/dates';
import { type CatalogItem, getItemKey, type ItemRef } from '@/domain/catalog/catalog';
import type { ImportedCopies } from '@/domain/collection/importSite';
import { countItems, type ItemCounts, sumQuantities } from '@/domain/collection/itemCounts';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import { groupByKey } from '@/domain/groupByKey';

import { createLedger, findLedger, getLedgerEntry, type Ledger } from './ledger';
import type { MatchedEntry, MatchedFile } from './matching';
import { type OverlapAnswer, planPurchases } from './planPurchases';
import type { AddedRow, PlannedPurchase, RepeatedRow, UpdatedRow, WishRow } from './planRows';
import { planWishes } from './planWishes';
import { type Answers, isWishEntry, resolvePurchase, resolveSale } from './questions';
import type { RowLabel, SkippedRow } from '../readers/types';

export interface ImportChoices extends Answers {
  /** Until the user answers, the plan is that of `sameCopies`, which adds the least. */
  overlapAnswer?: OverlapAnswer;
  /** Adds all the file's copies, although it looks like a list that was imported before. */
  isSeparateList?: boolean;
}

/** The stored records, wish items and ledgers before the import. */
export interface CollectionState {
  ownedItems: OwnedItem[];
  wishItems: ItemRef[];
  importedCopies: ImportedCopies[];
}

export interface ImportPlan {
  addedRows: AddedRow[];
  updatedRows: UpdatedRow[];
  repeatedRows: RepeatedRow[];
  wishRows: WishRow[];
  skippedRows: SkippedRow[];
  /** The added items whose wish items are deleted. A file that also wants an item asks for a further copy. */
  acquiredItems: ItemRef[];
  /** The items that `overlapAnswer` decides. The user must answer unless there are none. */
  overlappingItems: CatalogItem[];
  overlappingCopyCount: number;
  /** The ledger before the import, and the entries that the import writes to it. */
  ledger: Ledger;
  importedCopies: ImportedCopies[];
}

export interface PlanCounts extends ItemCounts {
  /** New copies that are already sold, and owned copies whose sale is recorded. */
  soldCount: number;
  /** Copies that gain details but no sale. */
  filledCount: number;
}

/** Assigns each entry an outcome. The preview shows this plan and the commit writes it. */
export function buildImportPlan(
  file: MatchedFile,
  choices: ImportChoices,
  collection: CollectionState,
  today: CalendarDate,
): ImportPlan {
  const { ownedItems, wishItems, importedCopies } = collection;
  const wishEntries = file.entries.filter((entry) => isWishEntry(entry, file, choices));
  const outcomes = file.entries
    .filter((entry) => !isWishEntry(entry, file, choices))
    .map((entry) => resolveEntry(entry, choices, today));
  const purchases = outcomes.filter((outcome) => 'purchase' in outcome);
  const skippedSales = outcomes.filter((outcome) => 'reason' in outcome);

  const earlierLedger = choices.isSeparateList ? null : findLedger(file, importedCopies);
  const ledger = earlierLedger ?? createLedger(file, importedCopies);
  const answer = choices.isSeparateList ? 'moreCopies' : (choices.overlapAnswer ?? 'sameCopies');
  const plansByItemKey = planPurchases(purchases, collection, ledger, answer);
  const wishes = planWishes(wishEntries, choices, {
    ledger,
    wishItems,
    importedWishes: choices.isSeparateList
      ? []
      : importedCopies.filter(({ site, isWished }) => site === file.site && isWished),
    unlistedItems: ownedItems.filter((item) => !item.sale && !plansByItemKey.has(getItemKey(item))),
  });

  const itemPlans = [...plansByItemKey.values()];
  const addedRows = itemPlans.flatMap((plan) => plan.addedRows);
  const repeatedRows = [...itemPlans.flatMap((plan) => plan.repeatedRows), ...wishes.repeatedRows];
  const itemsByKey = new Map(file.entries.map((entry) => [getItemKey(entry), entry.catalogItem]));
  const wishedKeys = new Set(wishEntries.map(getItemKey));
  return {
    addedRows: sortByRowNumber(addedRows),
    updatedRows: sortByRowNumber(itemPlans.flatMap((plan) => plan.updatedRows)),
    repeatedRows: sortByRowNumber(repeatedRows),
    wishRows: wishes.wishRows,
    skippedRows: sortByRowNumber([...file.skippedRows, ...skippedSales]),
    acquiredItems: listUnsoldPurchases(addedRows).filter(
      (item) => !wishedKeys.has(getItemKey(item)),
    ),
    overlappingItems: [...itemsByKey.values()].filter(
      (item) => !choices.isSeparateList && plansByItemKey.get(getItemKey(item))?.overlapCount,
    ),
    overlappingCopyCount: itemPlans.reduce((sum, plan) => sum + plan.overlapCount, 0),
    ledger,
    importedCopies: [...itemsByKey].map(([itemKey, item]) => ({
      ...getLedgerEntry(ledger, item),
      ...plansByItemKey.get(itemKey)?.ledgerFields,
      ...(wishedKeys.has(itemKey) && { isWished: true }),
    })),
  };
}

export function countPlannedItems({ addedRows, updatedRows, wishRows }: ImportPlan): PlanCounts {
  const soldPurchases = addedRows.filter((row) => row.sale).map((row) => row.purchase);
  return {
    ...countItems(listUnsoldPurchases(addedRows), wishRows.length),
    soldCount: sumQuantities([...soldPurchases, ...updatedRows.filter((row) => row.changes.sale)]),
    filledCount: sumQuantities(updatedRows.filter((row) => !row.changes.sale)),
  };
}

function listUnsoldPurchases(addedRows: AddedRow[]): AddedRow['purchase'][] {
  return addedRows.filter((row) => row.sale === null).map((row) => row.purchase);
}

function resolveEntry(
  entry: MatchedEntry,
  answers: Answers,
  today: CalendarDate,
): PlannedPurchase | SkippedRow {
  const { label, catalogItem } = entry;
  const { purchase, warnings } = resolvePurchase(entry, answers, today);
  const row = { label, catalogItem, entry, purchase, sale: null, warnings };
  if (entry.sale === null) return row;
  const outcome = resolveSale(entry.sale, answers, today);
  if (typeof outcome === 'string') return { label, reason: outcome };
  return { ...row, sale: outcome.sale, warnings: [...warnings, ...outcome.warnings] };
}

function sortByRowNumber<Row extends { label: RowLabel }>(rows: Row[]): Row[] {
  const sortedRows = rows.sort((first, second) => first.label.rowNumber - second.label.rowNumber);
  return [...groupByKey(sortedRows, (row) => row.label.sheetName).values()].flat();
}
