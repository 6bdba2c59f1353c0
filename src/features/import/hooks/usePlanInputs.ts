import type { UseQueryResult } from '@tanstack/react-query';

import { useSqlQuery } from '@/runtime/useSqlQuery';

import type { CollectionState } from '../plan/importPlan';
import type { MatchedFile } from '../plan/matching';
import type { PickedImport } from '../services/pickImportFile';
import { matchImportFile, readCollectionState } from '../services/readPlanInputs';

export interface PlanInputs {
  file: MatchedFile;
  collection: CollectionState;
}

/** Outside the `collection` scope, so that the import's own commit does not redraw its preview. */
export function usePlanInputs(
  { id, file }: PickedImport,
  isEnabled: boolean,
): UseQueryResult<PlanInputs> {
  return useSqlQuery(
    ['catalog', 'importPlanInputs', id],
    async (sql) => ({
      file: await matchImportFile(sql, file),
      collection: await readCollectionState(sql, file.site),
    }),
    { enabled: isEnabled, gcTime: 0 },
  );
}
