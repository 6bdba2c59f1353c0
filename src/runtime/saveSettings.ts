import { storedSettings } from '@/db/repositories/settings';
import type { Settings } from '@/domain/user/settings';

import type { Runtime } from './runtime';

/** Screens show `changes` only once they are stored. */
export async function saveSettings(runtime: Runtime, changes: Partial<Settings>): Promise<void> {
  await runtime.database.write(async (sql) =>
    storedSettings.write(sql, { ...(await storedSettings.read(sql)), ...changes }),
  );
  runtime.settingsStore.setState(changes);
}
