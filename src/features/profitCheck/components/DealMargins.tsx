import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Stat, StatRow } from '@/components/ui/StatRow';
import type { DealOutlook, Resale } from '@/domain/profitCheck';
import { useToday } from '@/features/calendar/useToday';
import { formatPriceStatus } from '@/features/catalog/marketLabels';
import { useExchange } from '@/features/sync/hooks/useExchange';
import { formatMoney, joinFacts } from '@/i18n/format';
import { getChangeTone } from '@/theme';

export function DealMargins({ outlook }: { outlook: DealOutlook }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { currency } = useExchange();
  const { currentPrice, predictionCents, currentResale, predictedResale } = outlook;

  function formatMargin(resale: Resale | null): Pick<Stat, 'value' | 'tone'> {
    if (!resale) return { value: null };
    return {
      value: formatMoney(resale.marginCents, currency, { isSigned: true }),
      tone: getChangeTone(resale.marginCents),
    };
  }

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
          ...formatMargin(currentResale),
        },
        {
          label: t('profitCheck.marginLater'),
          caption: predictedCaption,
          ...formatMargin(predictedResale),
        },
      ]}
    />
  );
}
