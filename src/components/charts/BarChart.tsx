import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { createStyles, getToneColors, useTheme, type Tone } from '@/theme';

import { createScale, getExtent } from './geometry';

type Bar = {
  label: string;
  value: number;
  valueLabel: string;
  tone?: Tone;
};

/** Labelled horizontal bars on one scale. Negative values extend to the left of zero. */
export function BarChart({ bars }: { bars: readonly Bar[] }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const scalePercent = createScale(getExtent([0, ...bars.map(({ value }) => value)]), [0, 100]);

  return (
    <View style={styles.chart}>
      {bars.map(({ label, value, valueLabel, tone }) => {
        const [start, end] = getExtent([scalePercent(0), scalePercent(value)]);
        const backgroundColor = getToneColors(colors, tone ?? 'accent').foreground;
        return (
          <View key={label} accessible style={styles.row}>
            <View style={styles.labels}>
              <Typography variant="label" tone="secondary" style={styles.label}>
                {label}
              </Typography>
              <Typography variant="captionStrong" tone={tone} tabular style={styles.value}>
                {valueLabel}
              </Typography>
            </View>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  value !== 0 && styles.visibleBar,
                  { left: `${start}%`, width: `${end - start}%`, backgroundColor },
                ]}
              />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  chart: { gap: spacing.md },
  row: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  value: { marginLeft: 'auto' },
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  bar: { height: 8, borderRadius: radii.pill },
  visibleBar: { minWidth: 8 },
}));
