import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getToneColors, useTheme } from '@/theme';

import type { ChartSeries } from './lineChartLayout';

/** A short sample of a series' line, for the `marker` of a `Stat`. */
export function LegendKey({
  tone,
  isDashed,
}: Pick<ChartSeries, 'tone' | 'isDashed'>): ReactElement {
  const color = getToneColors(useTheme().colors, tone).foreground;
  return (
    <Svg aria-hidden width={13} height={4}>
      <Path
        d={isDashed ? 'M1.5 2h3M8.5 2h3' : 'M1.5 2h10'}
        stroke={color}
        strokeWidth={isDashed ? 2 : 3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
