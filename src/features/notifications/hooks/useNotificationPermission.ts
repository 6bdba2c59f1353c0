import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { useServices } from '@/services/context';
import type { PermissionState } from '@/services/types';

import { PERMISSION_QUERY_KEY, promptForNotifications } from '../services/permission';

interface NotificationPermission {
  /** Undefined while loading. */
  state: PermissionState | undefined;
  /** Shows the system prompt or, once that has been answered, opens the system settings. */
  requestChange: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const { data: state } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.getPermission(),
  });
  const changeCommand = useCommand(
    async (runtime) => {
      if (state === 'undetermined') await promptForNotifications(runtime);
      else await openSettings();
    },
    { onError: () => showToast({ message: t('notifications.openSettingsFailed') }) },
  );
  return { state, requestChange: () => changeCommand.run() };
}
