import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { LegendKey } from '@/components/charts/LegendKey';
import { LineChart } from '@/components/charts/LineChart';
import { listChartDays, type ChartSeries } from '@/components/charts/lineChartLayout';
import { RangeControl } from '@/components/charts/RangeControl';
import { Card } from '@/components/ui/Card';
import { CardSkeleton } from '@/components/ui/CardSkeleton';
import { ReadFailureBanner } from '@/components/ui/ReadFailureBanner';
import { Typography } from '@/components/ui/Typography';
import type { ChartRange } from '@/domain/calendar/chartRange';
import { toEpochDay } from '@/domain/calendar/dates';
import { PRICE_TYPES, type CatalogSet, type PriceType } from '@/domain/catalog/catalog';
import { filterPointsByRange, listChartPoints } from '@/domain/catalog/priceChart';
import { usePriceHistories } from '@/features/catalog/hooks/usePriceHistories';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';
import { createStyles, MAX_HEADER_FONT_SCALE } from '@/theme';

const SELECTED_LINE = { tone: 'accent', hasArea: true } as const;
const OTHER_LINE = { tone: 'secondary', isDashed: true } as const;
const RANGE_CONTROL_WIDTH = 140;
const RANGES = ['3M', '1Y', 'All'] as const;
/** With fewer priced days in the last year, the chart opens on the whole history. */
const MIN_YEAR_DAY_COUNT = 4;

export function PriceHistoryCard({
  set,
  priceType,
}: {
  set: CatalogSet;
  priceType: PriceType;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_HEADER_FONT_SCALE);
  const [chosenRange, setChosenRange] = useState<ChartRange>();
  const { data: histories, isError, refetch } = usePriceHistories([set.refId]);
  if (!histories)
    return isError ? <ReadFailureBanner onRetry={refetch} /> : <CardSkeleton height={190} />;

  const buildSeries = (range: ChartRange): ChartSeries[] =>
    PRICE_TYPES.map((type) => ({
      ...(type === priceType ? SELECTED_LINE : OTHER_LINE),
      label: t(`terms.priceType.${type}`),
      points: filterPointsByRange(
        listChartPoints(set, histories.get(set.refId), type, exchange),
        range,
        today,
      ),
    })).filter(({ points }) => points.length > 0);
  const listDays = (range: ChartRange): number[] => listChartDays({ series: buildSeries(range) });

  const days = listDays('All');
  if (days.length < 2) {
    return (
      <Card>
        <LineChart
          series={buildSeries('All')}
          currency={exchange.currency}
          height={56}
          placeholder={t(
            days.length === 0 ? 'catalog.price.neverSold' : 'catalog.price.singlePrice',
          )}
        />
      </Card>
    );
  }

  const range = chosenRange ?? (listDays('1Y').length >= MIN_YEAR_DAY_COUNT ? '1Y' : 'All');
  const series = buildSeries(range);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {series.map(({ label, tone, isDashed }) => (
          <View key={label} style={styles.legend}>
            <LegendKey tone={tone} isDashed={isDashed} />
            <Typography variant="caption" tone="secondary">
              {label}
            </Typography>
          </View>
        ))}
        <View style={[styles.ranges, { width: RANGE_CONTROL_WIDTH * fontScale }]}>
          <RangeControl variant="plain" ranges={RANGES} value={range} onChange={setChosenRange} />
        </View>
      </View>
      <LineChart
        series={series}
        currency={exchange.currency}
        height={156}
        endLabel={Math.max(...days) >= toEpochDay(today) ? t('catalog.price.today') : undefined}
        placeholder={t('catalog.price.tooFewInRange')}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.xs, paddingTop: 6 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  ranges: { marginLeft: 'auto', marginRight: -spacing.sm },
}));
