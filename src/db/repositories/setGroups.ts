import type { SetSummary } from '@/domain/catalog/catalog';
import type { ChecklistSet } from '@/domain/completion/checklist';
import type { GroupKind, SetGroup } from '@/domain/completion/setGroups';

import type { SqlConnection } from '../database';
import {
  ITEM_SUMMARY_COLUMNS,
  type ItemSummaryRow,
  joinItemSummary,
  toItemSummary,
} from './catalogItemRow';
import { COLLECTIBLE_PAIRS_QUERY } from './collectibles';
import { OWNED_SETS_QUERY } from './ownedCounts';

/**
 * SQL expressions on `catalog_items`. A group's page shows the sets that are `listed`, and its
 * completion requires those that are also `counted`.
 */
const GROUP_EXPRESSIONS = {
  theme: {
    key: 'theme',
    name: 'theme',
    listed: `category IN ('set', 'collectible') AND NOT is_withdrawn
      AND coalesce(collectible_kind, 'single') = 'single'`,
    counted: "status IS NOT 'upcoming'",
    order: 'on_sale_count DESC, theme',
  },
  // Bags are sold before their series' launch date, so upcoming bags count too.
  series: {
    key: 'series_number',
    name: 'series_name',
    listed: "series_number IS NOT NULL AND collectible_kind = 'single' AND NOT is_withdrawn",
    counted: 'TRUE',
    order: 'year DESC, series_number DESC',
  },
} satisfies Record<GroupKind, unknown>;

interface GroupRow {
  group_key: string;
  group_name: string;
  total_count: number;
  on_sale_count: number;
  ref_id: string;
  name: string;
  theme: string;
  year: number;
  image_url: string | null;
  is_collectible_figure: number;
}

function toSetGroup(kind: GroupKind, row: GroupRow): SetGroup {
  return {
    kind,
    key: row.group_key,
    name: row.group_name,
    totalCount: row.total_count,
    onSaleCount: row.on_sale_count,
    cover: {
      kind: 'set',
      refId: row.ref_id,
      name: row.name,
      theme: row.theme,
      year: row.year,
      imageUrl: row.image_url,
      isCollectibleFigure: row.is_collectible_figure === 1,
    },
  };
}

export async function listSetGroups(sql: SqlConnection, kind: GroupKind): Promise<SetGroup[]> {
  const { key, name, listed, counted, order } = GROUP_EXPRESSIONS[kind];
  // SQLite takes the columns that are not aggregated from the row of `max(pieces)`.
  const rows = await sql.getAllAsync<GroupRow>(
    `SELECT ${key} AS group_key, ${name} AS group_name, count(*) AS total_count,
       count(*) FILTER (WHERE status IN ('available', 'retiring')) AS on_sale_count,
       max(pieces), ref_id, name, theme, year, image_url, is_collectible_figure
     FROM catalog_items WHERE ${listed} AND ${counted}
     GROUP BY group_key ORDER BY ${order}`,
    [],
  );
  return rows.map((row) => toSetGroup(kind, row));
}

/** The number of distinct counted sets that the user owns, by `SetGroup.key`. */
export async function readOwnedGroupCounts(
  sql: SqlConnection,
  kind: GroupKind,
): Promise<Map<string, number>> {
  const { key, listed, counted } = GROUP_EXPRESSIONS[kind];
  const rows = await sql.getAllAsync<{ group_key: string; owned_count: number }>(
    `SELECT ${key} AS group_key, count(*) AS owned_count
     FROM (${OWNED_SETS_QUERY}) CROSS JOIN catalog_items ON kind = 'set' AND ref_id = set_number
     WHERE ${listed} AND ${counted} GROUP BY group_key`,
    [],
  );
  return new Map(rows.map((row) => [row.group_key, row.owned_count]));
}

/** Newest first. Within a year, sets are largest first, and a series follows in its numbering. */
export async function listGroupSets(
  sql: SqlConnection,
  kind: GroupKind,
  groupKey: string,
): Promise<ChecklistSet[]> {
  const { key, listed, counted } = GROUP_EXPRESSIONS[kind];
  const rows = await sql.getAllAsync<
    ItemSummaryRow & { fig_id: string | null; is_counted: number }
  >(
    `SELECT fig_id, is_counted, ${ITEM_SUMMARY_COLUMNS}
     FROM (
       SELECT ref_id AS set_number, ${counted} AS is_counted
       FROM catalog_items WHERE ${key} = ? AND ${listed}
     ) AS members
     LEFT JOIN (${COLLECTIBLE_PAIRS_QUERY}) USING (set_number)
     CROSS ${joinItemSummary("'set'", 'members.set_number')}
     ORDER BY year DESC, series_number,
       iif(series_number IS NULL, -pieces, length(members.set_number)), members.set_number`,
    [groupKey],
  );
  return rows.map((row) => ({
    set: toItemSummary(row) as SetSummary,
    figId: row.fig_id,
    isCounted: row.is_counted === 1,
  }));
}

/** Null if the catalog lacks the series. A series has a name before its contents are known. */
export async function findSeriesName(
  sql: SqlConnection,
  seriesNumber: string,
): Promise<string | null> {
  const [row] = await sql.getAllAsync<{ series_name: string }>(
    'SELECT series_name FROM catalog_items WHERE series_number = ? LIMIT 1',
    [seriesNumber],
  );
  return row?.series_name ?? null;
}
