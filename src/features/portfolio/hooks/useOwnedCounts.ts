import type { UseQueryResult } from '@tanstack/react-query';

import { countOwnedMinifigCopies, readOwnedSetCounts } from '@/db/repositories/ownedCounts';
import type { ItemRef } from '@/domain/catalog/catalog';
import { useSqlQuery } from '@/runtime/useSqlQuery';

/** Unsold copies by set number. */
export function useOwnedSetCountsQuery(): UseQueryResult<Map<string, number>> {
  return useSqlQuery(['collection', 'setCounts'], readOwnedSetCounts);
}

/** Undefined while loading. */
export function useOwnedSetCounts(): Map<string, number> | undefined {
  return useOwnedSetCountsQuery().data;
}

/** Unsold copies of one item; undefined while loading. */
export function useOwnedCount({ kind, refId }: ItemRef): number | undefined {
  const setCounts = useOwnedSetCounts();
  const { data: minifigCount } = useSqlQuery(
    ['collection', 'minifigCopies', refId],
    (sql) => countOwnedMinifigCopies(sql, refId),
    { enabled: kind === 'minifig' },
  );
  if (kind === 'minifig') return minifigCount;
  return setCounts && (setCounts.get(refId) ?? 0);
}
