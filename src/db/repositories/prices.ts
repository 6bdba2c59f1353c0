import type { CalendarDate } from '@/domain/calendar/dates';
import type { ItemRef, PriceHistory, PriceSnapshot, Valuation } from '@/domain/catalog/catalog';
import type { FxTable } from '@/domain/money/exchange';
import type { Currency } from '@/domain/money/money';

import type { SqlConnection, SqlParameter } from '../database';
import { listDocuments } from '../listDocuments';
import { decodeValuation, type ValuationDocument } from '../valuationDocument';

const OWNED_SET_NUMBERS = "SELECT ref_id FROM owned_items WHERE kind = 'set'";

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

/** `query` selects `set_number` and the JSON column `document`. */
function listSetDocuments<Document>(
  sql: SqlConnection,
  query: string,
  parameters: SqlParameter[] = [],
): Promise<[setNumber: string, document: Document][]> {
  return listDocuments(
    sql,
    `SELECT concat('[', json_quote(set_number), ',', document, ']') AS document FROM (${query})`,
    parameters,
  );
}

/** The histories of `setNumbers`, by set number. A set that was never traded has none. */
export async function readPriceHistories(
  sql: SqlConnection,
  setNumbers: string[],
): Promise<Map<string, PriceHistory>> {
  const entries = await listSetDocuments<PriceHistory>(
    sql,
    'SELECT * FROM price_histories WHERE set_number IN (SELECT value FROM json_each(?))',
    [JSON.stringify(setNumbers)],
  );
  return new Map(entries);
}

export async function readOwnedSetHistories(
  sql: SqlConnection,
): Promise<Map<string, PriceHistory>> {
  const entries = await listSetDocuments<PriceHistory>(
    sql,
    `SELECT * FROM price_histories WHERE set_number IN (${OWNED_SET_NUMBERS})`,
  );
  return new Map(entries);
}

export async function readOwnedSetValuations(sql: SqlConnection): Promise<Map<string, Valuation>> {
  const entries = await listSetDocuments<ValuationDocument>(
    sql,
    `SELECT ref_id AS set_number, valuation_document AS document FROM current_prices
     WHERE kind = 'set' AND ref_id IN (${OWNED_SET_NUMBERS})`,
  );
  return new Map(entries.map(([setNumber, document]) => [setNumber, decodeValuation(document)]));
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
