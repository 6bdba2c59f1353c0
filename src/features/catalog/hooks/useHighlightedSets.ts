import type { UseQueryResult } from '@tanstack/react-query';

import { listHighlightedSets } from '@/db/repositories/highlights';
import type { HighlightedSet, HighlightListName } from '@/domain/catalog/highlights';
import { useSqlQuery } from '@/runtime/useSqlQuery';

export function useHighlightedSets(listName: HighlightListName): UseQueryResult<HighlightedSet[]> {
  return useSqlQuery(['catalog', 'highlights', listName], (sql) =>
    listHighlightedSets(sql, listName),
  );
}
