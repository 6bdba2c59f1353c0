import type { EpochDay } from '@/domain/calendar/dates';
import type { ChartPoint } from '@/domain/catalog/priceChart';
import type { Cents } from '@/domain/money/money';
import type { Tone } from '@/theme';

import { createScale, getExtent, type Interval, type Scale } from './geometry';
import { getValueTicks } from './ticks';

export type BandPoint = { day: EpochDay; lowCents: Cents; highCents: Cents };

export type ChartSeries = {
  label: string;
  /** Oldest first. */
  points: readonly ChartPoint[];
  tone: Tone;
  isDashed?: boolean;
  hasArea?: boolean;
};

export type ChartData = { series: readonly ChartSeries[]; band?: readonly BandPoint[] };

export type ChartLayout = {
  plotWidth: number;
  plotHeight: number;
  dayExtent: Interval;
  valueTicks: { label: string; y: number }[];
  scaleX: Scale;
  scaleY: Scale;
  invertX: Scale;
};

/** Keeps a point's marker and the outer tick labels inside the plot. */
const PLOT_INSET = 7;
const AXIS_CHARACTER_WIDTH = 7;
const AXIS_GAP = 6;

export function listChartDays({ series }: ChartData): EpochDay[] {
  return [...new Set(series.flatMap(({ points }) => points.map(({ day }) => day)))];
}

/** Fits `data` into `size`, leaving a column on the right for the value labels. */
export function layOutChart(
  data: ChartData,
  size: { width: number; height: number },
  formatTick: (cents: Cents) => string,
): ChartLayout {
  const values = [
    ...data.series.flatMap(({ points }) => points.map(({ cents }) => cents)),
    ...(data.band ?? []).flatMap(({ lowCents, highCents }) => [lowCents, highCents]),
  ];
  const ticks = getValueTicks(...getExtent(values));
  const scaleY = createScale(getExtent(ticks), [size.height - PLOT_INSET, PLOT_INSET]);
  const valueTicks = ticks.map((cents) => ({ label: formatTick(cents), y: scaleY(cents) }));

  const labelLength = Math.max(...valueTicks.map(({ label }) => label.length));
  const plotWidth = size.width - labelLength * AXIS_CHARACTER_WIDTH - AXIS_GAP;
  const dayExtent = getExtent(listChartDays(data));
  const xRange = [PLOT_INSET, plotWidth - PLOT_INSET] as const;

  return {
    plotWidth,
    plotHeight: size.height,
    dayExtent,
    valueTicks,
    scaleX: createScale(dayExtent, xRange),
    scaleY,
    invertX: createScale(xRange, dayExtent),
  };
}
