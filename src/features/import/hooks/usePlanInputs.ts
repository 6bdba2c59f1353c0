import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useSqlQuery } from '@/runtime/useSqlQuery';
import { useHasCatalog } from '@/runtime/useSyncState';

import type { CollectionState } from '../plan/importPlan';
import type { MatchedFile } from '../plan/matching';
import { readImportFile } from '../readers/readImportFile';
import type { PickedImport } from '../services/pickImportFile';
import { matchImportFile, readCollectionState } from '../services/readPlanInputs';

export interface PlanInputs {
  file: MatchedFile;
  collection: CollectionState;
}

/** Disabled until the catalog is cached. The import's own commit does not refetch it. */
export function usePlanInputs({
  id,
  revision,
  fileName,
  mappings,
}: PickedImport): UseQueryResult<PlanInputs> {
  const hasCatalog = useHasCatalog();
  return useSqlQuery(
    ['snapshot', 'importPlanInputs', id, revision],
    async (sql) => {
      const file = await matchImportFile(sql, readImportFile(mappings), fileName);
      return { file, collection: await readCollectionState(sql) };
    },
    { enabled: hasCatalog, gcTime: 0, placeholderData: keepPreviousData },
  );
}
