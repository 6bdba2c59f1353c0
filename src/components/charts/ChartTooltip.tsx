import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useLayoutWidth } from '@/components/ui/useLayoutWidth';
import { createStyles } from '@/theme';

import { clampValue } from './geometry';

type Props = { title: string; lines: string[]; x: number; chartWidth: number };

/** Sits above the plot, clear of the finger, centred on `x` as far as the chart's edges allow. */
export function ChartTooltip({ title, lines, x, chartWidth }: Props): ReactElement {
  const styles = useStyles();
  const [width, handleLayout] = useLayoutWidth();
  const translateX = clampValue(x - width / 2, 0, chartWidth - width);

  return (
    <View
      onLayout={handleLayout}
      style={[styles.tooltip, { opacity: width > 0 ? 1 : 0, transform: [{ translateX }] }]}
    >
      <Typography variant="footnote" tone="inverse">
        {title}
      </Typography>
      {lines.map((line) => (
        <Typography key={line} variant="captionStrong" tone="inverse" tabular>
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
    bottom: '100%',
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.text,
  },
}));
