import type { Runtime } from '@/runtime/runtime';
import { saveSettings } from '@/runtime/saveSettings';

import { promptForNotifications } from './permission';

/** Resolves to the stored `notifyNewSets`, which stays false if the permission is denied. */
export async function setNewSetNotices(runtime: Runtime, isEnabled: boolean): Promise<boolean> {
  const notifyNewSets = isEnabled && (await promptForNotifications(runtime)) === 'granted';
  await saveSettings(runtime, { notifyNewSets });
  return notifyNewSets;
}
