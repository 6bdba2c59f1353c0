import type { EpochDay } from '@/domain/calendar/dates';
import type { Cents, Currency } from '@/domain/money/money';
import { formatMoney } from '@/i18n/format';

import type { ChartData, ChartSeries } from './lineChartLayout';

type DayPoint = Pick<ChartSeries, 'label' | 'tone'> & { cents: Cents };

export function listDayPoints({ series }: ChartData, day: EpochDay): DayPoint[] {
  return series.flatMap(({ label, tone, points }) =>
    points.filter((point) => point.day === day).map(({ cents }) => ({ label, tone, cents })),
  );
}

/** One line for each series that has a point on `day`, and one for the band. */
export function formatDayValues(data: ChartData, day: EpochDay, currency: Currency): string[] {
  const lines = listDayPoints(data, day).map(
    ({ label, cents }) => `${label} ${formatMoney(cents, currency)}`,
  );
  const range = data.band?.find((point) => point.day === day && point.lowCents < point.highCents);
  if (!range) return lines;
  return [
    ...lines,
    `${formatMoney(range.lowCents, currency)} – ${formatMoney(range.highCents, currency)}`,
  ];
}
