import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getToneColors, useTheme, type Tone } from '@/theme';

import { createScale, getExtent, traceLine } from './geometry';

const WIDTH = 40;
const HEIGHT = 24;
const STROKE_WIDTH = 1.75;

type Props = { values: readonly number[]; tone: Tone };

/** A decorative trend line; the figures beside it carry the meaning. */
export function Sparkline({ values, tone }: Props): ReactElement | null {
  const color = getToneColors(useTheme().colors, tone).foreground;
  if (values.length < 2) return null;

  const scaleX = createScale([0, values.length - 1], [STROKE_WIDTH, WIDTH - STROKE_WIDTH]);
  const scaleY = createScale(getExtent(values), [HEIGHT - STROKE_WIDTH, STROKE_WIDTH]);
  const positions = values.map((value, index) => ({ x: scaleX(index), y: scaleY(value) }));

  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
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
