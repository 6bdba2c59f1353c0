import { listWishItems, saveWishItems } from '@/db/repositories/wishlists';
import { applyDismissals, type WishAlert } from '@/domain/wishlists/wishAlerts';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

/** Hides `alerts` until they are re-armed. */
export function dismissAlerts(runtime: Runtime, alerts: WishAlert[]): Promise<void> {
  return commitChanges(runtime, ['wishlists'], async (sql) =>
    saveWishItems(sql, applyDismissals(await listWishItems(sql), alerts)),
  );
}
