import type { SqlConnection, SqlValue } from './database';

/** A boolean is stored as 0 or 1, and an object as its JSON text. */
type ColumnValue = SqlValue | boolean | object;

/** A statement whose only parameter is a JSON array. */
export interface BulkStatement {
  statement: string;
  json: string;
}

/**
 * Builds one statement that inserts or updates all `rows`, whose keys are column names. Passing
 * them through `json_each` takes one native call, and runs off the JavaScript thread.
 */
export function buildUpsert(
  tableName: string,
  rows: Record<string, ColumnValue>[],
): BulkStatement[] {
  const [firstRow] = rows;
  if (!firstRow) return [];
  const columnNames = Object.keys(firstRow);
  const statement = `
    INSERT INTO ${tableName} (${columnNames.join()})
    SELECT ${columnNames.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?) WHERE true
    ON CONFLICT DO UPDATE SET ${columnNames.map((name) => `${name} = excluded.${name}`).join()}`;
  return [{ statement, json: JSON.stringify(rows.map(Object.values)) }];
}

export async function runBulkStatements(
  sql: SqlConnection,
  statements: BulkStatement[],
): Promise<void> {
  for (const { statement, json } of statements) await sql.runAsync(statement, [json]);
}

/** A row that conflicts on any unique key overwrites the stored one. */
export function upsertRows(
  sql: SqlConnection,
  tableName: string,
  rows: Record<string, ColumnValue>[],
): Promise<void> {
  return runBulkStatements(sql, buildUpsert(tableName, rows));
}
