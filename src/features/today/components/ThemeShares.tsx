import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import type { ValuedHolding } from '@/domain/portfolio/portfolio';
import { allocateByGrouping } from '@/features/portfolio/allocation';
import { SliceRow } from '@/features/portfolio/components/SliceRow';
import { createStyles } from '@/theme';

const LEGEND_ROW_COUNT = 3;

/** The value by theme as one bar, with the largest themes named. */
export function ThemeShares({ holdings }: { holdings: ValuedHolding[] }): ReactElement {
  const styles = useStyles();
  const slices = useMemo(() => allocateByGrouping(holdings, 'theme'), [holdings]);

  return (
    <View style={styles.shares}>
      <View aria-hidden style={styles.bar}>
        {slices.map(({ name, percent, color }) => (
          <View key={name} style={[styles.segment, { flex: percent, backgroundColor: color }]} />
        ))}
      </View>
      {slices.slice(0, LEGEND_ROW_COUNT).map((slice) => (
        <SliceRow key={slice.name} slice={slice} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  shares: { gap: spacing.sm, paddingVertical: spacing.xs },
  bar: { flexDirection: 'row', gap: 3, marginBottom: spacing.xs },
  segment: { height: 14, minWidth: 3, borderRadius: 4 },
}));
