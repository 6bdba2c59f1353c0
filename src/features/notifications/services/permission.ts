import type { Runtime } from '@/runtime/runtime';
import type { PermissionState } from '@/services/types';

export const PERMISSION_QUERY_KEY = ['device', 'notificationPermission'];

/** The user can change the permission in the system settings while the app is in the background. */
export function reloadNotificationPermission({ queryClient }: Runtime): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
}

/** Shows the system prompt, unless the user has already answered it. */
export async function promptForNotifications(runtime: Runtime): Promise<PermissionState> {
  const { notifier } = runtime.services;
  const currentPermission = await notifier.getPermission();
  const permission =
    currentPermission === 'undetermined' ? await notifier.requestPermission() : currentPermission;
  runtime.queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
  return permission;
}
