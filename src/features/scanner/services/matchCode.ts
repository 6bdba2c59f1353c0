import { isRequestError } from '@/api/httpClient';
import { fetchBagMatch, fetchBarcodeMatch } from '@/api/productCodes';
import type { ApiSchemas } from '@/api/types';
import type { SqlConnection } from '@/db/database';
import { findCatalogItem, listCatalogItems, listSetMinifigs } from '@/db/repositories/catalog';
import { storeLookupResult } from '@/db/repositories/catalogUpdate';
import { findBagCode, hasBagCodes, listSetsByBarcode } from '@/db/repositories/productCodes';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { hasValidCheckDigit, type ProductCode } from '@/domain/scanning/productCode';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

import type { ScanResult } from '../scanResult';

/** Null unless `set` belongs to a blind-packed series. */
async function findSeriesResult(sql: SqlConnection, set: CatalogSet): Promise<ScanResult | null> {
  const { seriesNumber, seriesName, collectibleKind } = set;
  if (seriesNumber === null || seriesName === null) return null;
  const isPack = collectibleKind === 'randomPack' || collectibleKind === 'multipack';
  return {
    type: 'series',
    seriesNumber,
    name: seriesName,
    pack: isPack ? set : null,
    hasBagCodes: await hasBagCodes(sql, seriesNumber),
  };
}

async function toBarcodeResult(sql: SqlConnection, sets: CatalogSet[]): Promise<ScanResult | null> {
  const [set] = sets;
  if (!set) return null;
  const isOneSeries = sets.every(({ seriesNumber }) => seriesNumber === set.seriesNumber);
  const seriesResult = isOneSeries ? await findSeriesResult(sql, set) : null;
  if (seriesResult) return seriesResult;
  return sets.length > 1 ? { type: 'choice', cause: 'sharedBarcode', sets } : { type: 'set', set };
}

async function findBagResult(sql: SqlConnection, digits: string): Promise<ScanResult | null> {
  const bagCode = await findBagCode(sql, digits);
  if (!bagCode) return null;
  const { figId, setNumber } = bagCode;
  const minifig = figId === null ? null : await findCatalogItem(sql, 'minifig', figId);
  const set = setNumber === null ? null : await findCatalogItem(sql, 'set', setNumber);
  // `figId` names only the first figure of a bag, and the price of a pair is that of its set.
  const hasSeveralFigures = set !== null && (await listSetMinifigs(sql, set.refId)).length > 1;
  const item = hasSeveralFigures ? set : (minifig ?? set);
  // A figure's own name can describe its parts, as in "Puss in Boots, Short Legs".
  const { name } = set ?? minifig ?? bagCode;
  return { type: 'bag', bagCode, name, item, seriesNumber: set?.seriesNumber ?? null };
}

async function findCachedResult(
  sql: SqlConnection,
  { kind, digits }: ProductCode,
): Promise<ScanResult | null> {
  if (kind === 'bag') return findBagResult(sql, digits);
  return toBarcodeResult(sql, await listSetsByBarcode(sql, digits));
}

function cacheRows(runtime: Runtime, rows: Partial<ApiSchemas['CatalogPage']>): Promise<void> {
  return commitChanges(runtime, ['catalog', 'collection', 'wishlists'], (sql) =>
    storeLookupResult(sql, rows),
  );
}

async function fetchBarcodeResult(runtime: Runtime, digits: string): Promise<ScanResult | null> {
  const match = await fetchBarcodeMatch(runtime.services.http, digits);
  if (!match) return null;
  await cacheRows(runtime, { sets: [match], valuations: match.valuation ? [match.valuation] : [] });
  const setNumbers = [match.setNumber, ...match.otherSetNumbers];
  return runtime.database.read(async (sql) =>
    toBarcodeResult(sql, await listCatalogItems(sql, 'set', setNumbers)),
  );
}

async function fetchBagResult(runtime: Runtime, digits: string): Promise<ScanResult | null> {
  const match = await fetchBagMatch(runtime.services.http, digits);
  if (!match) return null;
  await cacheRows(runtime, {
    bagCodes: [match],
    minifigs: match.minifig ? [match.minifig] : [],
    minifigPrices: match.minifigPrice ? [match.minifigPrice] : [],
  });
  return runtime.database.read((sql) => findBagResult(sql, digits));
}

/** Resolves to null if the cached catalog lacks `code`. Never rejects. */
export async function matchCachedCode(
  runtime: Runtime,
  code: ProductCode,
): Promise<ScanResult | null> {
  try {
    return await runtime.database.read((sql) => findCachedResult(sql, code));
  } catch {
    return { type: 'failure', cause: 'storage' };
  }
}

/** Asks the server for a well-formed code, and caches its answer. Never rejects. */
export async function matchCodeOnline(
  runtime: Runtime,
  { kind, digits }: ProductCode,
): Promise<ScanResult> {
  if (kind === 'barcode' && !hasValidCheckDigit(digits)) {
    return { type: 'notFound', cause: 'invalidBarcode', digits };
  }
  const fetchResult = kind === 'bag' ? fetchBagResult : fetchBarcodeResult;
  const cause = kind === 'bag' ? 'unknownBag' : 'unknownBarcode';
  try {
    return (await fetchResult(runtime, digits)) ?? { type: 'notFound', cause, digits };
  } catch (error) {
    return isRequestError(error)
      ? { type: 'notFound', cause: 'serverUnreachable', digits }
      : { type: 'failure', cause: 'storage' };
  }
}
