import { readSchemaVersion, type SqlConnection } from '../database';
import { initialMigration } from './001_initial';
import { separateCacheMigration } from './002_separate_cache';
import { recordDetailsMigration } from './003_record_details';
import { portfolioBaselinesMigration } from './004_portfolio_baselines';
import { importListsMigration } from './005_import_lists';
import { wishAlertsMigration } from './006_wish_alerts';

/** Append only: the script at index N upgrades a database from `user_version` N to N + 1. */
const MIGRATIONS = [
  initialMigration,
  separateCacheMigration,
  recordDetailsMigration,
  portfolioBaselinesMigration,
  importListsMigration,
  wishAlertsMigration,
];

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database user_version ${version} exceeds the supported ${MIGRATIONS.length}.`);
  }
}

/** Must run in a transaction, so that an interrupted upgrade changes nothing. */
export async function applyMigrations(sql: SqlConnection): Promise<void> {
  const version = await readSchemaVersion(sql, 'main');
  if (version >= MIGRATIONS.length) return;
  for (const script of MIGRATIONS.slice(version)) await sql.execAsync(script);
  await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

/** Rejects a database that a later release wrote, which this one must not change. */
export async function assertSupportedVersion(sql: SqlConnection): Promise<void> {
  const version = await readSchemaVersion(sql, 'main');
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);
}
