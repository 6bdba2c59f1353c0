import { allocateValue, type AllocationSlice } from '@/domain/portfolio/insights';
import type { Holding, ValuedHolding } from '@/domain/portfolio/portfolio';
import { i18n } from '@/i18n';
import { BRICK_COLORS } from '@/theme';

export type Grouping = 'theme' | 'condition' | 'location';
export type NamedSlice = AllocationSlice & {
  name: string;
  color: string;
  /** The catalog theme that the slice represents, if any. */
  theme: string | null;
};

const SLICE_COLORS = [
  BRICK_COLORS.yellow,
  BRICK_COLORS.red,
  BRICK_COLORS.green,
  BRICK_COLORS.blue,
  BRICK_COLORS.pink,
  BRICK_COLORS.purple,
  BRICK_COLORS.orange,
  BRICK_COLORS.teal,
];
/** Themes beyond the last slice merge into it. Every condition and location has its own. */
const MAX_THEME_SLICE_COUNT = 6;

export function allocateByGrouping(holdings: ValuedHolding[], grouping: Grouping): NamedSlice[] {
  // Translated once, because a lookup per holding would cost more than the allocation.
  const conditionNames = i18n.t('terms.condition', { returnObjects: true });
  const groupNames = i18n.t('portfolio.groups', { returnObjects: true });

  function getGroupName({ ownedItem, catalogItem }: Holding): string {
    if (grouping === 'condition') return conditionNames[ownedItem.condition];
    if (grouping === 'location') return ownedItem.location || groupNames.noLocation;
    if (ownedItem.kind === 'minifig') return groupNames.minifigs;
    return catalogItem?.kind === 'set' ? catalogItem.theme : groupNames.noTheme;
  }
  const isTheme = (key: string | null): boolean =>
    grouping === 'theme' && key !== groupNames.minifigs && key !== groupNames.noTheme;
  const maxSliceCount = grouping === 'theme' ? MAX_THEME_SLICE_COUNT : Infinity;
  return allocateValue(holdings, getGroupName, maxSliceCount).map((slice, index) => ({
    ...slice,
    name: slice.key ?? groupNames.otherThemes,
    theme: isTheme(slice.key) ? slice.key : null,
    color: (slice.key && SLICE_COLORS[index]) || BRICK_COLORS.slate,
  }));
}
