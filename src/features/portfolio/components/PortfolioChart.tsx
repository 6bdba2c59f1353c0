import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineChart } from '@/components/charts/LineChart';
import { RangeControl } from '@/components/charts/RangeControl';
import { ReadFailureBanner } from '@/components/ui/ReadFailureBanner';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ChartRange } from '@/domain/calendar/chartRange';
import { toEpochDay } from '@/domain/calendar/dates';
import type { Currency } from '@/domain/money/money';
import type { Tone } from '@/theme';

import { usePortfolioHistory } from '../hooks/usePortfolioHistory';

export const INVESTED_LINE = { tone: 'secondary', isDashed: true } as const;
const RANGES = ['1M', '3M', '1Y', 'All'] as const;
const CHART_HEIGHT = 124;
const FIRST_DAY_HEIGHT = 72;

type Props = {
  currency: Currency;
  height?: number;
  initialRange?: ChartRange;
  /** By default, the tone of the value's change over the range. */
  valueTone?: Tone;
  rangeVariant?: 'filled' | 'plain';
};

export function PortfolioChart({
  currency,
  height = CHART_HEIGHT,
  initialRange = '1Y',
  valueTone,
  rangeVariant = 'plain',
}: Props): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);
  const { data: samples = [], isError, refetch } = usePortfolioHistory(range);
  const [first] = samples;
  const last = samples.at(-1);
  if (isError) return <ReadFailureBanner onRetry={refetch} />;
  if (!first || !last) return <Skeleton height={height} radius={14} />;

  const isFirstDay = samples.length === 1;
  const valuePoints = samples.map(({ date, valueCents }) => ({
    day: toEpochDay(date),
    cents: valueCents,
  }));
  const investedPoints = samples.map(({ date, investedCents }) => ({
    day: toEpochDay(date),
    cents: investedCents,
  }));

  return (
    <View style={styles[rangeVariant]}>
      <LineChart
        series={[
          {
            label: t('today.value.series'),
            points: valuePoints,
            tone: valueTone ?? (last.valueCents < first.valueCents ? 'loss' : 'gain'),
            hasArea: true,
          },
          {
            ...INVESTED_LINE,
            label: t('today.value.invested'),
            points: last.investedCents > 0 ? investedPoints : [],
          },
        ]}
        currency={currency}
        height={isFirstDay ? FIRST_DAY_HEIGHT : height}
        placeholder={t('today.value.firstDay')}
      />
      {!isFirstDay && (
        <RangeControl variant={rangeVariant} ranges={RANGES} value={range} onChange={setRange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ plain: { gap: 4, marginBottom: -4 }, filled: { gap: 12 } });
