import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineChart } from '@/components/charts/LineChart';
import { Typography } from '@/components/ui/Typography';
import type { ChartPoint } from '@/domain/catalog/priceChart';
import type { YearForecast } from '@/domain/valuation/forecast';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

import { formatRange } from '../investorLabels';

type Props = {
  forecast: YearForecast;
  /** Sits beside the mid value. */
  caption: ReactNode;
  pastPoints?: ChartPoint[];
  height: number;
};

/** The mid value in 12 months, over the line and band that lead to it. */
export function ForecastChart({ forecast, caption, pastPoints = [], height }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currency } = useExchange();
  const rangeLabels = formatRange(forecast.endRange, currency);
  const midPoints = forecast.points.map(({ day, midCents }) => ({ day, cents: midCents }));

  return (
    <>
      <View accessible style={styles.headline}>
        <Typography variant="screenTitle">{rangeLabels.mid}</Typography>
        {caption}
      </View>
      <LineChart
        series={[
          { label: t('investor.forecast.pastSeries'), points: pastPoints, tone: 'accent' },
          {
            label: t('investor.forecast.series'),
            points: midPoints,
            tone: 'accent',
            isDashed: true,
          },
        ]}
        band={forecast.points}
        currency={currency}
        height={height}
        accessibilityLabel={t('investor.forecast.chart', rangeLabels)}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
  },
}));
