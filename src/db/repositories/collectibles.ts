import type { ItemKind, ItemRef } from '@/domain/catalog/catalog';

import type { SqlConnection } from '../database';

/** Pairs each one-bag set that holds exactly one figure with it. The two are equivalent items. */
export const COLLECTIBLE_PAIRS_QUERY = `
  SELECT set_number, fig_id
  FROM catalog_items INDEXED BY catalog_items_by_series
  CROSS JOIN set_minifigs ON set_number = ref_id
  WHERE series_number IS NOT NULL AND is_collectible_figure
  GROUP BY set_number HAVING count(*) = 1`;

/** The one-bag sets of a new series, whose figures the catalog does not list yet. */
export const FIGURELESS_BAGS_QUERY = `
  SELECT ref_id FROM catalog_items INDEXED BY catalog_items_by_series
  WHERE series_number IS NOT NULL AND is_collectible_figure
    AND NOT EXISTS (SELECT 1 FROM set_minifigs WHERE set_number = catalog_items.ref_id)`;

interface EquivalentItem extends ItemRef {
  /** The `refId` of the element of `items` that this item is equivalent to. */
  originalRefId: string;
}

/** The one-bag set of each collectible figure among `items`, and the figure of each such set. */
export function listEquivalentItems(
  sql: SqlConnection,
  items: ItemRef[],
): Promise<EquivalentItem[]> {
  const listRefIds = (kind: ItemKind): string[] =>
    items.filter((item) => item.kind === kind).map(({ refId }) => refId);
  return sql.getAllAsync<EquivalentItem>(
    `WITH pairs AS (${COLLECTIBLE_PAIRS_QUERY})
     SELECT 'minifig' AS kind, fig_id AS refId, set_number AS originalRefId
     FROM pairs WHERE set_number IN (SELECT value FROM json_each(?))
     UNION ALL
     SELECT 'set', set_number, fig_id FROM pairs WHERE fig_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(listRefIds('set')), JSON.stringify(listRefIds('minifig'))],
  );
}
