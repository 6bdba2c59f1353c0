import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showToast } from '@/components/ui/Toast';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { useRuntime } from '@/runtime/context';
import { useSetting } from '@/runtime/useSetting';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { setNewSetNotices } from '../services/setNewSetNotices';
import { syncPushToken } from '../services/syncPushToken';

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const notifyNewSets = useSetting('notifyNewSets');
  const { state, requestChange } = useNotificationPermission();
  const noticesCommand = useCommand(setNewSetNotices, {
    onSuccess: (isEnabled, wasRequested) => {
      if (isEnabled) {
        syncPushToken(runtime).catch(() =>
          showToast({ message: t('notifications.newSets.pending') }),
        );
      } else if (wasRequested) {
        showToast({ message: t('notifications.newSets.denied') });
      }
    },
  });

  return (
    <>
      <SectionHeader title={t('notifications.title')} />
      <RowGroup>
        <ListRow
          icon={state === 'denied' ? BellOff : BellRing}
          title={t('notifications.wishAlerts')}
          subtitle={state && t(`notifications.permission.${state}.description`)}
          value={state && t(`notifications.permission.${state}.label`)}
          onPress={requestChange}
        />
        {runtime.services.notifier.isPushConfigured && (
          <SwitchRow
            icon={Sparkles}
            title={t('notifications.newSets.title')}
            subtitle={t('notifications.newSets.description')}
            value={notifyNewSets && state === 'granted'}
            onValueChange={noticesCommand.run}
          />
        )}
      </RowGroup>
    </>
  );
}
