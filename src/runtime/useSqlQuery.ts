import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { SqlOperation } from '@/db/database';

import type { QueryScope } from './commitChanges';
import { useRuntime } from './context';

/** `useQuery` on the device database. `queryKey` must hold every value that `operation` reads. */
export function useSqlQuery<Result>(
  queryKey: [QueryScope, ...unknown[]],
  operation: SqlOperation<Result>,
  options?: Pick<UseQueryOptions<Result>, 'enabled' | 'gcTime' | 'placeholderData'>,
): UseQueryResult<Result> {
  const { database } = useRuntime();
  return useQuery({ queryKey, queryFn: () => database.read(operation), ...options });
}
