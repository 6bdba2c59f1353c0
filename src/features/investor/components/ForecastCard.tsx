import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextLink } from '@/components/ui/TextLink';
import { Typography } from '@/components/ui/Typography';
import { type CatalogSet, type PriceType, type Valuation } from '@/domain/catalog/catalog';
import { filterPointsByRange, listChartPoints } from '@/domain/catalog/priceChart';
import { getUnitPrice } from '@/domain/catalog/prices';
import { buildYearForecast, projectPrice } from '@/domain/valuation/forecast';
import { TierBadge } from '@/features/analyst/components/TierBadge';
import { usePriceHistories } from '@/features/catalog/hooks/usePriceHistories';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

import { formatRange } from '../investorLabels';
import { CoverageNote } from './CoverageNote';
import { ForecastChart } from './ForecastChart';
import { ForecastExplanationSheet } from './ForecastExplanationSheet';
import { ForecastStats } from './ForecastStats';

type Props = { set: CatalogSet; valuation: Valuation; priceType: PriceType };

export function ForecastCard({ set, valuation, priceType }: Props): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();
  const history = usePriceHistories([set.refId]).data?.get(set.refId);
  const [isExplaining, setIsExplaining] = useState(false);
  const price = getUnitPrice(set, priceType, exchange);
  if (!price) return null;

  const forecast = buildYearForecast(today, (month) =>
    projectPrice(price.cents, valuation.forecast, priceType, month),
  );
  const pastPoints = listChartPoints(set, history, priceType, exchange);

  return (
    <Card>
      <SectionHeader
        variant="card"
        title={t('investor.forecast.title')}
        trailing={<TierBadge tier={valuation.tier} />}
      />
      <ForecastChart
        forecast={forecast}
        pastPoints={filterPointsByRange(pastPoints, '1Y', today)}
        height={160}
        caption={
          <Typography variant="caption" tone="secondary">
            {t('investor.forecast.range', formatRange(forecast.endRange, exchange.currency))}
          </Typography>
        }
      />
      <ForecastStats valuation={valuation} priceType={priceType} price={price} />
      <CoverageNote set={set} priceType={priceType} />
      <View style={styles.link}>
        <TextLink label={t('investor.explanation.title')} onPress={() => setIsExplaining(true)} />
      </View>
      <ForecastExplanationSheet visible={isExplaining} onClose={() => setIsExplaining(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
