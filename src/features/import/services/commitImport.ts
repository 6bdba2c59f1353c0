import type { SqlConnection } from '@/db/database';
import { addImportedCopies } from '@/db/repositories/importedCopies';
import { saveOwnedItems } from '@/db/repositories/ownedItems';
import { listWishlists, saveWishItems } from '@/db/repositories/wishlists';
import { getToday } from '@/domain/calendar/dates';
import type { ImportedCopies, ImportSite } from '@/domain/collection/importSite';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import { getWishlistNameKey, type Wishlist } from '@/domain/wishlists/wishlist';
import { createOwnedItem } from '@/features/ownedItems/services/addOwnedItems';
import { appendWishlist } from '@/features/wishlists/services/editWishlists';
import { i18n } from '@/i18n';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

import { getSiteName } from '../importLabels';
import { readCollectionState } from './readPlanInputs';
import { combinePurchases } from '../plan/duplicates';
import {
  type AddedRow,
  buildImportPlan,
  type ImportChoices,
  type ImportPlan,
  needsOwnRecord,
  type WishRow,
} from '../plan/importPlan';
import type { MatchedFile } from '../plan/matching';

export interface ImportRequest {
  file: MatchedFile;
  choices: ImportChoices;
}

interface SavedWishes {
  wishlist: Wishlist;
  isNewWishlist: boolean;
  wishItemIds: string[];
}

/** Copies that an import added to a record. `previousQuantity` is 0 for a record that it created. */
export interface QuantityChange {
  previousQuantity: number;
  addedQuantity: number;
  /** True for a record that the import created as sold. */
  isSold: boolean;
}

/** What an import wrote: enough to report it and to undo it. */
export interface ImportReceipt {
  site: ImportSite;
  plan: ImportPlan;
  /** An ISO 8601 instant. */
  committedAt: string;
  quantityChangeById: Map<string, QuantityChange>;
  importedCopies: ImportedCopies[];
  wishes: SavedWishes | null;
}

/** Plans again inside the transaction, so a preview that has gone stale cannot double anything. */
export function commitImport(
  runtime: Runtime,
  { file, choices }: ImportRequest,
): Promise<ImportReceipt> {
  const { site } = file;
  return commitChanges(runtime, ['collection', 'wishlists'], async (sql) => {
    const collection = await readCollectionState(sql, site);
    const plan = buildImportPlan(file, choices, collection, getToday());
    const changedItems = buildChangedItems(runtime, plan.addedRows);
    await saveOwnedItems(sql, changedItems);
    const importedCopies = plan.addedRows.map(({ purchase: { kind, refId, quantity } }) => ({
      site,
      kind,
      refId,
      quantity,
    }));
    await addImportedCopies(sql, importedCopies);
    const wishes =
      plan.wishRows.length > 0 ? await saveWishes(runtime, sql, site, plan.wishRows) : null;
    return {
      site,
      plan,
      committedAt: new Date().toISOString(),
      quantityChangeById: mapQuantityChanges(collection.ownedItems, changedItems),
      importedCopies,
      wishes,
    };
  });
}

/** A record that several rows raise appears once for each, and last with its final quantity. */
function buildChangedItems(runtime: Runtime, addedRows: AddedRow[]): OwnedItem[] {
  const newPurchases = addedRows
    .filter((row) => row.mergeTarget === null && !needsOwnRecord(row))
    .map((row) => row.purchase);
  const createdItems = combinePurchases(newPurchases).map((purchase) =>
    createOwnedItem(runtime, purchase),
  );
  const raisedItems = addedRows.flatMap(({ mergeTarget, purchase }) =>
    mergeTarget ? { ...mergeTarget, quantity: mergeTarget.quantity + purchase.quantity } : [],
  );
  const separateItems = createSeparateItems(runtime, addedRows.filter(needsOwnRecord));
  return [...raisedItems, ...createdItems, ...separateItems];
}

function createSeparateItems(runtime: Runtime, rows: AddedRow[]): OwnedItem[] {
  const purchaseIdByKey = new Map<string, string>();
  return rows.map(({ purchase, purchaseKey, sale }) => {
    const item = createOwnedItem(runtime, purchase);
    // Parts whose price or date was edited in the file are no longer one purchase.
    const { refId, purchasePrice, purchaseDate, source } = purchase;
    const key = JSON.stringify([
      purchaseKey ?? item.id,
      refId,
      purchasePrice,
      purchaseDate,
      source,
    ]);
    const purchaseId = purchaseIdByKey.get(key) ?? item.purchaseId;
    purchaseIdByKey.set(key, purchaseId);
    return { ...item, purchaseId, sale };
  });
}

function mapQuantityChanges(
  previousItems: OwnedItem[],
  changedItems: OwnedItem[],
): Map<string, QuantityChange> {
  const previousQuantityById = new Map(previousItems.map(({ id, quantity }) => [id, quantity]));
  return new Map(
    changedItems.map(({ id, quantity, sale }) => {
      const previousQuantity = previousQuantityById.get(id) ?? 0;
      const addedQuantity = quantity - previousQuantity;
      return [id, { previousQuantity, addedQuantity, isSold: sale !== null }];
    }),
  );
}

async function saveWishes(
  runtime: Runtime,
  sql: SqlConnection,
  site: ImportSite,
  wishRows: WishRow[],
): Promise<SavedWishes> {
  const name = i18n.t('importing.wishlistName', { site: getSiteName(site), context: site });
  const wishlists = await listWishlists(sql);
  const existingWishlist = wishlists.find(
    (list) => getWishlistNameKey(list.name) === getWishlistNameKey(name),
  );
  const wishlist = existingWishlist ?? (await appendWishlist(runtime, sql, name));
  const wishItems = wishRows.map(({ catalogItem, priceType, targetPrice }) => ({
    id: runtime.services.createId(),
    wishlistId: wishlist.id,
    kind: catalogItem.kind,
    refId: catalogItem.refId,
    priceType,
    targetPrice,
    alerted: false,
    createdAt: new Date().toISOString(),
  }));
  await saveWishItems(sql, wishItems);
  return {
    wishlist,
    isNewWishlist: !existingWishlist,
    wishItemIds: wishItems.map((item) => item.id),
  };
}
