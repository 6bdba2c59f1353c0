import { useMemo } from 'react';

import { listSetGroups, readOwnedGroupCounts } from '@/db/repositories/setGroups';
import { type GroupCompletion, type GroupKind, rankGroups } from '@/domain/completion/setGroups';
import { useSqlQuery } from '@/runtime/useSqlQuery';

import { type CatalogRead, useCatalogRead } from './useCatalogRead';

/** Every theme or every series with its completion, the user's own first. */
export function useSetGroups(kind: GroupKind): CatalogRead<GroupCompletion[]> {
  // Two queries, so that a change to the collection does not scan the catalog again.
  const groupsQuery = useSqlQuery(['catalog', 'groups', kind], (sql) => listSetGroups(sql, kind));
  const countsQuery = useSqlQuery(['collection', 'groupCounts', kind], (sql) =>
    readOwnedGroupCounts(sql, kind),
  );
  const groups = useMemo(
    () => groupsQuery.data && countsQuery.data && rankGroups(groupsQuery.data, countsQuery.data),
    [groupsQuery.data, countsQuery.data],
  );
  return useCatalogRead(groups, [groupsQuery, countsQuery]);
}
