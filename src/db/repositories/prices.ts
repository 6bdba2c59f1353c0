import type { ItemRef, PriceHistory, PriceSnapshot } from '@/domain/catalog';
import type { CalendarDate } from '@/domain/dates';
import type { FxTable } from '@/domain/exchange';
import type { Currency } from '@/domain/money';

import type { SqlConnection } from '../database';

export async function listPriceSnapshots(
  sql: SqlConnection,
  { kind, refId }: ItemRef,
): Promise<PriceSnapshot[]> {
  const rows = await sql.getAllAsync<Omit<PriceSnapshot, 'isAsking'> & { isAsking: number }>(
    `SELECT source, date, is_asking AS isAsking, new_usd_cents AS newUsdCents,
       used_usd_cents AS usedUsdCents, sold_count AS soldCount
     FROM price_snapshots WHERE kind = ? AND ref_id = ?`,
    [kind, refId],
  );
  return rows.map((row) => ({ ...row, isAsking: row.isAsking === 1 }));
}

interface PriceHistoryRow {
  set_number: string;
  document: string;
}

function toHistoriesBySetNumber(rows: PriceHistoryRow[]): Map<string, PriceHistory> {
  return new Map(rows.map((row) => [row.set_number, JSON.parse(row.document) as PriceHistory]));
}

/** The histories of `setNumbers`, by set number. A set that was never traded has none. */
export async function readPriceHistories(
  sql: SqlConnection,
  setNumbers: string[],
): Promise<Map<string, PriceHistory>> {
  const rows = await sql.getAllAsync<PriceHistoryRow>(
    'SELECT * FROM price_histories WHERE set_number IN (SELECT value FROM json_each(?))',
    [JSON.stringify(setNumbers)],
  );
  return toHistoriesBySetNumber(rows);
}

export async function readOwnedSetHistories(
  sql: SqlConnection,
): Promise<Map<string, PriceHistory>> {
  const rows = await sql.getAllAsync<PriceHistoryRow>(
    `SELECT * FROM price_histories
     WHERE set_number IN (SELECT ref_id FROM owned_items WHERE kind = 'set')`,
    [],
  );
  return toHistoriesBySetNumber(rows);
}

export async function readFxTable(sql: SqlConnection): Promise<FxTable> {
  const rows = await sql.getAllAsync<{ currency: Currency; dates: string; rates: string }>(
    `SELECT currency, json_group_array(date) AS dates, json_group_array(micros_per_usd) AS rates
     FROM (SELECT * FROM fx_rates ORDER BY currency, date) GROUP BY currency`,
    [],
  );
  const fxTable: FxTable = {};
  for (const { currency, dates, rates } of rows) {
    fxTable[currency] = {
      dates: JSON.parse(dates) as CalendarDate[],
      microsPerUsd: JSON.parse(rates) as number[],
    };
  }
  return fxTable;
}
