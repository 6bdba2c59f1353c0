import type { CatalogItem, CatalogSet, ItemKind, Minifig } from '@/domain/catalog/catalog';

import type { SqlConnection } from '../database';
import {
  CATALOG_ITEM_COLUMNS,
  type CatalogItemRow,
  joinCatalogItem,
  toCatalogItem,
} from './catalogItemRow';

export type ItemOfKind<Kind extends ItemKind> = Extract<CatalogItem, { kind: Kind }>;

export interface SetMinifig {
  minifig: Minifig;
  quantity: number;
}

const MAX_SEARCH_RESULT_COUNT = 100;
/** Matches `751` and `sw0001a`. Promotional sets are numbered with words, such as `DRAGON`. */
const NUMBER_PHRASE = /^\d|^\S*\d{3}/;

/** The cached items among `refIds`, in that order. Ids match ignoring case. */
export async function listCatalogItems<Kind extends ItemKind>(
  sql: SqlConnection,
  kind: Kind,
  refIds: string[],
): Promise<ItemOfKind<Kind>[]> {
  const rows = await sql.getAllAsync<CatalogItemRow>(
    `SELECT ${CATALOG_ITEM_COLUMNS}
     FROM json_each(?1) AS ref_ids CROSS ${joinCatalogItem('?2', 'ref_ids.value')}
     ORDER BY ref_ids.key`,
    [JSON.stringify(refIds), kind],
  );
  return rows.map(toCatalogItem<ItemOfKind<Kind>>);
}

export async function findCatalogItem<Kind extends ItemKind>(
  sql: SqlConnection,
  kind: Kind,
  refId: string,
): Promise<ItemOfKind<Kind> | null> {
  const [item] = await listCatalogItems(sql, kind, [refId]);
  return item ?? null;
}

/**
 * Items that contain every one of `terms`. The order is: the exact number, numbers that start with
 * the phrase, sets before other products, whole words before word starts, and last the rank.
 */
export async function searchCatalog<Kind extends ItemKind>(
  sql: SqlConnection,
  kind: Kind,
  terms: string[],
): Promise<ItemOfKind<Kind>[]> {
  if (terms.length === 0) return [];
  const phrase = terms.join(' ');
  const termConditions = terms.map((_, index) => `instr(search_text, ?${index + 5})`);
  const numberScore = NUMBER_PHRASE.test(phrase)
    ? "iif(replace(ref_id, '-', ' ') = ?2, 1000, 100)"
    : '1';
  // One CASE scores most rows with a single pass over their text.
  const rows = await sql.getAllAsync<{ ref_id: string }>(
    `SELECT ref_id FROM catalog_items
     WHERE kind = ?1 AND ${termConditions.join(' AND ')}
     ORDER BY iif(search_rank >= 0, 10, 0) + CASE instr(search_text, ?3)
         WHEN 0 THEN 0
         WHEN 1 THEN ${numberScore} + (instr(search_text, ?4) > 0)
         ELSE 1 + (instr(search_text, ?4) > 0)
       END DESC, search_rank DESC
     LIMIT ${MAX_SEARCH_RESULT_COUNT}`,
    [kind, phrase, ` ${phrase}`, ` ${phrase} `, ...terms],
  );
  return listCatalogItems(
    sql,
    kind,
    rows.map((row) => row.ref_id),
  );
}

export async function countCatalogSets(sql: SqlConnection): Promise<number> {
  const [row] = await sql.getAllAsync<{ set_count: number }>(
    "SELECT count(*) AS set_count FROM catalog_items WHERE kind = 'set' AND search_rank >= 0",
    [],
  );
  return row?.set_count ?? 0;
}

export async function listSetMinifigs(
  sql: SqlConnection,
  setNumber: string,
): Promise<SetMinifig[]> {
  const rows = await sql.getAllAsync<CatalogItemRow & { quantity: number }>(
    `SELECT quantity, ${CATALOG_ITEM_COLUMNS}
     FROM set_minifigs CROSS ${joinCatalogItem("'minifig'", 'fig_id')} WHERE set_number = ?`,
    [setNumber],
  );
  return rows.map((row) => ({ minifig: toCatalogItem<Minifig>(row), quantity: row.quantity }));
}

export async function listSetsWithMinifig(
  sql: SqlConnection,
  figId: string,
): Promise<CatalogSet[]> {
  const rows = await sql.getAllAsync<CatalogItemRow>(
    `SELECT ${CATALOG_ITEM_COLUMNS}
     FROM set_minifigs CROSS ${joinCatalogItem("'set'", 'set_number')} WHERE fig_id = ?`,
    [figId],
  );
  return rows.map(toCatalogItem<CatalogSet>);
}
