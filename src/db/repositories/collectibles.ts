import type { ItemRef } from '@/domain/catalog/catalog';

import type { SqlConnection } from '../database';

/** Pairs each one-bag set that holds exactly one figure with it. The two are the same thing. */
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

/** A collectible figure's one-bag set, or that set's figure. Empty for any other item. */
export function listEquivalentItems(
  sql: SqlConnection,
  { kind, refId }: ItemRef,
): Promise<ItemRef[]> {
  return sql.getAllAsync<ItemRef>(
    `WITH pairs AS (${COLLECTIBLE_PAIRS_QUERY})
     SELECT 'minifig' AS kind, fig_id AS refId FROM pairs WHERE ?1 = 'set' AND set_number = ?2
     UNION ALL
     SELECT 'set', set_number FROM pairs WHERE ?1 = 'minifig' AND fig_id = ?2`,
    [kind, refId],
  );
}
