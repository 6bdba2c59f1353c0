import { useId, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { getToneColors, useTheme } from '@/theme';

import { traceArea, traceLine } from './geometry';
import type { ChartLayout, ChartSeries } from './lineChartLayout';

/** A sparse series marks each observation, so that a straight run is not taken for data. */
const MAX_MARKED_POINT_COUNT = 10;

type Props = { series: ChartSeries; layout: ChartLayout; hasMarkers: boolean };

export function SeriesLine({ series, layout, hasMarkers }: Props): ReactElement | null {
  const gradientId = useId();
  const color = getToneColors(useTheme().colors, series.tone).foreground;
  const { points, isDashed, hasArea } = series;
  const positions = points.map(({ day, cents }) => ({
    x: layout.scaleX(day),
    y: layout.scaleY(cents),
  }));
  const end = positions.at(-1);
  if (!end) return null;

  return (
    <>
      {hasArea && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.26} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path
            d={traceArea(
              positions,
              positions.map(({ x }) => ({ x, y: layout.plotHeight })),
            )}
            fill={`url(#${gradientId})`}
          />
        </>
      )}
      <Path
        d={traceLine(positions)}
        fill="none"
        stroke={color}
        strokeWidth={isDashed ? 1.75 : 2.5}
        strokeDasharray={isDashed ? '3 5' : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {hasMarkers &&
        positions.length <= MAX_MARKED_POINT_COUNT &&
        positions.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={isDashed ? 2.5 : 3.5} fill={color} />
        ))}
      {hasMarkers && !isDashed && (
        <Circle
          cx={end.x}
          cy={end.y}
          r={3.5}
          fill={color}
          stroke={color}
          strokeOpacity={0.25}
          strokeWidth={7}
        />
      )}
    </>
  );
}
