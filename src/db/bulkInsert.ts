import type { SqlConnection, SqlParameter } from './database';

/** Values by column name. A boolean is stored as 0 or 1, and an object as its JSON text. */
export type UpsertRow = Record<string, SqlParameter | boolean | object>;

/** A statement whose only parameter is a JSON array. */
export interface BulkStatement {
  statement: string;
  json: string;
}

/**
 * Builds one statement that inserts or updates all `rows`, with the columns of the first. Passing
 * them through `json_each` takes one native call, and runs off the JavaScript thread.
 */
export function buildUpsert(tableName: string, rows: UpsertRow[]): BulkStatement[] {
  const [firstRow] = rows;
  if (!firstRow) return [];
  const columnNames = Object.keys(firstRow);
  // Unless materialised, each row's JSON would be rendered and parsed again for every column.
  const statement = `
    WITH new_rows AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(?))
    INSERT INTO ${tableName} (${columnNames.join()})
    SELECT ${columnNames.map((_, index) => `cells ->> '$[${index}]'`).join()} FROM new_rows WHERE true
    ON CONFLICT DO UPDATE SET ${columnNames.map((name) => `${name} = excluded.${name}`).join()}`;
  const cellLists = rows.map((row) => columnNames.map((name) => row[name]));
  return [{ statement, json: JSON.stringify(cellLists) }];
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
  rows: UpsertRow[],
): Promise<void> {
  return runBulkStatements(sql, buildUpsert(tableName, rows));
}
