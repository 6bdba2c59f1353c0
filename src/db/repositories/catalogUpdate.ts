import { upsertRows } from '../bulkInsert';
import type { SqlConnection } from '../database';
import { CATALOG_TABLE_NAMES, type CatalogContent, toRowBatches } from './catalogRows';

/**
 * A stage is a temporary, unindexed copy of each catalog table. It collects rows that no query sees
 * until `applyStage`. A lookup has its own, because it can run during a sync.
 */
type StageName = 'sync' | 'lookup';

function execForEachTable(
  sql: SqlConnection,
  buildStatement: (tableName: string) => string,
): Promise<void> {
  return sql.execAsync(CATALOG_TABLE_NAMES.map(buildStatement).join(';'));
}

export function dropStage(sql: SqlConnection, stage: StageName): Promise<void> {
  return execForEachTable(sql, (name) => `DROP TABLE IF EXISTS temp.${stage}_${name}`);
}

/** Discards any rows that `stage` holds. */
export async function createStage(sql: SqlConnection, stage: StageName): Promise<void> {
  await dropStage(sql, stage);
  await execForEachTable(
    sql,
    (name) => `CREATE TEMP TABLE ${stage}_${name} AS SELECT * FROM ${name} LIMIT 0`,
  );
}

export async function stageContent(
  sql: SqlConnection,
  stage: StageName,
  content: CatalogContent,
): Promise<void> {
  for (const { tableName, rows } of toRowBatches(content)) {
    await upsertRows(sql, `${stage}_${tableName}`, rows);
  }
}

/** Stores the staged rows. A staged set's barcodes and figures replace all its stored ones. */
export async function applyStage(sql: SqlConnection, stage: StageName): Promise<void> {
  const stagedSetNumbers = `SELECT ref_id FROM ${stage}_catalog_items WHERE kind = 'set'`;
  await sql.execAsync(`
    DELETE FROM set_barcodes WHERE set_number IN (${stagedSetNumbers});
    DELETE FROM set_minifigs WHERE set_number IN (${stagedSetNumbers})`);
  await execForEachTable(sql, (name) => `REPLACE INTO ${name} SELECT * FROM ${stage}_${name}`);
}

/** Whether `stage` holds a set, a minifigure or a bag code, rather than only prices. */
export async function hasStagedItems(sql: SqlConnection, stage: StageName): Promise<boolean> {
  const rows = await sql.getAllAsync(
    `SELECT 1 FROM ${stage}_catalog_items UNION ALL SELECT 1 FROM ${stage}_bag_codes LIMIT 1`,
    [],
  );
  return rows.length > 0;
}

/** Leaves the search index to the next sync, which delivers the same rows. */
export async function storeLookupResult(
  sql: SqlConnection,
  content: CatalogContent,
): Promise<void> {
  await createStage(sql, 'lookup');
  await stageContent(sql, 'lookup', content);
  await applyStage(sql, 'lookup');
}

export async function deleteCatalog(sql: SqlConnection): Promise<void> {
  await execForEachTable(sql, (name) => `DELETE FROM ${name}`);
  await sql.execAsync('DELETE FROM highlights');
}
