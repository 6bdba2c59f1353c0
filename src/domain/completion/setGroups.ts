import type { Completion } from './checklist';
import type { SetSummary } from '../catalog/catalog';

export const GROUP_KINDS = ['theme', 'series'] as const;
export type GroupKind = (typeof GROUP_KINDS)[number];

/** A theme or a blind-packed series. Its counts are of the sets that completion requires. */
export interface SetGroup {
  kind: GroupKind;
  /** The theme's name or the series number. */
  key: string;
  name: string;
  /** The largest set, whose picture represents the group. */
  cover: Pick<
    SetSummary,
    'kind' | 'refId' | 'name' | 'theme' | 'year' | 'imageUrl' | 'isCollectibleFigure'
  >;
  totalCount: number;
  onSaleCount: number;
}

export type GroupCompletion = SetGroup & Completion;

/** Puts the groups with the most owned sets first. Ties keep the order of `groups`. */
export function rankGroups(
  groups: SetGroup[],
  ownedCountsByKey: Map<string, number>,
): GroupCompletion[] {
  return groups
    .map((group) => ({ ...group, ownedCount: ownedCountsByKey.get(group.key) ?? 0 }))
    .sort((a, b) => b.ownedCount - a.ownedCount);
}
