import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { type Stat, StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import type { ValuedWish } from '@/domain/wishlists/wishValues';
import { formatPriceStatus } from '@/features/catalog/marketLabels';
import { formatMoney, formatPercent } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

import { formatConverted } from '../wishLabels';

/** The current price, the target and the distance between them. */
export function TargetCard({ wish }: { wish: ValuedWish }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();
  const { priceType, targetPrice } = wish.wishItem;
  const { price, gapCents, isReached } = wish;

  const stats: Stat[] = [
    {
      label: t(`wishlists.item.price.${priceType}`),
      value: price && formatMoney(price.cents, exchange.currency),
      caption: formatPriceStatus(price, today),
    },
    {
      label: t('wishlists.target.label'),
      value: targetPrice ? formatConverted(targetPrice, exchange) : t('wishlists.target.unset'),
      tone: targetPrice ? 'primary' : 'secondary',
      caption:
        targetPrice && targetPrice.currency !== exchange.currency
          ? t('wishlists.target.typedAs', {
              amount: formatMoney(targetPrice.cents, targetPrice.currency),
            })
          : undefined,
    },
  ];
  if (price && gapCents !== null) {
    const value = formatMoney(Math.abs(gapCents), exchange.currency);
    const percent = formatPercent((gapCents / price.cents) * 100);
    stats.push(
      isReached
        ? {
            label: t('wishlists.target.gapBelow'),
            value,
            tone: 'gain',
            caption: t('wishlists.target.reached'),
          }
        : {
            label: t('wishlists.target.gapAbove'),
            value,
            caption: t('wishlists.target.requiredDrop', { percent }),
          },
    );
  }

  return (
    <Card variant="outlined">
      <StatRow stats={stats} />
      {targetPrice && gapCents === null && (
        <Typography variant="footnote" tone="secondary">
          {t('wishlists.target.awaitingMarket')}
        </Typography>
      )}
    </Card>
  );
}
