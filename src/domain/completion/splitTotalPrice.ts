import { sumQuantities } from '../collection/itemCounts';
import type { Cents } from '../money/money';

/**
 * Gives each copy a price in whole cents, so that they sum to exactly `totalCents`. The first copies
 * take one cent of the remainder each, and a row whose copies then differ in price becomes two.
 */
export function splitTotalPrice<Row extends { quantity: number }>(
  rows: Row[],
  totalCents: Cents,
): (Row & { unitCents: Cents })[] {
  const copyCount = sumQuantities(rows);
  const unitCents = Math.floor(totalCents / copyCount);
  let remainderCents = totalCents % copyCount;
  return rows.flatMap((row) => {
    const raisedCount = Math.min(row.quantity, remainderCents);
    remainderCents -= raisedCount;
    return [
      { ...row, quantity: raisedCount, unitCents: unitCents + 1 },
      { ...row, quantity: row.quantity - raisedCount, unitCents },
    ].filter(({ quantity }) => quantity > 0);
  });
}
