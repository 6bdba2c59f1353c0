import type { UseQueryResult } from '@tanstack/react-query';

import { listPriceSnapshots } from '@/db/repositories/prices';
import { getItemKey, type ItemRef, type PriceSnapshot } from '@/domain/catalog/catalog';
import { useSqlQuery } from '@/runtime/useSqlQuery';

export function usePriceSnapshots(item: ItemRef): UseQueryResult<PriceSnapshot[]> {
  return useSqlQuery(['catalog', 'priceSnapshots', getItemKey(item)], (sql) =>
    listPriceSnapshots(sql, item),
  );
}
