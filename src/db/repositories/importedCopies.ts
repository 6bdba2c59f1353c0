import type { ImportedCopies } from '@/domain/collection/importSite';

import type { SqlConnection } from '../database';

export function listImportedCopies(sql: SqlConnection): Promise<ImportedCopies[]> {
  return sql.getAllAsync('SELECT site, kind, ref_id AS refId, quantity FROM imported_copies', []);
}

/** Adds each `quantity`, which is negative for an undo, to the count of its site and item. */
export async function addImportedCopies(
  sql: SqlConnection,
  copies: ImportedCopies[],
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO imported_copies (site, kind, ref_id, quantity)
     SELECT value ->> 'site', value ->> 'kind', value ->> 'refId', value ->> 'quantity'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET quantity = quantity + excluded.quantity`,
    [JSON.stringify(copies)],
  );
  await sql.runAsync('DELETE FROM imported_copies WHERE quantity <= 0', []);
}
