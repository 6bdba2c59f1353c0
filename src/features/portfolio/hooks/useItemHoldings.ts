import { listEquivalentItems } from '@/db/repositories/collectibles';
import type { ItemRef } from '@/domain/catalog/catalog';
import type { ValuedHolding } from '@/domain/portfolio/portfolio';
import { useSqlQuery } from '@/runtime/useSqlQuery';

import { usePortfolio } from './usePortfolio';

/**
 * The user's records of one item, sold ones included. A collectible figure and its one-bag set have
 * the same records.
 */
export function useItemHoldings(item: ItemRef): ValuedHolding[] {
  const holdings = usePortfolio().data?.holdings ?? [];
  const { data: equivalentItems = [] } = useSqlQuery(
    ['catalog', 'equivalentItems', item.kind, item.refId],
    (sql) => listEquivalentItems(sql, [item]),
  );
  const items = [item, ...equivalentItems];
  return holdings.filter(({ ownedItem }) =>
    items.some(({ kind, refId }) => ownedItem.kind === kind && ownedItem.refId === refId),
  );
}
