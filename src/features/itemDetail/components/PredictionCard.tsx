import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { InfoButton } from '@/components/ui/InfoButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import type { CatalogSet, PriceType } from '@/domain/catalog/catalog';
import { getPrediction24, getUnitPrice } from '@/domain/catalog/prices';
import { getPercentChange } from '@/domain/money/money';
import { formatPrediction } from '@/features/catalog/marketLabels';
import { InvestorOffer } from '@/features/investor/components/InvestorOffer';
import { formatPercentChange } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles, getChangeTone } from '@/theme';

import { ComparableSets } from './ComparableSets';

type Props = { set: CatalogSet; priceType: PriceType };

/** The 2-year prediction, the comparable sets and the offer of the investor tier. */
export function PredictionCard({ set, priceType }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View>
        <SectionHeader
          variant="card"
          title={t('catalog.prediction.title')}
          trailing={
            <InfoButton title={t('catalog.prediction.sheetTitle')}>
              {t('catalog.prediction.explanation', { returnObjects: true }).map((paragraph) => (
                <Typography key={paragraph} tone="secondary">
                  {paragraph}
                </Typography>
              ))}
            </InfoButton>
          }
        />
        <PredictedPrice set={set} priceType={priceType} />
      </View>
      {set.valuation && (
        <ComparableSets setNumbers={set.valuation.comparables} priceType={priceType} />
      )}
      <InvestorOffer item={set} variant="section" />
    </Card>
  );
}

function PredictedPrice({ set, priceType }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const exchange = useExchange();
  const price = getUnitPrice(set, priceType, exchange);
  const predictedCents = getPrediction24(set, priceType, exchange);
  if (!price || predictedCents === null) {
    return (
      <Typography variant="caption" tone="secondary" style={styles.message}>
        {t('catalog.prediction.tooFewSales')}
      </Typography>
    );
  }

  const percent = Math.round(getPercentChange(price.cents, predictedCents) ?? 0);
  return (
    <View accessible style={styles.headline}>
      <Typography variant="screenTitle">
        {formatPrediction(predictedCents, exchange.currency)}
      </Typography>
      <Typography variant="heading" tone={getChangeTone(percent)}>
        {percent === 0 ? t('catalog.prediction.unchanged') : formatPercentChange(percent, 0)}
      </Typography>
      <Typography variant="caption" tone="secondary">
        {t(`catalog.prediction.caption.${priceType}`)}
      </Typography>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  message: { marginTop: spacing.xs },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
}));
