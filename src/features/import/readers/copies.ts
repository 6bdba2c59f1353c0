import { parseQuantity } from './amounts';
import type { RowFields } from './fields';
import type { Layout } from './layouts';
import { isFlagSet } from './rowStatus';
import type { FileCondition } from './types';

export interface CopyGroup {
  quantity: number;
  condition: FileCondition;
}

/** The row's copies by condition, which is empty if it has none; null if a count is unreadable. */
export function parseCopyGroups(
  fields: RowFields,
  layout: Layout,
  condition: FileCondition,
): CopyGroup[] | null {
  const newCount = parseCount(fields.newQuantity);
  const usedCount = parseCount(fields.usedQuantity);
  if (newCount === null || usedCount === null) return null;

  const defaultCount = isFlagSet(fields.ownedFlag) ? 1 : layout.defaultQuantity;
  // In a wanted list, -1 and 0 mean "no minimum quantity".
  const isUnstated =
    fields.quantity === undefined ||
    (layout.suggestedDestination === 'wishlist' && ['-1', '0'].includes(fields.quantity));
  const listedCount = isUnstated
    ? Math.max(newCount + usedCount, defaultCount)
    : parseCount(fields.quantity);
  if (listedCount === null) return null;

  const totalCount = Math.max(listedCount - (parseCount(fields.filledQuantity) ?? 0), 0);
  const builtCount = Math.min(usedCount, totalCount);
  const unusedCount = Math.min(newCount, totalCount - builtCount);
  const groups: CopyGroup[] = [
    { quantity: unusedCount, condition: layout.site === 'brickset' ? 'markedNew' : 'sealed' },
    { quantity: builtCount, condition: 'built' },
    { quantity: totalCount - unusedCount - builtCount, condition },
  ];
  return groups.filter(({ quantity }) => quantity > 0);
}

/** Accepts `2`, `2x` and `x2`. A blank cell is 0, and other text null. */
export function parseCount(text?: string): number | null {
  return text === undefined ? 0 : parseQuantity(text.replace(/^[x×] ?| ?[x×]$/i, ''));
}
