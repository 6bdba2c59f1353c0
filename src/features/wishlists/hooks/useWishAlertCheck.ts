import { useForegroundTask } from '@/runtime/useForegroundTask';
import { useSyncState } from '@/runtime/useSyncState';

import { checkWishAlerts } from '../services/checkWishAlerts';

/** Checks the targets on each open and after each successful sync, which replaces `version`. */
export function useWishAlertCheck(): void {
  const version = useSyncState((state) => state.version);
  useForegroundTask(checkWishAlerts, version);
}
