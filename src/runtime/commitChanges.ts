import type { SqlOperation } from '@/db/database';

import type { Runtime } from './runtime';

/** The first element of every query key. A new catalog version invalidates all scopes. */
export type QueryScope = 'catalog' | 'collection' | 'wishlists' | 'achievements' | 'device';

/** Runs `operation` in one transaction, then reloads the queries of `scopes`. */
export async function commitChanges<Result>(
  { database, queryClient }: Runtime,
  scopes: QueryScope[],
  operation: SqlOperation<Result>,
): Promise<Result> {
  const result = await database.write(operation);
  for (const scope of scopes) void queryClient.invalidateQueries({ queryKey: [scope] });
  return result;
}
