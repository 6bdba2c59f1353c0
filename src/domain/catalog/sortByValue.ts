export type SortDirection = 'ascending' | 'descending';

/** The values of one sort are all numbers or all strings. Null is unknown. */
export type SortValue = number | string | null;

function compareValues(first: SortValue, second: SortValue, direction: SortDirection): number {
  if (first === second) return 0;
  if (first === null) return 1;
  if (second === null) return -1;
  const order = first < second ? -1 : 1;
  return direction === 'ascending' ? order : -order;
}

/** A stable sort. Items with an unknown value come last in both directions. */
export function sortByValue<Item>(
  items: Item[],
  getValue: (item: Item) => SortValue,
  direction: SortDirection = 'ascending',
): Item[] {
  return items
    .map((item) => ({ item, value: getValue(item) }))
    .sort((first, second) => compareValues(first.value, second.value, direction))
    .map(({ item }) => item);
}
