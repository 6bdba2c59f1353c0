import type { ApiSchemas } from '@/api/types';
import type { CalendarDate } from '@/domain/calendar/dates';
import type { ItemKind, PriceSnapshot, PriceSource } from '@/domain/catalog/catalog';
import { type Cents, toOptionalCents } from '@/domain/money/money';

export type SnapshotRow = {
  kind: ItemKind;
  ref_id: string;
  source: PriceSource;
  date: CalendarDate;
  is_asking: number;
  new_usd_cents: Cents | null;
  used_usd_cents: Cents | null;
  is_new_set_aside: number;
  is_used_set_aside: number;
  sold_count: number | null;
};

export function toSnapshotRow(snapshot: ApiSchemas['PriceSnapshot']): SnapshotRow {
  return {
    kind: snapshot.kind,
    ref_id: snapshot.refId,
    source: snapshot.source,
    date: snapshot.date,
    is_asking: snapshot.isAsking ? 1 : 0,
    new_usd_cents: toOptionalCents(snapshot.newPrice),
    used_usd_cents: toOptionalCents(snapshot.usedPrice),
    is_new_set_aside: snapshot.isNewPriceSetAside ? 1 : 0,
    is_used_set_aside: snapshot.isUsedPriceSetAside ? 1 : 0,
    sold_count: snapshot.soldCount,
  };
}

export function toPriceSnapshot(row: SnapshotRow): PriceSnapshot {
  return {
    source: row.source,
    date: row.date,
    isAsking: row.is_asking === 1,
    newUsdCents: row.new_usd_cents,
    usedUsdCents: row.used_usd_cents,
    isSetAside: { new: row.is_new_set_aside === 1, used: row.is_used_set_aside === 1 },
    soldCount: row.sold_count,
  };
}
