import type { SqlConnection, SqlParameter } from './database';

/**
 * Parses the JSON column `document` of each row of `query`. The rows travel as one text, which
 * reaches JavaScript and parses much faster than thousands of cells.
 */
export async function listDocuments<Document>(
  sql: SqlConnection,
  query: string,
  parameters: SqlParameter[] = [],
): Promise<Document[]> {
  const [row] = await sql.getAllAsync<{ documents: string }>(
    `SELECT concat('[', group_concat(document), ']') AS documents FROM (${query})`,
    parameters,
  );
  return JSON.parse(row?.documents ?? '[]') as Document[];
}
