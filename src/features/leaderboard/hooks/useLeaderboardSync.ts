import { useForegroundTask } from '@/runtime/useForegroundTask';

import { syncLeaderboard } from '../services/syncLeaderboard';

/** Posts the entry, or retries its removal, each time the app opens. */
export function useLeaderboardSync(): void {
  useForegroundTask(syncLeaderboard);
}
