import { storedShelf } from '@/db/repositories/shelf';
import type { NewOwnedItem } from '@/domain/collection/ownedItem';
import type { ShelfEntry } from '@/domain/scanning/shelf';
import type { WishItem } from '@/domain/wishlists/wishlist';
import { addOwnedItems } from '@/features/ownedItems/services/addOwnedItems';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

/** Resolves to the entries before the change. */
function rewriteShelf(
  runtime: Runtime,
  getNextEntries: (entries: ShelfEntry[]) => ShelfEntry[],
): Promise<ShelfEntry[]> {
  return commitChanges(runtime, ['device'], async (sql) => {
    const entries = await storedShelf.read(sql);
    await storedShelf.write(sql, getNextEntries(entries));
    return entries;
  });
}

function omitListed(entries: ShelfEntry[], listedEntries: ShelfEntry[]): ShelfEntry[] {
  const listedNumbers = new Set(listedEntries.map((entry) => entry.setNumber));
  return entries.filter((entry) => !listedNumbers.has(entry.setNumber));
}

/** Resolves to how many of `newEntries` were not on the shelf yet. */
export async function addToShelf(runtime: Runtime, newEntries: ShelfEntry[]): Promise<number> {
  const oldEntries = await rewriteShelf(runtime, (entries) => [
    ...omitListed(newEntries, entries),
    ...entries,
  ]);
  return omitListed(newEntries, oldEntries).length;
}

export async function updateShelfEntries(
  runtime: Runtime,
  setNumbers: string[],
  changes: Partial<ShelfEntry>,
): Promise<void> {
  await rewriteShelf(runtime, (entries) =>
    entries.map((entry) =>
      setNumbers.includes(entry.setNumber) ? { ...entry, ...changes } : entry,
    ),
  );
}

/** Resolves to the removed entries, which `addToShelf` can restore. */
export async function removeFromShelf(
  runtime: Runtime,
  setNumbers: string[],
): Promise<ShelfEntry[]> {
  const isRemoved = (entry: ShelfEntry): boolean => setNumbers.includes(entry.setNumber);
  const oldEntries = await rewriteShelf(runtime, (entries) =>
    entries.filter((entry) => !isRemoved(entry)),
  );
  return oldEntries.filter(isRemoved);
}

/** Adds `newItems` in one transaction. They leave the shelf only once it has committed. */
export async function addShelfSets(
  runtime: Runtime,
  newItems: NewOwnedItem[],
): Promise<WishItem[]> {
  const fulfilledItems = await addOwnedItems(runtime, newItems);
  const setNumbers = newItems.map((item) => item.refId);
  // A rejection here would make the form offer a retry, which would add the sets twice.
  await removeFromShelf(runtime, setNumbers).catch(console.warn);
  return fulfilledItems;
}
