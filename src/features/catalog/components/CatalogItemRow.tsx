import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '@/components/ui/ItemRow';
import type { ItemSummary } from '@/domain/catalog';
import { getUnitPrice } from '@/domain/prices';
import { getItemPath } from '@/features/navigation/routes';
import { useExchange } from '@/features/sync/hooks/useExchange';
import { formatMoney, formatQuantity, joinFacts } from '@/i18n/format';

import { getItemCaption } from '../itemLabels';
import { CatalogPicture } from './CatalogPicture';

type Props = Partial<ComponentProps<typeof ItemRow>> & { item: ItemSummary; quantity?: number };

/** An item with its new price, opening its detail screen. Any `ItemRow` prop overrides that. */
export function CatalogItemRow({ item, quantity = 1, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation();
  const exchange = useExchange();
  const price = getUnitPrice(item, 'new', exchange);
  const priceProps = price
    ? {
        value: formatMoney(price.cents, exchange.currency),
        change: price.isEstimated ? t('terms.estimated') : undefined,
      }
    : { change: t('terms.noPrice') };

  return (
    <ItemRow
      thumbnail={<CatalogPicture item={item} />}
      title={item.name}
      subtitle={joinFacts([getItemCaption(item), formatQuantity(quantity)])}
      onPress={() => router.push(getItemPath(item))}
      {...priceProps}
      {...rowProps}
    />
  );
}
