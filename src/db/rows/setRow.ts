import type { ApiSchemas } from '@/api/types';
import type { CalendarDate } from '@/domain/calendar/dates';
import {
  COLLECTIBLE_KINDS,
  type CollectibleKind,
  type CurrentPrices,
  SET_CATEGORIES,
  SET_STATUSES,
  type SetCategory,
  type SetStatus,
  type SetSummary,
} from '@/domain/catalog/catalog';
import { type Cents, type Currency, toOptionalCents } from '@/domain/money/money';

import { toKnownValue } from './toKnownValue';

export type SetRow = Record<`retail_${Lowercase<Currency>}_cents`, Cents | null> & {
  kind: 'set';
  ref_id: string;
  name: string;
  image_url: string | null;
  is_withdrawn: number;
  theme: string;
  subtheme: string | null;
  category: SetCategory | null;
  year: number;
  pieces: number;
  status: SetStatus | null;
  launch_date: CalendarDate | null;
  exit_date: CalendarDate | null;
  series_number: string | null;
  series_name: string | null;
  collectible_kind: CollectibleKind | null;
  is_collectible_figure: number;
  bricklink_number: string | null;
};

export function toSetRow(set: ApiSchemas['CatalogSet']): SetRow {
  return {
    kind: 'set',
    ref_id: set.setNumber,
    name: set.name,
    image_url: set.imageUrl,
    is_withdrawn: set.isWithdrawn ? 1 : 0,
    theme: set.theme,
    subtheme: set.subtheme,
    category: toKnownValue(SET_CATEGORIES, set.category),
    year: set.year,
    pieces: set.pieces,
    status: toKnownValue(SET_STATUSES, set.status),
    launch_date: set.launchDate,
    exit_date: set.exitDate,
    retail_gbp_cents: toOptionalCents(set.retailPrices.GBP ?? null),
    retail_usd_cents: toOptionalCents(set.retailPrices.USD ?? null),
    retail_eur_cents: toOptionalCents(set.retailPrices.EUR ?? null),
    retail_cad_cents: toOptionalCents(set.retailPrices.CAD ?? null),
    retail_aud_cents: toOptionalCents(set.retailPrices.AUD ?? null),
    retail_ils_cents: toOptionalCents(set.retailPrices.ILS ?? null),
    series_number: set.seriesNumber,
    series_name: set.seriesName,
    collectible_kind: toKnownValue(COLLECTIBLE_KINDS, set.collectibleKind),
    is_collectible_figure: set.isCollectibleFigure ? 1 : 0,
    bricklink_number: set.bricklinkNumber,
  };
}

export function toSetSummary(row: SetRow, prices: CurrentPrices): SetSummary {
  return {
    kind: row.kind,
    refId: row.ref_id,
    name: row.name,
    imageUrl: row.image_url,
    isWithdrawn: row.is_withdrawn === 1,
    theme: row.theme,
    subtheme: row.subtheme,
    category: row.category,
    year: row.year,
    pieces: row.pieces,
    status: row.status,
    launchDate: row.launch_date,
    exitDate: row.exit_date,
    retailPrices: {
      GBP: row.retail_gbp_cents ?? undefined,
      USD: row.retail_usd_cents ?? undefined,
      EUR: row.retail_eur_cents ?? undefined,
      CAD: row.retail_cad_cents ?? undefined,
      AUD: row.retail_aud_cents ?? undefined,
      ILS: row.retail_ils_cents ?? undefined,
    } satisfies Record<Currency, Cents | undefined>,
    seriesNumber: row.series_number,
    seriesName: row.series_name,
    collectibleKind: row.collectible_kind,
    isCollectibleFigure: row.is_collectible_figure === 1,
    bricklinkNumber: row.bricklink_number,
    prices,
  };
}
