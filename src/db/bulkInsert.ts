import type { SqlConnection, SqlParameter } from './database';

/** Values by column name. A boolean is stored as 0 or 1. */
export type UpsertRow = Record<string, SqlParameter | boolean>;

/**
 * Inserts all `rows`, with the columns of the first. A row that conflicts on any unique key
 * overwrites the stored one. Passing the rows through `json_each` takes one native call, and runs
 * off the JavaScript thread.
 */
export async function upsertRows(
  sql: SqlConnection,
  tableName: string,
  rows: UpsertRow[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columnNames = Object.keys(firstRow);
  const cellLists = rows.map((row) => columnNames.map((name) => row[name]));
  // Unless materialised, each row's JSON would be rendered and parsed again for every column.
  await sql.runAsync(
    `WITH new_rows AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(?))
     INSERT INTO ${tableName} (${columnNames.join()})
     SELECT ${columnNames.map((_, index) => `cells ->> '$[${index}]'`).join()} FROM new_rows WHERE true
     ON CONFLICT DO UPDATE SET ${columnNames.map((name) => `${name} = excluded.${name}`).join()}`,
    [JSON.stringify(cellLists)],
  );
}
