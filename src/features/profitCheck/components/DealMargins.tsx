import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSignedFigure } from '@/components/ui/getSignedFigure';
import { StatRow } from '@/components/ui/StatRow';
import type { DealOutlook } from '@/domain/profitCheck';
import { useToday } from '@/features/calendar/useToday';
import { formatPriceStatus } from '@/features/catalog/marketLabels';
import { useExchange } from '@/features/sync/hooks/useExchange';
import { formatMoney, joinFacts } from '@/i18n/format';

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
      : joinFacts([t('profitCheck.predicted'), formatMoney(predictionCents, currency)]);

  return (
    <StatRow
      size="large"
      stats={[
        {
          label: t('profitCheck.marginNow'),
          caption: currentCaption,
          ...getSignedFigure(currentResale?.marginCents ?? null, currency),
        },
        {
          label: t('profitCheck.marginLater'),
          caption: predictedCaption,
          ...getSignedFigure(predictedResale?.marginCents ?? null, currency),
        },
      ]}
    />
  );
}
