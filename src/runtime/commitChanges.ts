import type { SqlOperation } from '@/db/database';

import type { Runtime } from './runtime';

/**
 * The first element of every query key. A new catalog version invalidates all scopes. No commit
 * invalidates `snapshot`, so a form does not redraw while it closes after its own save.
 */
export type QueryScope = CommitScope | 'snapshot';

type CommitScope = 'catalog' | 'collection' | 'wishlists' | 'achievements' | 'device';

/** Runs `operation` in one transaction, then reloads the queries of `scopes`. */
export async function commitChanges<Result>(
  { database, queryClient }: Runtime,
  scopes: CommitScope[],
  operation: SqlOperation<Result>,
): Promise<Result> {
  const result = await database.write(operation);
  for (const scope of scopes) void queryClient.invalidateQueries({ queryKey: [scope] });
  return result;
}
