import { listWishes, saveWishItems } from '@/db/repositories/wishlists';
import { getToday } from '@/domain/calendar/dates';
import { evaluateAlerts, type WishAlert } from '@/domain/wishlists/wishAlerts';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

import { describeAlert, summarizeAlerts } from '../alertLabels';

/** More alerts than this, as after an import or an upgrade, share one notification. */
const MAX_NOTIFICATION_COUNT = 3;

async function showAlertNotifications(runtime: Runtime, alerts: WishAlert[]): Promise<void> {
  const { notifier } = runtime.services;
  if (alerts.length === 0 || (await notifier.getPermission()) !== 'granted') return;
  const { currency } = runtime.settingsStore.getState();
  const { fxTable } = runtime.syncStore.getState();
  const notifications =
    alerts.length > MAX_NOTIFICATION_COUNT
      ? [summarizeAlerts(alerts)]
      : alerts.map((alert) => describeAlert(alert, { currency, fxTable }));
  for (const notification of notifications) await notifier.showNotification(notification);
}

/** Fires and re-arms alerts against the cached catalog. */
export async function checkWishAlerts(runtime: Runtime): Promise<void> {
  const context = { fxTable: runtime.syncStore.getState().fxTable, today: getToday() };
  const alerts = await commitChanges(runtime, ['wishlists'], async (sql) => {
    const { newAlerts, changedItems } = evaluateAlerts(await listWishes(sql), context);
    await saveWishItems(sql, changedItems);
    return newAlerts;
  });
  // A failed notification must not fail the sync: Today still shows the alert.
  await showAlertNotifications(runtime, alerts).catch(console.warn);
}
