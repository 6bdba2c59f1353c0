import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/components/charts/LineChart';
import { listChartDays, type ChartSeries } from '@/components/charts/lineChartLayout';
import { RangeControl } from '@/components/charts/RangeControl';
import type { ChartRange } from '@/domain/calendar/chartRange';
import { PRICE_TYPES, type CatalogSet, type PriceHistory } from '@/domain/catalog/catalog';
import { filterPointsByRange, listChartPoints } from '@/domain/catalog/priceChart';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

export const PRICE_LINES = {
  new: { tone: 'accent', hasArea: true },
  used: { tone: 'secondary', isDashed: true },
} as const;

const RANGES = ['3M', '1Y', 'All'] as const;
/** With fewer priced days in the last year, the chart opens on the whole history. */
const MIN_YEAR_DAY_COUNT = 4;

export function PriceChart({
  set,
  history,
}: {
  set: CatalogSet;
  history: PriceHistory | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();
  const [chosenRange, setChosenRange] = useState<ChartRange>();

  const buildSeries = (range: ChartRange): ChartSeries[] =>
    PRICE_TYPES.map((priceType) => ({
      ...PRICE_LINES[priceType],
      label: t(`terms.priceType.${priceType}`),
      points: filterPointsByRange(listChartPoints(set, history, priceType, exchange), range, today),
    }));
  const countDays = (range: ChartRange): number =>
    listChartDays({ series: buildSeries(range) }).length;

  const totalDayCount = countDays('All');
  if (totalDayCount < 2) {
    const placeholder = totalDayCount === 0 ? t('catalog.price.neverSold') : undefined;
    return (
      <LineChart
        series={buildSeries('All')}
        currency={exchange.currency}
        height={84}
        placeholder={placeholder}
      />
    );
  }

  const range = chosenRange ?? (countDays('1Y') >= MIN_YEAR_DAY_COUNT ? '1Y' : 'All');
  return (
    <>
      <LineChart
        series={buildSeries(range)}
        currency={exchange.currency}
        height={150}
        placeholder={t('catalog.price.tooFewInRange')}
      />
      <RangeControl ranges={RANGES} value={range} onChange={setChosenRange} />
    </>
  );
}
