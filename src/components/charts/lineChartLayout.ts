import type { EpochDay } from '@/domain/calendar/dates';
import type { ChartPoint } from '@/domain/catalog/priceChart';
import type { Cents } from '@/domain/money/money';
import type { Tone } from '@/theme';

import { createScale, getExtent, type Interval, type Scale } from './geometry';
import { getValueTicks } from './ticks';

type BandPoint = { day: EpochDay; lowCents: Cents; highCents: Cents };

export type SeriesPoint = ChartPoint & { isApproximate?: boolean };

export type ChartSeries = {
  label: string;
  /** Oldest first. */
  points: readonly SeriesPoint[];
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
/** Leaves room for the labels of the highest and the lowest point. */
export const EXTREME_LABEL_INSET = 24;
/** The scale spans at least this share of the highest value, so a tiny change draws a low slope. */
const MIN_SPAN_RATIO = 0.03;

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

/** Fits `data` into `size` from edge to edge, without axes. */
export function layOutEdgeChart(
  data: ChartData,
  { width, height }: { width: number; height: number },
): ChartLayout {
  const [low, high] = getExtent(
    data.series.flatMap(({ points }) => points.map(({ cents }) => cents)),
  );
  const margin = Math.max(0, high * MIN_SPAN_RATIO - (high - low)) / 2;
  const yRange = [height - EXTREME_LABEL_INSET, EXTREME_LABEL_INSET] as const;
  const dayExtent = getExtent(listChartDays(data));

  return {
    plotWidth: width,
    plotHeight: height,
    dayExtent,
    valueTicks: [],
    scaleX: createScale(dayExtent, [0, width]),
    scaleY: createScale([low - margin, high + margin], yRange),
    invertX: createScale([0, width], dayExtent),
  };
}
