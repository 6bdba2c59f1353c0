import type { SqlConnection } from '@/db/database';
import { addImportedCopies } from '@/db/repositories/importedCopies';
import { saveOwnedItems } from '@/db/repositories/ownedItems';
import { listWishlists, saveWishItems, saveWishlists } from '@/db/repositories/wishlists';
import { getToday } from '@/domain/dates';
import type { ImportedCopies, ImportSite } from '@/domain/importSite';
import { getWishlistNameKey, type Wishlist } from '@/domain/wishlist';
import { createOwnedItem } from '@/features/collection/services/addOwnedItems';
import { i18n } from '@/i18n';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

import { getSiteName } from '../messages';
import { readCollectionState } from './readPlanInputs';
import { combinePurchases } from '../plan/duplicates';
import {
  type AddedRow,
  buildImportPlan,
  type ImportChoices,
  type ImportPlan,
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

/** What an import wrote: enough to report it and to undo it. */
export interface ImportReceipt {
  site: ImportSite;
  plan: ImportPlan;
  /** An ISO 8601 instant. */
  committedAt: string;
  createdItemIds: string[];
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
    const plan = buildImportPlan(file, choices, await readCollectionState(sql, site), getToday());
    const createdItemIds = await savePurchases(runtime, sql, plan.addedRows);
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
      createdItemIds,
      importedCopies,
      wishes,
    };
  });
}

/** Returns the ids of the records that it creates. */
async function savePurchases(
  runtime: Runtime,
  sql: SqlConnection,
  addedRows: AddedRow[],
): Promise<string[]> {
  const newPurchases = addedRows
    .filter((row) => row.mergeTarget === null)
    .map((row) => row.purchase);
  const createdItems = combinePurchases(newPurchases).map((purchase) =>
    createOwnedItem(runtime, purchase),
  );
  // Of several rows that raise one record, the last holds the final quantity and is written last.
  const raisedItems = addedRows.flatMap(({ mergeTarget, purchase }) =>
    mergeTarget ? { ...mergeTarget, quantity: mergeTarget.quantity + purchase.quantity } : [],
  );
  await saveOwnedItems(sql, [...raisedItems, ...createdItems]);
  return createdItems.map((item) => item.id);
}

async function saveWishes(
  { services }: Runtime,
  sql: SqlConnection,
  site: ImportSite,
  wishRows: WishRow[],
): Promise<SavedWishes> {
  const name = i18n.t('importing.wishlistName', { site: getSiteName(site) });
  const wishlists = await listWishlists(sql);
  const existingWishlist = wishlists.find(
    (list) => getWishlistNameKey(list.name) === getWishlistNameKey(name),
  );
  const wishlist = existingWishlist ?? {
    id: services.createId(),
    name,
    order: (wishlists.at(-1)?.order ?? -1) + 1,
  };
  const wishItems = wishRows.map(({ catalogItem, priceType, targetPrice }) => ({
    id: services.createId(),
    wishlistId: wishlist.id,
    kind: catalogItem.kind,
    refId: catalogItem.refId,
    priceType,
    targetPrice,
    alerted: false,
    createdAt: new Date().toISOString(),
  }));
  await saveWishlists(sql, [wishlist]);
  await saveWishItems(sql, wishItems);
  return {
    wishlist,
    isNewWishlist: !existingWishlist,
    wishItemIds: wishItems.map((item) => item.id),
  };
}
