// SLOT
/** The `getItemKey` of every item on any wishlist. */
export function useWishedItemKeys(): Set<string> {
  return new Set();
}
