export type SqlParameter = string | number | null;

/** The part of expo-sqlite's connection that the app uses. */
export interface SqlConnection {
  execAsync(script: string): Promise<void>;
  runAsync(statement: string, parameters: SqlParameter[]): Promise<unknown>;
  getAllAsync<Row>(statement: string, parameters: SqlParameter[]): Promise<Row[]>;
}

export type SqlOperation<Result> = (sql: SqlConnection) => Promise<Result>;

/** An operation must not call `read` or `write`: that would deadlock the queue. */
export interface Database {
  read<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction, which rolls back if it rejects. */
  write<Result>(operation: SqlOperation<Result>): Promise<Result>;
}

export async function readSchemaVersion(
  sql: SqlConnection,
  schemaName: 'main' | 'catalog',
): Promise<number> {
  const [row] = await sql.getAllAsync<{ user_version: number }>(
    `PRAGMA ${schemaName}.user_version`,
    [],
  );
  return row?.user_version ?? 0;
}

export async function runTransaction<Result>(
  sql: SqlConnection,
  operation: SqlOperation<Result>,
): Promise<Result> {
  // Unlike BEGIN IMMEDIATE, this locks only the files that `operation` touches.
  await sql.execAsync('BEGIN');
  try {
    const result = await operation(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK would mask `error`.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/**
 * Queues all operations on one connection. Otherwise an open transaction would absorb concurrent
 * statements, and a save made during a sync could roll back with it.
 *
 * `repairStorage` runs after an operation rejects. If it resolves to true, the operation is retried.
 */
export function createDatabase(
  sql: SqlConnection,
  repairStorage: () => Promise<boolean>,
): Database {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task).catch(async (error: unknown) => {
      if (await repairStorage()) return task();
      throw error;
    });
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: (operation) => enqueueTask(() => operation(sql)),
    write: (operation) => enqueueTask(() => runTransaction(sql, operation)),
  };
}
