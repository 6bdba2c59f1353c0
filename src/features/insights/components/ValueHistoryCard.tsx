import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LegendKey } from '@/components/charts/LegendKey';
import { LineChart } from '@/components/charts/LineChart';
import { RangeControl } from '@/components/charts/RangeControl';
import { Card } from '@/components/ui/Card';
import { CardSkeleton } from '@/components/ui/CardSkeleton';
import { ReadFailureBanner } from '@/components/ui/ReadFailureBanner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatRow } from '@/components/ui/StatRow';
import type { ChartRange } from '@/domain/calendar/chartRange';
import { isFlat } from '@/domain/portfolio/portfolioHistory';
import {
  getInvestedSeries,
  getValueSeries,
  PORTFOLIO_RANGES,
} from '@/features/portfolio/chartSeries';
import { TotalsInfoButton } from '@/features/portfolio/components/TotalsInfoButton';
import { usePortfolioHistory } from '@/features/portfolio/hooks/usePortfolioHistory';
import type { ChangedPortfolio } from '@/features/portfolio/hooks/useValueChange';
import { formatMoney } from '@/i18n/format';

/** Value against cost. It shows nothing if the value has never changed. */
export function ValueHistoryCard({ data }: { data: ChangedPortfolio }): ReactElement | null {
  const { t } = useTranslation();
  const { currency } = data.exchange;
  const [range, setRange] = useState<ChartRange>('All');
  const { data: history, isError, refetch } = usePortfolioHistory(data, range);
  if (isError) return <ReadFailureBanner onRetry={refetch} />;
  if (!history) return <CardSkeleton height={340} />;
  if (range === 'All' && isFlat(history)) return null;

  const series = [getValueSeries(history), getInvestedSeries(history)];
  const stats = series.flatMap(({ label, points, tone, isDashed }) =>
    points.slice(-1).map(({ cents }) => ({
      label,
      value: formatMoney(cents, currency),
      marker: <LegendKey tone={tone} isDashed={isDashed} />,
    })),
  );

  return (
    <Card>
      <SectionHeader
        variant="card"
        title={t('insights.history')}
        trailing={
          <View style={styles.infoButton}>
            <TotalsInfoButton holdings={data.portfolio.unsoldHoldings} />
          </View>
        }
      />
      <StatRow stats={stats} />
      <LineChart
        series={series}
        currency={currency}
        height={180}
        endLabel={t('navigation.today')}
      />
      <RangeControl ranges={PORTFOLIO_RANGES} value={range} onChange={setRange} />
    </Card>
  );
}

const styles = StyleSheet.create({ infoButton: { margin: -12 } });
