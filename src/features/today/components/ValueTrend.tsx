import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChartPlaceholder } from '@/components/charts/ChartPlaceholder';
import { LineChart } from '@/components/charts/LineChart';
import { RangeControl } from '@/components/charts/RangeControl';
import { ReadFailureBanner } from '@/components/ui/ReadFailureBanner';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ChartRange } from '@/domain/calendar/chartRange';
import { isFlat } from '@/domain/portfolio/portfolioHistory';
import { getValueSeries, PORTFOLIO_RANGES } from '@/features/portfolio/chartSeries';
import { usePortfolioHistory } from '@/features/portfolio/hooks/usePortfolioHistory';
import type { ChangedPortfolio } from '@/features/portfolio/hooks/useValueChange';
import { createStyles } from '@/theme';

import { ThemeShares } from './ThemeShares';

const CHART_HEIGHT = 136;
const SKELETON_HEIGHT = 164;

/** The value's chart or, if its initial range is flat, the value's split by theme. */
export function ValueTrend({ data }: { data: ChangedPortfolio }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [chosenRange, setChosenRange] = useState<ChartRange>();
  const { unsoldHoldings } = data.portfolio;
  // Without purchase dates the chart has only price history, which is too sparse for one year.
  const hasDates = unsoldHoldings.some(({ ownedItem }) => ownedItem.purchaseDate !== null);
  const range = chosenRange ?? (hasDates ? '1Y' : 'All');
  const { data: history, isError, refetch } = usePortfolioHistory(data, range);
  if (isError) return <ReadFailureBanner onRetry={refetch} />;
  if (!history) return <Skeleton height={SKELETON_HEIGHT} radius={14} />;
  if (!chosenRange && isFlat(history)) return <ThemeShares holdings={unsoldHoldings} />;

  return (
    <View style={styles.trend}>
      {isFlat(history) ? (
        <ChartPlaceholder height={CHART_HEIGHT} message={t('portfolio.flatRange')} />
      ) : (
        <View style={styles.chart}>
          <LineChart
            variant="edge"
            series={[getValueSeries(history)]}
            currency={data.exchange.currency}
            height={CHART_HEIGHT}
          />
        </View>
      )}
      <RangeControl
        variant="plain"
        ranges={PORTFOLIO_RANGES}
        value={range}
        onChange={setChosenRange}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  trend: { marginVertical: -spacing.sm },
  chart: { marginHorizontal: -spacing.lg },
}));
