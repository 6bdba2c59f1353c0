import { useMemo } from 'react';

import { listGroupSets } from '@/db/repositories/setGroups';
import { addCopyCounts, type ChecklistEntry } from '@/domain/completion/checklist';
import type { GroupKind } from '@/domain/completion/setGroups';
import { useOwnedSetCountsQuery } from '@/features/portfolio/hooks/useOwnedCounts';
import { useSqlQuery } from '@/runtime/useSqlQuery';

import { type CatalogRead, useCatalogRead } from './useCatalogRead';

/** The sets of one theme or series, each with the number of copies that the user owns. */
export function useChecklist(kind: GroupKind, groupKey: string): CatalogRead<ChecklistEntry[]> {
  const setsQuery = useSqlQuery(['catalog', 'groupSets', kind, groupKey], (sql) =>
    listGroupSets(sql, kind, groupKey),
  );
  const countsQuery = useOwnedSetCountsQuery();
  const entries = useMemo(
    () => setsQuery.data && countsQuery.data && addCopyCounts(setsQuery.data, countsQuery.data),
    [setsQuery.data, countsQuery.data],
  );
  return useCatalogRead(entries, [setsQuery, countsQuery]);
}
