import { useEffect } from 'react';

import { openLink } from '@/runtime/navigation/openLink';
import { useForegroundTask } from '@/runtime/useForegroundTask';
import { useSetting } from '@/runtime/useSetting';
import { useServices } from '@/services/context';

import { reloadNotificationPermission } from '../services/permission';
import { syncPushToken } from '../services/syncPushToken';

/** Opens the route of a tapped notification, and keeps the permission and push token current. */
export function useNotificationHandling(): void {
  const { notifier } = useServices();
  useForegroundTask(reloadNotificationPermission);
  useForegroundTask(syncPushToken, useSetting('notifyNewSets'));
  useEffect(() => notifier.subscribeToTaps(openLink), [notifier]);
}
