import { useLeaderboardSync } from '@/features/leaderboard/hooks/useLeaderboardSync';
import { syncPushToken } from '@/features/notifications/services/syncPushToken';
import { useForegroundTask } from '@/runtime/useForegroundTask';

/**
 * Mounted until onboarding is done, where "Delete all data" leaves the app. With default settings,
 * each sync removes what the server still holds, and retries on every return to the foreground.
 */
export function RegistrationCleanup(): null {
  useLeaderboardSync();
  useForegroundTask(syncPushToken);
  return null;
}
