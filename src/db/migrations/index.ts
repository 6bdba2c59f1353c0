import type { Database } from '../database';
import { initialMigration } from './001_initial';
import { recordDetailsMigration } from './003_record_details';

/** Append only: the script at index N upgrades a database from `user_version` N to N + 1. */
const MIGRATIONS = [initialMigration, recordDetailsMigration];

/**
 * The cache, in KiB, holds a whole catalog. `page_size` must precede the switch to WAL. Without a
 * size limit, the WAL file would stay as large as the first sync made it.
 */
const CONNECTION_PRAGMAS = `
PRAGMA page_size = 16384;
PRAGMA cache_size = -65536;
PRAGMA temp_store = MEMORY;
PRAGMA journal_mode = WAL;
PRAGMA journal_size_limit = 4194304;
PRAGMA foreign_keys = ON;
`;

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database user_version ${version} exceeds the supported ${MIGRATIONS.length}.`);
  }
}

/** Upgrades the schema in one transaction. A database from a later release is left untouched. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.read((sql) =>
    sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []),
  );
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);

  // These pragmas have no effect inside a transaction.
  await database.read((sql) => sql.execAsync(CONNECTION_PRAGMAS));
  if (version === MIGRATIONS.length) return;

  await database.write(async (sql) => {
    for (const script of MIGRATIONS.slice(version)) await sql.execAsync(script);
    await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
