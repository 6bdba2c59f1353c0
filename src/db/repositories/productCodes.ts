import type { BagCode, CatalogSet } from '@/domain/catalog/catalog';

import type { SqlConnection } from '../database';
import {
  CATALOG_ITEM_COLUMNS,
  type CatalogItemRow,
  joinCatalogItem,
  toCatalogItem,
} from './catalogItemRow';

/** The sets with the 13-digit `barcode`, excluding withdrawn sets. */
export async function listSetsByBarcode(
  sql: SqlConnection,
  barcode: string,
): Promise<CatalogSet[]> {
  const rows = await sql.getAllAsync<CatalogItemRow>(
    `SELECT ${CATALOG_ITEM_COLUMNS}
     FROM set_barcodes CROSS ${joinCatalogItem("'set'", 'set_number')}
     WHERE barcode = ? ORDER BY set_number`,
    [barcode],
  );
  return rows.map(toCatalogItem<CatalogSet>).filter((set) => !set.isWithdrawn);
}

export async function findBagCode(sql: SqlConnection, code: string): Promise<BagCode | null> {
  const [bagCode] = await sql.getAllAsync<BagCode>(
    `SELECT code, series, name, set_number AS setNumber, fig_id AS figId
     FROM bag_codes WHERE code = ? AND NOT is_withdrawn`,
    [code],
  );
  return bagCode ?? null;
}

/** Whether any variant of `printedNumber`, such as `71045`, has a bag code. */
export async function hasBagCodes(sql: SqlConnection, printedNumber: string): Promise<boolean> {
  const rows = await sql.getAllAsync(
    `SELECT 1 FROM bag_codes
     WHERE instr(set_number || '-', ? || '-') = 1 AND NOT is_withdrawn LIMIT 1`,
    [printedNumber],
  );
  return rows.length > 0;
}
