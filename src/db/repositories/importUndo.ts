import type { LastImport } from '@/domain/collection/lastImport';

import type { SqlConnection } from '../database';
import { defineStoredValue } from '../storedValue';

/** Not part of a backup. Replacing the user's data clears it. */
export const storedLastImport = defineStoredValue<LastImport | null>('lastImport', null);

export async function deleteWishlistIfEmpty(sql: SqlConnection, id: string): Promise<void> {
  await sql.runAsync(
    'DELETE FROM wishlists WHERE id = ?1 AND ?1 NOT IN (SELECT wishlist_id FROM wish_items)',
    [id],
  );
}

/** `instant` is in ISO 8601 and UTC, as `earned_at` is, so the two compare as text. */
export async function deleteSetBadgesEarnedSince(
  sql: SqlConnection,
  instant: string,
): Promise<void> {
  await sql.runAsync("DELETE FROM badges WHERE code LIKE 'sets%' AND earned_at >= ?", [instant]);
}
