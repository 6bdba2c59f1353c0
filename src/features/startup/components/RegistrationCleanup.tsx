import { useLeaderboardSync } from '@/features/leaderboard/hooks/useLeaderboardSync';
import { syncPushToken } from '@/features/notifications/services/syncPushToken';
import { useForegroundTask } from '@/runtime/useForegroundTask';

/**
 * Mounted during onboarding, which follows "Delete all data". With default settings, the two syncs
 * delete the leaderboard entry and push token from the server, and retry on each foreground event.
 */
export function RegistrationCleanup(): null {
  useLeaderboardSync();
  useForegroundTask(syncPushToken);
  return null;
}
