import type { CalendarDate } from '@/domain/calendar/dates';
import type { ItemKind } from '@/domain/catalog/catalog';
import type { Condition, ItemSource, OwnedItem, Sale } from '@/domain/collection/ownedItem';
import type { Cents, Currency, Money } from '@/domain/money/money';

export type OwnedItemRow = {
  id: string;
  purchase_id: string;
  kind: ItemKind;
  ref_id: string;
  quantity: number;
  purchase_cents: Cents | null;
  purchase_currency: Currency | null;
  purchase_date: CalendarDate | null;
  condition: Condition;
  source: ItemSource;
  notes: string;
  location: string;
  own_value_cents: Cents | null;
  own_value_currency: Currency | null;
  sale_cents: Cents | null;
  sale_fees_cents: Cents | null;
  sale_currency: Currency | null;
  sale_date: CalendarDate | null;
  created_at: string;
};

export function toMoney(cents: Cents | null, currency: Currency | null): Money | null {
  return cents === null || currency === null ? null : { cents, currency };
}

function toSale(row: OwnedItemRow): Sale | null {
  if (row.sale_cents === null || row.sale_currency === null || row.sale_date === null) return null;
  return {
    priceCents: row.sale_cents,
    feesCents: row.sale_fees_cents ?? 0,
    currency: row.sale_currency,
    date: row.sale_date,
  };
}

export function toOwnedItemRow(item: OwnedItem): OwnedItemRow {
  return {
    id: item.id,
    purchase_id: item.purchaseId,
    kind: item.kind,
    ref_id: item.refId,
    quantity: item.quantity,
    purchase_cents: item.purchasePrice?.cents ?? null,
    purchase_currency: item.purchasePrice?.currency ?? null,
    purchase_date: item.purchaseDate,
    condition: item.condition,
    source: item.source,
    notes: item.notes,
    location: item.location,
    own_value_cents: item.ownValue?.cents ?? null,
    own_value_currency: item.ownValue?.currency ?? null,
    sale_cents: item.sale?.priceCents ?? null,
    sale_fees_cents: item.sale?.feesCents ?? null,
    sale_currency: item.sale?.currency ?? null,
    sale_date: item.sale?.date ?? null,
    created_at: item.createdAt,
  };
}

export function toOwnedItem(row: OwnedItemRow): OwnedItem {
  return {
    id: row.id,
    purchaseId: row.purchase_id,
    kind: row.kind,
    refId: row.ref_id,
    quantity: row.quantity,
    purchasePrice: toMoney(row.purchase_cents, row.purchase_currency),
    purchaseDate: row.purchase_date,
    condition: row.condition,
    source: row.source,
    notes: row.notes,
    location: row.location,
    ownValue: toMoney(row.own_value_cents, row.own_value_currency),
    sale: toSale(row),
    createdAt: row.created_at,
  };
}
