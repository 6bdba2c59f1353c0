import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, getToneColors, type Tone, useTheme } from '@/theme';

import { createScale, getExtent, type Interval } from './geometry';

type Props = {
  value: number;
  /** The lowest and the highest value of the bars that share this scale. */
  extent: Interval;
  tone: Tone;
};

/** A bar from zero to `value`. It is decorative, so print the value beside it. */
export function DivergingBar({ value, extent, tone }: Props): ReactElement {
  const styles = useStyles();
  const backgroundColor = getToneColors(useTheme().colors, tone).foreground;
  const scalePercent = createScale(getExtent([0, ...extent]), [0, 100]);
  const [start, end] = getExtent([scalePercent(0), scalePercent(value)]);

  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.bar, { left: `${start}%`, width: `${end - start}%`, backgroundColor }]}
      />
      <View style={[styles.zeroLine, { left: `${scalePercent(0)}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 8, marginVertical: 3, borderRadius: 4, backgroundColor: colors.background },
  bar: { position: 'absolute', height: '100%', minWidth: 2, borderRadius: 3 },
  zeroLine: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 1,
    opacity: 0.6,
    backgroundColor: colors.textSecondary,
  },
}));
