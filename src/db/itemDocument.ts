import type { ApiSchemas } from '@/api/types';
import type { CalendarDate } from '@/domain/calendar/dates';
import type { CatalogSet, ItemSummary, SetCategory, SetStatus } from '@/domain/catalog/catalog';
import { CURRENCIES, toCents } from '@/domain/money/money';

import { decodeCurrentPrices, type PriceDocument } from './priceDocument';

type SetDocument = [
  kind: 'set',
  refId: string,
  name: string,
  imageUrl: string | null,
  isWithdrawn: boolean,
  theme: string,
  subtheme: string | null,
  category: SetCategory,
  year: number,
  pieces: number,
  status: SetStatus,
  launchDate: CalendarDate | null,
  exitDate: CalendarDate | null,
  retailPrices: CatalogSet['retailPrices'],
];

type MinifigDocument = [
  kind: 'minifig',
  refId: string,
  name: string,
  imageUrl: string | null,
  isWithdrawn: boolean,
  bricklinkId: string | null,
  series: string | null,
  exclusive: boolean,
];

/**
 * An item's stored JSON. As tuples the catalog is less than half the size that it has as objects,
 * and is written and read that much faster. Changing a layout needs a migration.
 */
export type ItemDocument = SetDocument | MinifigDocument;

/** SQL expressions for single fields of an `ItemDocument`. */
export const ITEM_NAME_SQL = 'catalog_items.document ->> 2';
export const BRICKLINK_ID_SQL = 'catalog_items.document ->> 5';

export function encodeSet(row: ApiSchemas['CatalogSet']): SetDocument {
  const retailPrices: CatalogSet['retailPrices'] = {};
  for (const currency of CURRENCIES) {
    const amount = row.retailPrices[currency];
    if (amount !== undefined) retailPrices[currency] = toCents(amount);
  }
  return [
    'set',
    row.setNumber,
    row.name,
    row.imageUrl,
    row.isWithdrawn,
    row.theme,
    row.subtheme,
    row.category,
    row.year,
    row.pieces,
    row.status,
    row.launchDate,
    row.exitDate,
    retailPrices,
  ];
}

export function encodeMinifig(row: ApiSchemas['Minifig']): MinifigDocument {
  const { figId, name, imageUrl, isWithdrawn, bricklinkId, series, exclusive } = row;
  return ['minifig', figId, name, imageUrl, isWithdrawn, bricklinkId, series, exclusive];
}

export function decodeItemSummary(item: ItemDocument, prices: PriceDocument | null): ItemSummary {
  if (item[0] === 'minifig') {
    return {
      kind: item[0],
      refId: item[1],
      name: item[2],
      imageUrl: item[3],
      isWithdrawn: item[4],
      bricklinkId: item[5],
      series: item[6],
      exclusive: item[7],
      prices: decodeCurrentPrices(prices),
    };
  }
  return {
    kind: item[0],
    refId: item[1],
    name: item[2],
    imageUrl: item[3],
    isWithdrawn: item[4],
    theme: item[5],
    subtheme: item[6],
    category: item[7],
    year: item[8],
    pieces: item[9],
    status: item[10],
    launchDate: item[11],
    exitDate: item[12],
    retailPrices: item[13],
    prices: decodeCurrentPrices(prices),
  };
}
