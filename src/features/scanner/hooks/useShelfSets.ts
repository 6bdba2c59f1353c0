import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { listCatalogItems } from '@/db/repositories/catalog';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { useSqlQuery } from '@/runtime/useSqlQuery';

import { useScannerStore } from '../scannerStore';

/** The scanned sets, newest first. The list stays on screen while a new set loads. */
export function useShelfSets(): UseQueryResult<CatalogSet[]> {
  const setNumbers = useScannerStore((state) => state.shelfSetNumbers);
  return useSqlQuery(
    ['catalog', 'shelf', setNumbers],
    (sql) => listCatalogItems(sql, 'set', setNumbers),
    { placeholderData: keepPreviousData },
  );
}
