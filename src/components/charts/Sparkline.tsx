import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getToneColors, useTheme, type Tone } from '@/theme';

import { createScale, getExtent, traceLine } from './geometry';

const STROKE_WIDTH = 1.75;

type Props = { values: readonly number[]; tone: Tone; width?: number; height?: number };

/** A decorative trend line; the figures beside it carry the meaning. */
export function Sparkline({ values, tone, width = 44, height = 24 }: Props): ReactElement | null {
  const color = getToneColors(useTheme().colors, tone).foreground;
  if (values.length < 2) return null;

  const scaleX = createScale([0, values.length - 1], [STROKE_WIDTH, width - STROKE_WIDTH]);
  const scaleY = createScale(getExtent(values), [height - STROKE_WIDTH, STROKE_WIDTH]);
  const positions = values.map((value, index) => ({ x: scaleX(index), y: scaleY(value) }));

  return (
    <Svg aria-hidden width={width} height={height}>
      <Path
        d={traceLine(positions)}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
