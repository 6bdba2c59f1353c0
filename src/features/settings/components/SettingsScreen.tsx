import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { DataSettings } from '@/features/backup/components/DataSettings';
import { SubscriptionSettings } from '@/features/investor/components/SubscriptionSettings';
import { NotificationSettings } from '@/features/notifications/components/NotificationSettings';

import { AboutSettings } from './AboutSettings';
import { DisplaySettings } from './DisplaySettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <DisplaySettings />
      <SubscriptionSettings />
      <NotificationSettings />
      <DataSettings />
      <AboutSettings />
    </Screen>
  );
}
