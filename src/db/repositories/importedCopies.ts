import type { CatalogItem } from '@/domain/catalog/catalog';
import type { ImportedCopies, ImportList, PickedMatch } from '@/domain/collection/importSite';

import { upsertRows } from '../bulkInsert';
import type { SqlConnection } from '../database';
import { defineStoredValue } from '../storedValue';
import { listCatalogItems } from './catalog';
import { COLLECTIBLE_PAIRS_QUERY } from './collectibles';

type ImportedCopiesRow = Omit<ImportedCopies, 'isWished'> & { isWished: number };

export const storedPickedMatches = defineStoredValue<PickedMatch[]>('pickedMatches', []);

export async function listImportedCopies(sql: SqlConnection): Promise<ImportedCopies[]> {
  const rows = await sql.getAllAsync<ImportedCopiesRow>(
    `SELECT site, list_number AS listNumber, list_name AS listName, kind, ref_id AS refId, quantity,
       is_wished AS isWished, assumed_condition AS assumedCondition, checksum
     FROM imported_copies ORDER BY site, list_number, kind, ref_id`,
    [],
  );
  return rows.map((row) => ({ ...row, isWished: row.isWished === 1 }));
}

/**
 * A collectible figure and its one-bag set are the same thing. Where the records and ledgers have
 * only one of the two, maps the other's `refId` to it.
 */
export async function mapRecordedEquivalents(
  sql: SqlConnection,
): Promise<Map<string, CatalogItem>> {
  const rows = await sql.getAllAsync<{ recordedId: string; otherId: string }>(
    `WITH pairs AS (${COLLECTIBLE_PAIRS_QUERY}),
       equivalents (recordedId, otherId) AS (
         SELECT set_number, fig_id FROM pairs UNION ALL SELECT fig_id, set_number FROM pairs
       ),
       recorded AS (SELECT ref_id FROM owned_items UNION SELECT ref_id FROM imported_copies)
     SELECT * FROM equivalents WHERE recordedId IN recorded AND otherId NOT IN recorded`,
    [],
  );
  const recordedIds = rows.map((row) => row.recordedId);
  const items: CatalogItem[] = [
    ...(await listCatalogItems(sql, 'set', recordedIds)),
    ...(await listCatalogItems(sql, 'minifig', recordedIds)),
  ];
  const otherIdsById = new Map(rows.map((row) => [row.recordedId, row.otherId]));
  return new Map(items.map((item) => [otherIdsById.get(item.refId) ?? item.refId, item]));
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
