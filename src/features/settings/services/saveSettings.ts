import { storedSettings } from '@/db/repositories/settings';
import type { Settings } from '@/domain/settings';
import type { Runtime } from '@/runtime/runtime';

/** Screens show `changes` only once they are stored. */
export async function saveSettings(runtime: Runtime, changes: Partial<Settings>): Promise<void> {
  await runtime.database.write(async (sql) =>
    storedSettings.write(sql, { ...(await storedSettings.read(sql)), ...changes }),
  );
  runtime.settingsStore.setState(changes);
}
