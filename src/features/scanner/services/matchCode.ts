import { isRequestError } from '@/api/httpClient';
import { fetchBagMatch, fetchBarcodeMatch } from '@/api/productCodes';
import type { ApiSchemas } from '@/api/types';
import type { SqlConnection } from '@/db/database';
import { findCatalogItem, listCatalogItems } from '@/db/repositories/catalog';
import { storeLookupResult } from '@/db/repositories/catalogUpdate';
import { findBagCode, hasBagCodes, listSetsByBarcode } from '@/db/repositories/productCodes';
import type { CatalogSet } from '@/domain/catalog/catalog';
import { getPrintedNumber } from '@/domain/scanning/boxMatch';
import { hasValidCheckDigit, type ProductCode } from '@/domain/scanning/productCode';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

import type { ScanResult } from '../scanResult';

async function toBarcodeResult(sql: SqlConnection, sets: CatalogSet[]): Promise<ScanResult | null> {
  const [set] = sets;
  if (!set) return null;
  if (sets.length > 1) return { type: 'choice', cause: 'sharedBarcode', sets };
  const isBlindBag =
    set.category === 'collectible' && (await hasBagCodes(sql, getPrintedNumber(set.refId)));
  return { type: 'set', set, isBlindBag };
}

async function findBagResult(sql: SqlConnection, digits: string): Promise<ScanResult | null> {
  const bagCode = await findBagCode(sql, digits);
  if (!bagCode) return null;
  const { figId, setNumber } = bagCode;
  const minifig = figId === null ? null : await findCatalogItem(sql, 'minifig', figId);
  const set = setNumber === null ? null : await findCatalogItem(sql, 'set', setNumber);
  return { type: 'bag', bagCode, item: minifig ?? set };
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
