import type { ApiSchemas } from '@/api/types';
import type { CalendarDate } from '@/domain/calendar/dates';
import { type CatalogPrice, type CurrentPrices, NO_PRICES } from '@/domain/catalog/catalog';
import { type Cents, toCents, toOptionalCents } from '@/domain/money/money';

type PriceTuple = [
  usdCents: Cents,
  basis: CatalogPrice['basis'],
  date: CalendarDate | null,
  previousUsdCents: Cents | null,
];

/** The stored JSON of an item's prices. They change daily, so its `ItemDocument` omits them. */
export type PriceDocument = [
  newPrice: PriceTuple | null,
  usedPrice: PriceTuple | null,
  changedOn: CalendarDate | null,
];

function encodePrice(
  amount: number | null,
  basis: CatalogPrice['basis'] | null,
  date: CalendarDate | null,
  previousAmount: number | null,
): PriceTuple | null {
  if (amount === null || basis === null) return null;
  return [toCents(amount), basis, date, toOptionalCents(previousAmount)];
}

export function encodePrices(row: ApiSchemas['Valuation' | 'MinifigPrice']): PriceDocument {
  return [
    encodePrice(row.newPrice, row.newPriceBasis, row.newPriceDate, row.previousNewPrice),
    encodePrice(row.usedPrice, row.usedPriceBasis, row.usedPriceDate, row.previousUsedPrice),
    row.changedOn,
  ];
}

function decodePrice(price: PriceTuple | null): CatalogPrice | null {
  if (!price) return null;
  return { usdCents: price[0], basis: price[1], date: price[2], previousUsdCents: price[3] };
}

export function decodeCurrentPrices(document: PriceDocument | null): CurrentPrices {
  if (!document) return NO_PRICES;
  return { new: decodePrice(document[0]), used: decodePrice(document[1]), changedOn: document[2] };
}
