import type { ImportedCopies, ImportList } from '@/domain/collection/importSite';

import { upsertRows } from '../bulkInsert';
import type { SqlConnection } from '../database';

type ImportedCopiesRow = Omit<ImportedCopies, 'isWished'> & { isWished: number };

export async function listImportedCopies(sql: SqlConnection): Promise<ImportedCopies[]> {
  const rows = await sql.getAllAsync<ImportedCopiesRow>(
    `SELECT site, list_number AS listNumber, list_name AS listName, kind, ref_id AS refId, quantity,
       is_wished AS isWished, assumed_condition AS assumedCondition, checksum
     FROM imported_copies ORDER BY site, list_number, kind, ref_id`,
    [],
  );
  return rows.map((row) => ({ ...row, isWished: row.isWished === 1 }));
}

export function saveImportedCopies(sql: SqlConnection, entries: ImportedCopies[]): Promise<void> {
  const rows = entries.map((entry) => ({
    site: entry.site,
    list_number: entry.listNumber,
    list_name: entry.listName,
    kind: entry.kind,
    ref_id: entry.refId,
    quantity: entry.quantity,
    is_wished: entry.isWished,
    assumed_condition: entry.assumedCondition,
    checksum: entry.checksum,
  }));
  return upsertRows(sql, 'imported_copies', rows);
}

export async function deleteImportedCopies(sql: SqlConnection, list: ImportList): Promise<void> {
  await sql.runAsync('DELETE FROM imported_copies WHERE site = ? AND list_number = ?', [
    list.site,
    list.listNumber,
  ]);
}
