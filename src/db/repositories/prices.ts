import type { CalendarDate } from '@/domain/calendar/dates';
import type { ItemRef, PriceHistory, PriceSnapshot, Valuation } from '@/domain/catalog/catalog';
import type { FxTable } from '@/domain/money/exchange';
import { CURRENCIES } from '@/domain/money/money';

import type { SqlConnection } from '../database';
import { type HistoryRow, toPriceHistory } from '../rows/historyRow';
import { type SnapshotRow, toPriceSnapshot } from '../rows/snapshotRow';
import { toValuation, type ValuationRow } from '../rows/valuationRow';

const OWNED_SET_NUMBERS = "SELECT ref_id FROM owned_items WHERE kind = 'set'";

export async function listPriceSnapshots(
  sql: SqlConnection,
  { kind, refId }: ItemRef,
): Promise<PriceSnapshot[]> {
  const rows = await sql.getAllAsync<SnapshotRow>(
    'SELECT * FROM price_snapshots WHERE kind = ? AND ref_id = ?',
    [kind, refId],
  );
  return rows.map(toPriceSnapshot);
}

/** The histories of `setNumbers`, by set number. A set that was never traded has none. */
export async function readPriceHistories(
  sql: SqlConnection,
  setNumbers: string[],
): Promise<Map<string, PriceHistory>> {
  const rows = await sql.getAllAsync<HistoryRow>(
    'SELECT * FROM price_histories WHERE set_number IN (SELECT value FROM json_each(?))',
    [JSON.stringify(setNumbers)],
  );
  return new Map(rows.map((row) => [row.set_number, toPriceHistory(row)]));
}

export async function readOwnedSetHistories(
  sql: SqlConnection,
): Promise<Map<string, PriceHistory>> {
  const rows = await sql.getAllAsync<HistoryRow>(
    `SELECT * FROM price_histories WHERE set_number IN (${OWNED_SET_NUMBERS})`,
    [],
  );
  return new Map(rows.map((row) => [row.set_number, toPriceHistory(row)]));
}

export async function readOwnedSetValuations(sql: SqlConnection): Promise<Map<string, Valuation>> {
  const rows = await sql.getAllAsync<ValuationRow & { ref_id: string }>(
    `SELECT * FROM valuations WHERE ref_id IN (${OWNED_SET_NUMBERS})`,
    [],
  );
  return new Map(rows.map((row) => [row.ref_id, toValuation(row)]));
}

export async function readFxTable(sql: SqlConnection): Promise<FxTable> {
  const fxTable: FxTable = {};
  for (const currency of CURRENCIES) {
    const rows = await sql.getAllAsync<{ date: CalendarDate; micros_per_usd: number }>(
      'SELECT date, micros_per_usd FROM fx_rates WHERE currency = ? ORDER BY date',
      [currency],
    );
    if (rows.length === 0) continue;
    fxTable[currency] = {
      dates: rows.map((row) => row.date),
      microsPerUsd: rows.map((row) => row.micros_per_usd),
    };
  }
  return fxTable;
}

/** Ignores minifigure prices, which are refreshed on a separate schedule. */
export async function findNewestSetPriceDate(sql: SqlConnection): Promise<CalendarDate | null> {
  const [row] = await sql.getAllAsync<{ date: CalendarDate | null }>(
    `SELECT max(date) AS date FROM (
       SELECT new_date AS date FROM current_prices WHERE kind = 'set'
       UNION ALL SELECT used_date FROM current_prices WHERE kind = 'set'
     )`,
    [],
  );
  return row?.date ?? null;
}
