import type { UseQueryResult } from '@tanstack/react-query';

import { listCatalogItems } from '@/db/repositories/catalog';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { useSqlQuery } from '@/runtime/useSqlQuery';

export function useCatalogSets(setNumbers: string[]): UseQueryResult<CatalogSet[]> {
  return useSqlQuery(['catalog', 'sets', setNumbers], (sql) =>
    listCatalogItems(sql, 'set', setNumbers),
  );
}
