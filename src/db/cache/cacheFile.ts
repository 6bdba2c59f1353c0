import { CACHE_SCHEMA, CACHE_SCHEMA_VERSION } from './schema';
import { readSchemaVersion, runTransaction, type SqlConnection } from '../database';

/** The database file of the catalog cache, which is attached as the schema `catalog`. */
export interface CacheFile {
  path: string;
  deleteFile(): Promise<void>;
}

/** `cache_size` is in KiB, and holds a whole catalog. */
const CACHE_PRAGMAS = `
PRAGMA catalog.page_size = 16384;
PRAGMA catalog.cache_size = -65536;
`;

async function isCacheAttached(sql: SqlConnection): Promise<boolean> {
  const schemas = await sql.getAllAsync<{ name: string }>('PRAGMA database_list', []);
  return schemas.some(({ name }) => name === 'catalog');
}

/** Creates an empty file if there is none. */
async function attachCache(sql: SqlConnection, { path }: CacheFile): Promise<void> {
  if (await isCacheAttached(sql)) return;
  await sql.runAsync('ATTACH ? AS catalog', [path]);
  await sql.execAsync(CACHE_PRAGMAS);
}

/** Replaces the cache with an empty one. */
export async function recreateCache(sql: SqlConnection, file: CacheFile): Promise<void> {
  if (await isCacheAttached(sql)) await sql.execAsync('DETACH catalog');
  await file.deleteFile();
  await attachCache(sql, file);
  await runTransaction(sql, () => sql.execAsync(CACHE_SCHEMA));
}

/** Attaches the cache. One that is missing, unreadable or of another version is recreated. */
export async function openCache(sql: SqlConnection, file: CacheFile): Promise<void> {
  try {
    await attachCache(sql, file);
    if ((await readSchemaVersion(sql, 'catalog')) === CACHE_SCHEMA_VERSION) return;
  } catch {
    // ATTACH rejects a file that is truncated or has a bad header.
  }
  await recreateCache(sql, file);
}

/** Reads every page of the cache. Severe corruption makes `integrity_check` itself reject. */
export function isCacheIntact(sql: SqlConnection): Promise<boolean> {
  return sql.getAllAsync<{ integrity_check: string }>('PRAGMA catalog.integrity_check(1)', []).then(
    ([row]) => row?.integrity_check === 'ok',
    () => false,
  );
}
