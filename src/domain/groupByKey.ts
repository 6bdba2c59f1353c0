/** Keeps the order of `items`. Hermes lacks `Map.groupBy`. */
export function groupByKey<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groupsByKey = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupsByKey.get(key);
    if (group) group.push(item);
    else groupsByKey.set(key, [item]);
  }
  return groupsByKey;
}
