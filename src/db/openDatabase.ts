import { type CacheFile, isCacheIntact, openCache, recreateCache } from './cache/cacheFile';
import { createDatabase, type Database, runTransaction, type SqlConnection } from './database';
import { applyMigrations, assertSupportedVersion } from './migrations';
import { defineStoredValue } from './storedValue';

/** The WAL file counts towards the size limit of Android's backup. */
const CONNECTION_PRAGMAS = `
PRAGMA temp_store = MEMORY;
PRAGMA main.journal_mode = WAL;
PRAGMA main.journal_size_limit = 4194304;
PRAGMA wal_autocheckpoint = 256;
PRAGMA foreign_keys = ON;
`;

/** A migration sets this, because VACUUM cannot run inside its transaction. */
const storedIsVacuumPending = defineStoredValue('isVacuumPending', false);

async function runPendingVacuum(sql: SqlConnection): Promise<void> {
  if (!(await storedIsVacuumPending.read(sql))) return;
  // Under WAL, the file shrinks only at a checkpoint.
  await sql.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
  await storedIsVacuumPending.write(sql, false);
}

/**
 * Upgrades the user's file and attaches the cache. When an operation fails on a damaged cache, the
 * cache is emptied, `onCacheRecreated` is called, and the operation runs again.
 */
export async function openDatabase(
  sql: SqlConnection,
  cacheFile: CacheFile,
  onCacheRecreated: () => void,
): Promise<Database> {
  await assertSupportedVersion(sql);
  await sql.execAsync(CONNECTION_PRAGMAS);
  await runTransaction(sql, applyMigrations);
  // Unreclaimed space must not prevent the launch. The next launch tries again.
  await runPendingVacuum(sql).catch(console.warn);
  await openCache(sql, cacheFile);

  // SQLite's error does not name the damaged file, so the cache is checked after any failure.
  return createDatabase(sql, async () => {
    if (await isCacheIntact(sql)) return false;
    await recreateCache(sql, cacheFile);
    onCacheRecreated();
    return true;
  });
}
