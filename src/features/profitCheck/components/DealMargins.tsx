import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSignedAmount } from '@/components/ui/getSignedAmount';
import { StatRow } from '@/components/ui/StatRow';
import type { DealOutlook } from '@/domain/valuation/profitCheck';
import { formatPrediction, formatPriceStatus } from '@/features/catalog/marketLabels';
import { formatMoney, joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

export function DealMargins({ outlook }: { outlook: DealOutlook }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { currency } = useExchange();
  const { currentPrice, predictionCents, currentResale, predictedResale } = outlook;

  const currentCaption = joinFacts([
    formatPriceStatus(currentPrice, today),
    currentPrice && formatMoney(currentPrice.cents, currency),
  ]);
  const predictedCaption =
    predictionCents === null
      ? t('profitCheck.noPrediction')
      : joinFacts([t('profitCheck.predicted'), formatPrediction(predictionCents, currency)]);

  return (
    <StatRow
      size="large"
      stats={[
        {
          label: t('profitCheck.marginNow'),
          caption: currentCaption,
          ...getSignedAmount(currentResale?.marginCents ?? null, currency),
          // An estimate is often the retail price, which makes the margin only the shop's discount.
          ...(currentPrice?.isEstimated && { tone: 'secondary' }),
        },
        {
          label: t('profitCheck.marginLater'),
          caption: predictedCaption,
          ...getSignedAmount(predictedResale?.marginCents ?? null, currency, {
            isRounded: predictedResale?.isRounded,
          }),
        },
      ]}
    />
  );
}
