import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LegendKey } from '@/components/charts/LegendKey';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ReadFailureBanner } from '@/components/ui/ReadFailureBanner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatRow } from '@/components/ui/StatRow';
import { PRICE_TYPES, type CatalogSet } from '@/domain/catalog/catalog';
import { getRetailPrice, getUnitPrice, isLivePrice } from '@/domain/catalog/prices';
import { usePriceHistories } from '@/features/catalog/hooks/usePriceHistories';
import { formatPriceStatus } from '@/features/catalog/marketLabels';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

import { PRICE_LINES, PriceChart } from './PriceChart';

export function PriceCard({ set }: { set: CatalogSet }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();
  const { data: histories, isError, refetch } = usePriceHistories([set.refId]);

  const marketStats = PRICE_TYPES.map((priceType) => {
    const price = getUnitPrice(set, priceType, exchange);
    return {
      label: t(`terms.priceType.${priceType}`),
      value: price && formatMoney(price.cents, exchange.currency),
      status: formatPriceStatus(price, today),
      isLive: price !== null && isLivePrice(price, today),
      marker: <LegendKey {...PRICE_LINES[priceType]} />,
    };
  });
  const [newStatus, usedStatus] = marketStats.map(({ status }) => status);
  const sharedStatus = newStatus === usedStatus ? newStatus : undefined;
  const retailCents = getRetailPrice(set, exchange);
  const isRetailConverted = retailCents !== null && !(exchange.currency in set.retailPrices);
  const retailStat = {
    label: t('terms.retail'),
    value: retailCents === null ? null : formatMoney(retailCents, exchange.currency),
    caption: isRetailConverted ? t('catalog.price.converted') : undefined,
  };

  function renderChart(): ReactElement {
    if (histories) return <PriceChart set={set} history={histories.get(set.refId)} />;
    if (isError) return <ReadFailureBanner onRetry={refetch} />;
    return <Skeleton height={206} radius={14} />;
  }

  return (
    <Card>
      <SectionHeader
        variant="card"
        title={t('catalog.price.title')}
        trailing={
          sharedStatus && (
            <Badge
              label={sharedStatus}
              size="small"
              tone={marketStats.every(({ isLive }) => isLive) ? 'gain' : 'neutral'}
            />
          )
        }
      />
      <StatRow
        stats={[
          ...marketStats.map((stat) => ({
            ...stat,
            caption: sharedStatus ? undefined : stat.status,
          })),
          retailStat,
        ]}
      />
      {renderChart()}
    </Card>
  );
}
