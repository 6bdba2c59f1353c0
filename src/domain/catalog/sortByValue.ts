import { groupByKey } from '../groupByKey';

export type SortDirection = 'ascending' | 'descending';

/** The values of one sort are all numbers or all strings. Null is unknown. */
export type SortValue = number | string | null;

/**
 * Items with an unknown value come last in both directions. Only the distinct values are sorted,
 * and by the engine's own comparison: a comparator function is slow in an interpreter.
 */
export function sortByValue<Item>(
  items: Item[],
  getValue: (item: Item) => SortValue,
  direction: SortDirection = 'ascending',
): Item[] {
  const itemsByValue = groupByKey(items, getValue);
  const values = [...itemsByValue.keys()].filter((value) => value !== null);
  const sortedValues = (typeof values[0] === 'number' ? Float64Array.from(values) : values).sort();

  const sortedItems: Item[] = [];
  for (const value of sortedValues) sortedItems.push(...(itemsByValue.get(value) ?? []));
  if (direction === 'descending') sortedItems.reverse();
  return sortedItems.concat(itemsByValue.get(null) ?? []);
}
