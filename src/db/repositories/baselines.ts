import type { CalendarDate } from '@/domain/calendar/dates';
import type { PriceType } from '@/domain/catalog/catalog';
import type { Baseline, BaselinePrice } from '@/domain/portfolio/baseline';

import { upsertRows } from '../bulkInsert';
import type { SqlConnection } from '../database';

type PriceRow = { item_key: string } & Record<`${PriceType}_usd_cents`, number | null> &
  Record<`${PriceType}_basis`, BaselinePrice['basis'] | null> &
  Record<`${PriceType}_source`, BaselinePrice['source']>;

function toBaselinePrice(row: PriceRow, priceType: PriceType): BaselinePrice | null {
  const usdCents = row[`${priceType}_usd_cents`];
  const basis = row[`${priceType}_basis`];
  if (usdCents === null || basis === null) return null;
  return { usdCents, basis, source: row[`${priceType}_source`] };
}

/** The newest baseline of a day before `date`. */
export async function findBaselineBefore(
  sql: SqlConnection,
  date: CalendarDate,
): Promise<Baseline | null> {
  const [header] = await sql.getAllAsync<Omit<Baseline, 'pricesByItemKey'>>(
    `SELECT date, catalog_date AS catalogDate, rate_date AS rateDate
     FROM baselines WHERE date < ? ORDER BY date DESC LIMIT 1`,
    [date],
  );
  if (!header) return null;
  const rows = await sql.getAllAsync<PriceRow>('SELECT * FROM baseline_prices WHERE date = ?', [
    header.date,
  ]);
  const pricesByItemKey = new Map(
    rows.map((row) => [
      row.item_key,
      { new: toBaselinePrice(row, 'new'), used: toBaselinePrice(row, 'used') },
    ]),
  );
  return { ...header, pricesByItemKey };
}

/** Replaces every stored baseline except the newest of an earlier day. */
export async function saveBaseline(sql: SqlConnection, baseline: Baseline): Promise<void> {
  const { date, catalogDate, rateDate, pricesByItemKey } = baseline;
  await sql.runAsync(
    'DELETE FROM baselines WHERE date IS NOT (SELECT max(date) FROM baselines WHERE date < ?)',
    [date],
  );
  await upsertRows(sql, 'baselines', [{ date, catalog_date: catalogDate, rate_date: rateDate }]);
  const rows = [...pricesByItemKey].map(([itemKey, prices]) => ({
    date,
    item_key: itemKey,
    new_usd_cents: prices.new?.usdCents ?? null,
    new_basis: prices.new?.basis ?? null,
    new_source: prices.new?.source ?? null,
    used_usd_cents: prices.used?.usdCents ?? null,
    used_basis: prices.used?.basis ?? null,
    used_source: prices.used?.source ?? null,
  }));
  await upsertRows(sql, 'baseline_prices', rows);
}
