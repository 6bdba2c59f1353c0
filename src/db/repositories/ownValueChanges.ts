import type { Currency } from '@/domain/money/money';
import type { OwnValueChange } from '@/domain/portfolio/ownValueChanges';

import type { SqlConnection } from '../database';

type ChangeRow = Omit<OwnValueChange, 'previousValue'> & {
  cents: number | null;
  currency: Currency | null;
};

/** Oldest first. */
export async function listOwnValueChanges(sql: SqlConnection): Promise<OwnValueChange[]> {
  const rows = await sql.getAllAsync<ChangeRow>(
    `SELECT purchase_id AS purchaseId, condition, date, previous_cents AS cents,
       previous_currency AS currency
     FROM own_value_changes ORDER BY date`,
    [],
  );
  return rows.map(({ cents, currency, ...change }) => ({
    ...change,
    previousValue: cents === null || currency === null ? null : { cents, currency },
  }));
}

/** Keeps only a day's first change, whose previous value is that of the day before. */
export async function saveOwnValueChanges(
  sql: SqlConnection,
  changes: OwnValueChange[],
): Promise<void> {
  for (const { purchaseId, condition, date, previousValue } of changes) {
    await sql.runAsync(
      `INSERT INTO own_value_changes (purchase_id, condition, date, previous_cents, previous_currency)
       VALUES (?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
      [purchaseId, condition, date, previousValue?.cents ?? null, previousValue?.currency ?? null],
    );
  }
}
