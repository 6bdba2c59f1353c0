import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/ui/StatRow';
import { type CatalogItem, PRICE_TYPES } from '@/domain/catalog/catalog';
import { getUnitPrice } from '@/domain/catalog/prices';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

import { formatPriceStatus } from '../marketLabels';

type Props = { item: CatalogItem; size?: 'large' };

/** An item's new and used price, each with its status. */
export function MarketPriceStats({ item, size }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();
  const priceStats = PRICE_TYPES.map((priceType) => {
    const price = getUnitPrice(item, priceType, exchange);
    return {
      label: t(`terms.priceType.${priceType}`),
      value: price && formatMoney(price.cents, exchange.currency),
      caption: formatPriceStatus(price, today),
    };
  });
  return <StatRow size={size} stats={priceStats} />;
}
