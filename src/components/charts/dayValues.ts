import type { EpochDay } from '@/domain/calendar/dates';
import type { Currency } from '@/domain/money/money';
import { i18n } from '@/i18n';
import { formatMoney } from '@/i18n/format';

import type { ChartData, ChartSeries, SeriesPoint } from './lineChartLayout';

type DayPoint = Pick<ChartSeries, 'label' | 'tone'> & SeriesPoint;

export function listDayPoints({ series }: ChartData, day: EpochDay): DayPoint[] {
  return series.flatMap(({ label, tone, points }) =>
    points.filter((point) => point.day === day).map((point) => ({ ...point, label, tone })),
  );
}

/** One line for each series that has a point on `day`, and one for the band. */
export function formatDayValues(data: ChartData, day: EpochDay, currency: Currency): string[] {
  const lines = listDayPoints(data, day).map(({ label, cents, isApproximate }) => {
    const amount = formatMoney(cents, currency, { isRounded: isApproximate });
    return isApproximate
      ? i18n.t('common.chart.approximate', { label, amount })
      : `${label} ${amount}`;
  });
  const range = data.band?.find((point) => point.day === day && point.lowCents < point.highCents);
  if (!range) return lines;
  return [
    ...lines,
    `${formatMoney(range.lowCents, currency)} – ${formatMoney(range.highCents, currency)}`,
  ];
}
