import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { getSignedFigure } from '@/components/ui/getSignedFigure';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import type { CatalogSet, PriceType } from '@/domain/catalog';
import { FORECAST_CASES, getPredictionRange } from '@/domain/forecast';
import type { Cents } from '@/domain/money';
import { useExchange } from '@/features/sync/hooks/useExchange';
import { formatMoney } from '@/i18n/format';

import { AnalystGate } from './AnalystGate';
import { CoverageNote } from './CoverageNote';

type Props = { set: CatalogSet; priceType: PriceType; getMargin: (salePriceCents: Cents) => Cents };

/** A deal's margin at the low, expected and high price in two years. */
export function ForecastCases({ set, priceType, getMargin }: Props): ReactElement | null {
  const { t } = useTranslation();
  const exchange = useExchange();
  const range = getPredictionRange(set, priceType, exchange);
  if (!range) return null;

  const title = t('investor.cases.title');
  const stats = FORECAST_CASES.map((forecastCase) => {
    const priceCents = range[`${forecastCase}Cents`];
    return {
      label: t(`investor.cases.${forecastCase}`),
      ...getSignedFigure(getMargin(priceCents), exchange.currency),
      caption: t('investor.cases.salePrice', {
        amount: formatMoney(priceCents, exchange.currency),
      }),
    };
  });

  return (
    <AnalystGate title={title} message={t('investor.cases.locked')}>
      <Card>
        <View>
          <SectionHeader variant="card" title={title} />
          <Typography variant="caption" tone="secondary">
            {t('investor.cases.marginCaption')}
          </Typography>
        </View>
        <StatRow stats={stats} />
        <CoverageNote set={set} priceType={priceType} />
      </Card>
    </AnalystGate>
  );
}
