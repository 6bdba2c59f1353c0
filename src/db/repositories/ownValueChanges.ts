import type { CalendarDate } from '@/domain/calendar/dates';
import type { Condition } from '@/domain/collection/ownedItem';
import type { Cents, Currency } from '@/domain/money/money';
import type { OwnValueChange } from '@/domain/portfolio/ownValueChanges';

import { upsertRows } from '../bulkInsert';
import type { SqlConnection } from '../database';
import { toMoney } from '../rows/ownedItemRow';

type ChangeRow = {
  purchase_id: string;
  condition: Condition;
  quantity: number;
  date: CalendarDate;
  previous_cents: Cents | null;
  previous_currency: Currency | null;
  value_cents: Cents | null;
  value_currency: Currency | null;
};

/** In the order in which they were saved. */
export async function listOwnValueChanges(sql: SqlConnection): Promise<OwnValueChange[]> {
  const rows = await sql.getAllAsync<ChangeRow>('SELECT * FROM own_value_changes ORDER BY id', []);
  return rows.map((row) => ({
    purchaseId: row.purchase_id,
    condition: row.condition,
    quantity: row.quantity,
    date: row.date,
    previousValue: toMoney(row.previous_cents, row.previous_currency),
    value: toMoney(row.value_cents, row.value_currency),
  }));
}

export function saveOwnValueChanges(sql: SqlConnection, changes: OwnValueChange[]): Promise<void> {
  const rows = changes.map((change): ChangeRow => ({
    purchase_id: change.purchaseId,
    condition: change.condition,
    quantity: change.quantity,
    date: change.date,
    previous_cents: change.previousValue?.cents ?? null,
    previous_currency: change.previousValue?.currency ?? null,
    value_cents: change.value?.cents ?? null,
    value_currency: change.value?.currency ?? null,
  }));
  return upsertRows(sql, 'own_value_changes', rows);
}
