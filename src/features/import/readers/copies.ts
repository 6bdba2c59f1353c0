import type { Condition } from '@/domain/collection/ownedItem';

import { parseQuantity } from './amounts';
import type { Layout } from './layouts';
import type { TableRow } from './table';
import type { FileCondition } from './types';

export interface CopyGroup {
  quantity: number;
  condition: FileCondition;
}

/** Tried in order on the condition and sub-condition joined: `UsedAsNew` is used, not new. */
const CONDITION_PATTERNS: [RegExp, Condition][] = [
  [/incomplete|^[nu][ib]$/, 'incomplete'],
  [/^(n[sm]?|(brand)?new|(new|factory)?sealed|unopened|misb|nisb|mintinsealedbox)$/, 'sealed'],
  [/^(nc|newcomplete|(used)?(as|like)new|(new)?open(ed|box)?)$/, 'opened'],
  [/^(u[csm]?|used(complete|sealed)?|built|assembled)$/, 'built'],
];

function parseCondition({ condition = '', subCondition = '' }: TableRow['fields']): FileCondition {
  const text = (condition + subCondition)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
  return CONDITION_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? 'unstated';
}

export function isFlagSet(text = ''): boolean {
  return /^(x|y|yes|true|1)$/i.test(text);
}

/** The row's copies by condition, which is empty if it has none; null if a count is unreadable. */
export function parseCopyGroups(fields: TableRow['fields'], layout: Layout): CopyGroup[] | null {
  const newCount = parseQuantity(fields.newQuantity ?? '0');
  const usedCount = parseQuantity(fields.usedQuantity ?? '0');
  if (newCount === null || usedCount === null) return null;

  const defaultCount = isFlagSet(fields.ownedFlag) ? 1 : layout.defaultQuantity;
  // In a wanted list, -1 and 0 mean "no minimum quantity".
  const isUnstated =
    fields.quantity === undefined ||
    (layout.suggestedDestination === 'wishlist' && ['-1', '0'].includes(fields.quantity));
  const totalCount = isUnstated
    ? Math.max(newCount + usedCount, defaultCount)
    : parseQuantity(fields.quantity ?? '');
  if (totalCount === null) return null;

  const builtCount = Math.min(usedCount, totalCount);
  const markedNewCount = Math.min(newCount, totalCount - builtCount);
  const groups: CopyGroup[] = [
    { quantity: markedNewCount, condition: 'markedNew' },
    { quantity: builtCount, condition: 'built' },
    { quantity: totalCount - markedNewCount - builtCount, condition: parseCondition(fields) },
  ];
  return groups.filter(({ quantity }) => quantity > 0);
}
