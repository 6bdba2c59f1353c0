import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { getSignedAmount } from '@/components/ui/getSignedAmount';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import type { CatalogSet, PriceType } from '@/domain/catalog/catalog';
import { FORECAST_CASES, getPredictionRange } from '@/domain/valuation/forecast';
import { type Deal, getPredictedResale } from '@/domain/valuation/profitCheck';
import { AnalystGate } from '@/features/analyst/components/AnalystGate';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';

import { CoverageNote } from './CoverageNote';

type Props = { set: CatalogSet; priceType: PriceType; deal: Deal };

/** A deal's margin at the low, expected and high price in two years. */
export function ForecastCases({ set, priceType, deal }: Props): ReactElement | null {
  const { t } = useTranslation();
  const exchange = useExchange();
  const range = getPredictionRange(set, priceType, exchange);
  if (!range) return null;

  const title = t('investor.cases.title');
  const stats = FORECAST_CASES.map((forecastCase) => {
    const { salePriceCents, marginCents, isRounded } = getPredictedResale(
      deal,
      range[`${forecastCase}Cents`],
    );
    return {
      label: t(`investor.cases.${forecastCase}`),
      ...getSignedAmount(marginCents, exchange.currency, { isRounded }),
      caption: t('investor.cases.salePrice', {
        amount: formatMoney(salePriceCents, exchange.currency, { isRounded }),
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
