import type { ChartSeries } from '@/components/charts/lineChartLayout';
import { toEpochDay } from '@/domain/calendar/dates';
import type { PortfolioHistory } from '@/domain/portfolio/portfolioHistory';
import { i18n } from '@/i18n';

export const PORTFOLIO_RANGES = ['1M', '3M', '1Y', 'All'] as const;

/** Its tone follows the profit, so neither a purchase nor a sale changes it. */
export function getValueSeries({ samples, profitCents }: PortfolioHistory): ChartSeries {
  return {
    label: i18n.t('portfolio.totals.unsold.value'),
    points: samples.map(({ date, valueCents, isApproximate }) => ({
      day: toEpochDay(date),
      cents: valueCents,
      isApproximate,
    })),
    tone: profitCents < 0 ? 'loss' : 'gain',
    hasArea: true,
  };
}

export function getInvestedSeries({ samples }: PortfolioHistory): ChartSeries {
  const points = samples.map(({ date, investedCents }) => ({
    day: toEpochDay(date),
    cents: investedCents,
  }));
  return {
    label: i18n.t('portfolio.totals.unsold.cost'),
    points: points.some(({ cents }) => cents > 0) ? points : [],
    tone: 'secondary',
    isDashed: true,
  };
}
