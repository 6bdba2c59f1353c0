import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSetting } from '@/features/settings/hooks/useSetting';
import { useForegroundTask } from '@/features/startup/hooks/useForegroundTask';
import { useServices } from '@/services/context';

import { reloadNotificationPermission } from '../services/permission';
import { syncPushToken } from '../services/syncPushToken';

function openNotificationUrl(url: string): void {
  // On iOS an open modal would cover the pushed screen.
  if (router.canDismiss()) router.dismissAll();
  router.navigate(url);
}

/** Opens the route of a tapped notification, and keeps the permission and push token current. */
export function useNotificationHandling(): void {
  const { notifier } = useServices();
  useForegroundTask(reloadNotificationPermission);
  useForegroundTask(syncPushToken, useSetting('notifyNewSets'));
  useEffect(() => notifier.subscribeToTaps(openNotificationUrl), [notifier]);
}
