/** The first of `items` with the highest score; undefined if no score exceeds `threshold`. */
export function findHighest<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
  threshold = 0,
): Item | undefined {
  const scores = items.map(getScore);
  const highestScore = Math.max(...scores);
  return highestScore > threshold ? items[scores.indexOf(highestScore)] : undefined;
}
