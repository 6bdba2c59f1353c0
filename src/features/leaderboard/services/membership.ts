import type { Runtime } from '@/runtime/runtime';
import { saveSettings } from '@/runtime/saveSettings';

import { syncLeaderboard } from './syncLeaderboard';

/** The next `syncLeaderboard` posts the entry. Each join takes a new id. */
export function joinLeaderboard(runtime: Runtime): Promise<void> {
  return saveSettings(runtime, { anonId: runtime.services.createId() });
}

/** Succeeds offline too; the removal is then `pending` until a later `syncLeaderboard`. */
export async function leaveLeaderboard(runtime: Runtime): Promise<'removed' | 'pending'> {
  await saveSettings(runtime, { anonId: null });
  try {
    await syncLeaderboard(runtime);
    return 'removed';
  } catch {
    return 'pending';
  }
}
