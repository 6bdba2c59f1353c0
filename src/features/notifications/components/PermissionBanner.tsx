import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** States that alerts send no notification. Renders nothing once the permission is granted. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { state, requestChange } = useNotificationPermission();
  if (state === undefined || state === 'granted') return null;
  return (
    <Banner
      icon={BellOff}
      message={t('notifications.alertsOff')}
      action={{ label: t('notifications.turnOn'), onPress: requestChange }}
    />
  );
}
