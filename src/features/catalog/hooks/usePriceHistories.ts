import type { UseQueryResult } from '@tanstack/react-query';

import { readPriceHistories } from '@/db/repositories/prices';
import type { PriceHistory } from '@/domain/catalog/catalog';
import { useSqlQuery } from '@/runtime/useSqlQuery';

export function usePriceHistories(setNumbers: string[]): UseQueryResult<Map<string, PriceHistory>> {
  return useSqlQuery(['catalog', 'histories', setNumbers], (sql) =>
    readPriceHistories(sql, setNumbers),
  );
}
