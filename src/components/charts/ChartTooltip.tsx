import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useLayoutWidth } from '@/components/ui/useLayoutWidth';
import { createStyles } from '@/theme';

import { clampValue } from './geometry';

/** A larger font scale would make a single line wider than the chart. */
const TEXT_PROPS = { tone: 'inverse', maxFontSizeMultiplier: 1.2 } as const;

type Props = { title: string; lines: string[]; x: number; chartWidth: number };

/** Centred on `x` within `chartWidth`. One line fits in the plot's top inset; more sit above it. */
export function ChartTooltip({ title, lines, x, chartWidth }: Props): ReactElement {
  const styles = useStyles();
  const [width, handleLayout] = useLayoutWidth();
  const translateX = clampValue(x - width / 2, 0, chartWidth - width);

  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.tooltip,
        lines.length === 1 ? styles.singleLine : styles.multiline,
        { opacity: width > 0 ? 1 : 0, transform: [{ translateX }] },
      ]}
    >
      <Typography variant="footnote" {...TEXT_PROPS}>
        {title}
      </Typography>
      {lines.map((line) => (
        <Typography key={line} variant="captionStrong" {...TEXT_PROPS} tabular>
          {line}
        </Typography>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  tooltip: {
    position: 'absolute',
    left: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.text,
  },
  singleLine: { top: -spacing.xs, flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  multiline: { bottom: '100%', marginBottom: -spacing.sm },
}));
