import type { UseQueryResult } from '@tanstack/react-query';

import { listSetMinifigs, type SetMinifig } from '@/db/repositories/catalog';
import { useSqlQuery } from '@/runtime/useSqlQuery';

export function useSetMinifigs(setNumber: string): UseQueryResult<SetMinifig[]> {
  return useSqlQuery(['catalog', 'setMinifigs', setNumber], (sql) =>
    listSetMinifigs(sql, setNumber),
  );
}
