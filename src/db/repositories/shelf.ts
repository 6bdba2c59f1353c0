import type { ShelfEntry, ShelfSet } from '@/domain/scanning/shelf';

import type { SqlConnection } from '../database';
import { defineStoredValue } from '../storedValue';
import { listCatalogItems } from './catalog';

/** Newest first. A backup does not include it. */
export const storedShelf = defineStoredValue<ShelfEntry[]>('shelf', []);

/** The entries whose sets are in the cached catalog. */
export async function listShelfSets(sql: SqlConnection): Promise<ShelfSet[]> {
  const entries = await storedShelf.read(sql);
  const setNumbers = entries.map((entry) => entry.setNumber);
  const sets = await listCatalogItems(sql, 'set', setNumbers);
  const setsByNumber = new Map(sets.map((set) => [set.refId, set]));
  return entries.flatMap((entry) => {
    const set = setsByNumber.get(entry.setNumber);
    return set ? { ...entry, set } : [];
  });
}
