import type { Minifig } from '@/domain/catalog/catalog';
import type { MinifigCopies, OwnedMinifig } from '@/domain/collection/ownedMinifigs';

import type { SqlConnection } from '../database';
import { ITEM_NAME_SQL } from '../itemDocument';
import {
  CATALOG_ITEM_COLUMNS,
  type CatalogItemRow,
  joinCatalogItem,
  toCatalogItem,
} from './catalogItemRow';

/** One `MinifigCopies` row, with its `figId`, per unsold record and figure. */
const COPIES_QUERY = `
  SELECT fig_id AS figId, owned_items.quantity * set_minifigs.quantity AS quantity, condition,
    set_number AS setNumber, 'set' AS source
  FROM owned_items CROSS JOIN set_minifigs ON set_number = ref_id
  WHERE kind = 'set' AND sale_cents IS NULL
  UNION ALL
  SELECT ref_id, quantity, condition, NULL, source
  FROM owned_items WHERE kind = 'minifig' AND sale_cents IS NULL`;

interface OwnedMinifigRow {
  figId: string;
  searchText: string;
  copiesDocument: string;
}

/** The figures inside unsold sets, by the current catalog, and the unsold standalone figures. */
export async function listOwnedMinifigs(sql: SqlConnection): Promise<OwnedMinifig[]> {
  // A withdrawn figure has an empty search_text, and one that the catalog lacks has none.
  const rows = await sql.getAllAsync<OwnedMinifigRow & (CatalogItemRow | { item_document: null })>(
    `SELECT figId, copiesDocument, ${CATALOG_ITEM_COLUMNS},
       lower(concat_ws(' ',
         coalesce(nullif(search_text, ''), ${ITEM_NAME_SQL}, figId), setNumbers
       )) AS searchText
     FROM (
       SELECT figId, group_concat(setNumber, ' ') AS setNumbers,
         json_group_array(json_object(
           'quantity', quantity, 'condition', condition, 'setNumber', setNumber, 'source', source
         )) AS copiesDocument
       FROM (${COPIES_QUERY}) GROUP BY figId
     ) LEFT ${joinCatalogItem("'minifig'", 'figId')}`,
    [],
  );
  return rows.map((row) => ({
    figId: row.figId,
    minifig: row.item_document === null ? null : toCatalogItem<Minifig>(row),
    searchText: row.searchText,
    copies: JSON.parse(row.copiesDocument) as MinifigCopies[],
  }));
}

export function listMinifigCopies(sql: SqlConnection, figId: string): Promise<MinifigCopies[]> {
  return sql.getAllAsync(
    `SELECT quantity, condition, setNumber, source FROM (${COPIES_QUERY}) WHERE figId = ?`,
    [figId],
  );
}

export async function countOwnedMinifigs(sql: SqlConnection): Promise<number> {
  const [row] = await sql.getAllAsync<{ copyCount: number | null }>(
    `SELECT sum(quantity) AS copyCount FROM (${COPIES_QUERY})`,
    [],
  );
  return row?.copyCount ?? 0;
}
