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
