import type { SqlConnection } from '@/db/database';
import { saveImportedCopies, storedPickedMatches } from '@/db/repositories/importedCopies';
import { storedLastImport } from '@/db/repositories/importUndo';
import { saveOwnedItems } from '@/db/repositories/ownedItems';
import { saveOwnValueChanges } from '@/db/repositories/ownValueChanges';
import { fulfilWishes, listWishlists, saveWishItems } from '@/db/repositories/wishlists';
import { getToday } from '@/domain/calendar/dates';
import type { ImportSite } from '@/domain/collection/importSite';
import type { QuantityChange } from '@/domain/collection/lastImport';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import { listFilledOwnValues } from '@/domain/portfolio/ownValueChanges';
import {
  getInitialAlertStates,
  getWishlistNameKey,
  type Wishlist,
} from '@/domain/wishlists/wishlist';
import { appendWishlist } from '@/features/wishlists/services/editWishlists';
import { i18n } from '@/i18n';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

import { getSiteName } from '../importLabels';
import { buildAddedRecords, buildRewrites } from './plannedRecords';
import { readCollectionState } from './readPlanInputs';
import { buildImportPlan, type ImportChoices, type ImportPlan } from '../plan/importPlan';
import type { MatchedFile } from '../plan/matching';
import { mergePickedMatches } from '../plan/pickedMatches';
import type { WishRow } from '../plan/planRows';

interface ImportRequest {
  file: MatchedFile;
  choices: ImportChoices;
}

interface SavedWishes {
  wishlist: Wishlist;
  isNewWishlist: boolean;
  wishItemIds: string[];
}

/** The outcome of a commit, for the result screen. */
export interface ImportReceipt {
  plan: ImportPlan;
  /** The records that the import created or raised. */
  addedRecordIds: Set<string>;
  /** The list that received the wanted rows. */
  wishlist: Wishlist | null;
  fulfilledWishCount: number;
}

/** Plans again inside the transaction, so a preview that has gone stale cannot double anything. */
export function commitImport(
  runtime: Runtime,
  { file, choices }: ImportRequest,
): Promise<ImportReceipt> {
  return commitChanges(runtime, ['collection', 'wishlists'], async (sql) => {
    const collection = await readCollectionState(sql);
    const plan = buildImportPlan(file, choices, collection, getToday());
    const { ledger, wishRows } = plan;
    const addedRecords = buildAddedRecords(runtime, plan.addedRows);
    const rewrites = buildRewrites(runtime, collection.ownedItems, plan.updatedRows);

    await saveOwnedItems(sql, [...rewrites.flatMap(({ newParts }) => newParts), ...addedRecords]);
    await saveOwnValueChanges(
      sql,
      rewrites.flatMap((rewrite) => listFilledOwnValues(rewrite, getToday())),
    );
    await saveImportedCopies(sql, plan.importedCopies);
    const pickedMatches = mergePickedMatches(await storedPickedMatches.read(sql), file);
    await storedPickedMatches.write(sql, pickedMatches);
    const fulfilledWishes = await fulfilWishes(sql, plan.acquiredItems);
    const wishes = wishRows.length > 0 ? await saveWishes(runtime, sql, file.site, wishRows) : null;
    await storedLastImport.write(sql, {
      fileName: file.name,
      committedAt: new Date().toISOString(),
      list: ledger.list,
      previousCopies: [...ledger.copiesByItemKey.values()],
      quantityChanges: listQuantityChanges(collection.ownedItems, addedRecords),
      rewrites,
      addedWishIds: wishes?.wishItemIds ?? [],
      createdWishlistId: wishes?.isNewWishlist ? wishes.wishlist.id : null,
      fulfilledWishes,
    });
    return {
      plan,
      addedRecordIds: new Set(addedRecords.map(({ id }) => id)),
      wishlist: wishes?.wishlist ?? null,
      fulfilledWishCount: fulfilledWishes.length,
    };
  });
}

function listQuantityChanges(oldRecords: OwnedItem[], newRecords: OwnedItem[]): QuantityChange[] {
  const previousQuantityById = new Map(oldRecords.map(({ id, quantity }) => [id, quantity]));
  return newRecords.map(({ id, quantity, sale }) => {
    const previousQuantity = previousQuantityById.get(id) ?? 0;
    const addedQuantity = quantity - previousQuantity;
    return { id, previousQuantity, addedQuantity, isSold: sale !== null };
  });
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
    ...getInitialAlertStates(catalogItem),
    createdAt: new Date().toISOString(),
  }));
  await saveWishItems(sql, wishItems);
  return {
    wishlist,
    isNewWishlist: !existingWishlist,
    wishItemIds: wishItems.map((item) => item.id),
  };
}
