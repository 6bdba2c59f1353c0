import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { ItemOfKind } from '@/db/repositories/catalog';
import type { ItemKind } from '@/domain/catalog/catalog';
import { useSqlQuery } from '@/runtime/useSqlQuery';

import { useSearchTerms } from './useSearchTerms';
import { searchItems, type SearchResult } from '../services/searchItems';

export function useCatalogSearch<Kind extends ItemKind>(
  kind: Kind,
  query: string,
): UseQueryResult<SearchResult<ItemOfKind<Kind>>> {
  const terms = useSearchTerms(query);
  return useSqlQuery(['catalog', 'search', kind, terms], (sql) => searchItems(sql, kind, terms), {
    enabled: terms.length > 0,
    placeholderData: keepPreviousData,
  });
}
