import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardSegment } from '@/components/ui/CardSegment';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import { PRICE_TYPES, type CatalogSet } from '@/domain/catalog/catalog';
import { getPrediction24, getUnitPrice } from '@/domain/catalog/prices';
import { getPercentChange } from '@/domain/money/money';
import { getReliableValuation } from '@/domain/valuation/confidence';
import { useCatalogSets } from '@/features/catalog/hooks/useCatalogSets';
import { formatMoney, formatPercentChange } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles, getChangeTone } from '@/theme';

import { ComparableRow } from './ComparableRow';

export function PredictionCard({
  set,
  comparableNumbers,
}: {
  set: CatalogSet;
  comparableNumbers: string[];
}): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const exchange = useExchange();
  const { data: comparables = [] } = useCatalogSets(comparableNumbers);

  const formatChange = (percent: number): string =>
    percent === 0 ? t('catalog.prediction.unchanged') : formatPercentChange(percent);

  const stats = PRICE_TYPES.flatMap((priceType) => {
    const predictedCents = getPrediction24(set, priceType, exchange);
    if (predictedCents === null) return [];
    const price = getUnitPrice(set, priceType, exchange);
    const percent = price && getPercentChange(price.cents, predictedCents);
    return {
      label: t(`catalog.prediction.price.${priceType}`),
      value: formatMoney(predictedCents, exchange.currency),
      caption: percent === null ? undefined : formatChange(percent),
      captionTone: getChangeTone(percent),
    };
  });
  const hasPrediction = stats.length > 0;
  if (!hasPrediction && getReliableValuation(set)) return null;

  return (
    <View>
      <CardSegment isFirst isLast={comparables.length === 0}>
        <View style={styles.summary}>
          <SectionHeader variant="card" title={t('catalog.prediction.title')} />
          {hasPrediction ? (
            <StatRow stats={stats} size="large" />
          ) : (
            <Typography variant="sectionTitle" tone="secondary">
              {t('terms.tooFewSales')}
            </Typography>
          )}
          <Typography variant="footnote" tone="secondary">
            {t(hasPrediction ? 'catalog.prediction.note' : 'catalog.prediction.tooFewSales')}
          </Typography>
        </View>
        {comparables.length > 0 && (
          <Typography variant="captionStrong" accessibilityRole="header" style={styles.listTitle}>
            {t('catalog.prediction.comparables')}
          </Typography>
        )}
      </CardSegment>
      {comparables.map((comparable, index) => (
        <ComparableRow
          key={comparable.refId}
          set={comparable}
          isLast={index === comparables.length - 1}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { gap: spacing.md, padding: spacing.lg },
  listTitle: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
