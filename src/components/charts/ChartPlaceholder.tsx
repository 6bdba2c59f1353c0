import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Typography } from '@/components/ui/Typography';
import { createStyles, getToneColors, useTheme, type Tone } from '@/theme';

type Props = {
  height: number;
  message: string;
  /** The tone of the only point; absent if there is none. */
  pointTone?: Tone;
};

/** Replaces a line that has fewer than two points. */
export function ChartPlaceholder({ height, message, pointTone }: Props): ReactElement {
  const styles = useStyles();
  const color = getToneColors(useTheme().colors, pointTone ?? 'secondary').foreground;

  return (
    <View style={[styles.placeholder, { minHeight: height }]}>
      <Svg aria-hidden width="100%" height={24}>
        <Line
          x1="1%"
          x2="99%"
          y1={12}
          y2={12}
          stroke={color}
          strokeOpacity={0.45}
          strokeWidth={2}
          strokeDasharray="1 7"
          strokeLinecap="round"
        />
        {pointTone && (
          <Circle
            cx="50%"
            cy={12}
            r={5}
            fill={color}
            stroke={color}
            strokeOpacity={0.25}
            strokeWidth={12}
          />
        )}
      </Svg>
      <Typography variant="caption" tone="secondary" align="center">
        {message}
      </Typography>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  placeholder: { justifyContent: 'center', gap: spacing.sm },
}));
