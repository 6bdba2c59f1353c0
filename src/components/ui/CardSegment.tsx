import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

export type SegmentPosition = { isFirst?: boolean; isLast?: boolean };

export function getSegmentPosition(index: number, rowCount: number): SegmentPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** The background and border of one row, so that a virtualised list renders as a single card. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: SegmentPosition & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, isDark }) => ({
  segment: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: isDark ? colors.border : colors.background,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, marginHorizontal: 14, backgroundColor: colors.border },
}));
