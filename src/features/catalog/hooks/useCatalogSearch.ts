import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { type ItemOfKind, searchCatalog } from '@/db/repositories/catalog';
import type { ItemKind } from '@/domain/catalog';
import { useSqlQuery } from '@/runtime/useSqlQuery';

import { useSearchTerms } from './useSearchTerms';

export function useCatalogSearch<Kind extends ItemKind>(
  kind: Kind,
  query: string,
): UseQueryResult<ItemOfKind<Kind>[]> {
  const terms = useSearchTerms(query);
  return useSqlQuery(['catalog', 'search', kind, terms], (sql) => searchCatalog(sql, kind, terms), {
    enabled: terms.length > 0,
    placeholderData: keepPreviousData,
  });
}
