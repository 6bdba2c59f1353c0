import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { StatRow } from '@/components/ui/StatRow';
import { type CatalogItem, PRICE_TYPES } from '@/domain/catalog';
import { getUnitPrice } from '@/domain/prices';
import { useToday } from '@/features/calendar/useToday';
import { formatPriceStatus } from '@/features/catalog/marketLabels';
import { useExchange } from '@/features/sync/hooks/useExchange';
import { formatMoney } from '@/i18n/format';

export function BagPrices({ item }: { item: CatalogItem }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();
  const stats = PRICE_TYPES.map((priceType) => {
    const price = getUnitPrice(item, priceType, exchange);
    return {
      label: t(`terms.priceType.${priceType}`),
      value: price && formatMoney(price.cents, exchange.currency),
      caption: formatPriceStatus(price, today),
    };
  });

  return (
    <Card variant="outlined">
      <StatRow stats={stats} size="large" />
    </Card>
  );
}
