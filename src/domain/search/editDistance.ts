/** An edit inserts, deletes or replaces one letter, or swaps two adjacent ones. */
export function isWithinEdits(first: string, second: string, editCount: number): boolean {
  if (first === second) return true;
  if (editCount === 0 || Math.abs(first.length - second.length) > editCount) return false;
  if (first[0] === second[0]) return isWithinEdits(first.slice(1), second.slice(1), editCount);

  const isSwapped = first[0] === second[1] && first[1] === second[0];
  return (
    isWithinEdits(first, second.slice(1), editCount - 1) ||
    isWithinEdits(first.slice(1), second, editCount - 1) ||
    isWithinEdits(first.slice(1), second.slice(1), editCount - 1) ||
    (isSwapped && isWithinEdits(first.slice(2), second.slice(2), editCount - 1))
  );
}
