import type { ComponentProps, ReactElement } from 'react';

import { ItemRow } from '@/components/ui/ItemRow';
import type { ItemSummary } from '@/domain/catalog/catalog';
import { getUnitPrice } from '@/domain/catalog/prices';
import { formatMoney, formatQuantity, joinFacts } from '@/i18n/format';
import { getItemPath } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

import { getItemCaption } from '../itemLabels';
import { formatPriceMarker } from '../marketLabels';
import { CatalogPicture } from './CatalogPicture';

type Props = Partial<ComponentProps<typeof ItemRow>> & { item: ItemSummary; quantity?: number };

/** An item with its new price, opening its detail screen. Any `ItemRow` prop overrides that. */
export function CatalogItemRow({ item, quantity = 1, ...rowProps }: Props): ReactElement {
  const today = useToday();
  const router = useGuardedRouter();
  const exchange = useExchange();
  const price = getUnitPrice(item, 'new', exchange);

  return (
    <ItemRow
      thumbnail={<CatalogPicture item={item} />}
      title={item.name}
      subtitle={joinFacts([getItemCaption(item), formatQuantity(quantity)])}
      onPress={() => router.push(getItemPath(item))}
      value={price ? formatMoney(price.cents, exchange.currency) : undefined}
      change={formatPriceMarker(price, today)}
      {...rowProps}
    />
  );
}
