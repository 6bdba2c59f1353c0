import type { SqlConnection } from '@/db/database';
import { deleteWishlist, listWishlists, saveWishlists } from '@/db/repositories/wishlists';
import { reorderWishlists, type Wishlist } from '@/domain/wishlists/wishlist';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

/** Adds a list after the last one, within the caller's transaction. */
export async function appendWishlist(
  { services }: Runtime,
  sql: SqlConnection,
  name: string,
): Promise<Wishlist> {
  const lastOrder = (await listWishlists(sql)).at(-1)?.order ?? -1;
  const wishlist = { id: services.createId(), name, order: lastOrder + 1 };
  await saveWishlists(sql, [wishlist]);
  return wishlist;
}

export function createWishlist(runtime: Runtime, name: string): Promise<Wishlist> {
  return commitChanges(runtime, ['wishlists'], (sql) => appendWishlist(runtime, sql, name));
}

export function renameWishlist(runtime: Runtime, wishlist: Wishlist, name: string): Promise<void> {
  return commitChanges(runtime, ['wishlists'], (sql) =>
    saveWishlists(sql, [{ ...wishlist, name }]),
  );
}

export function moveWishlist(
  runtime: Runtime,
  { id, index }: { id: string; index: number },
): Promise<void> {
  return commitChanges(runtime, ['wishlists'], async (sql) =>
    saveWishlists(sql, reorderWishlists(await listWishlists(sql), id, index)),
  );
}

export function removeWishlist(runtime: Runtime, id: string): Promise<void> {
  return commitChanges(runtime, ['wishlists'], (sql) => deleteWishlist(sql, id));
}
