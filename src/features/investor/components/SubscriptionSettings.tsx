import ChartLine from 'lucide-react-native/icons/chart-line';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { openWebPage } from '@/components/ui/openWebPage';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Typography } from '@/components/ui/Typography';
import { toCalendarDate } from '@/domain/calendar/dates';
import { getCheckDeadline, type Store } from '@/domain/user/subscription';
import { useAnalystAccess } from '@/features/analyst/hooks/useAnalystAccess';
import { useSubscription } from '@/features/analyst/hooks/useSubscription';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { formatRecentDate } from '@/i18n/format';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { saveSettings } from '@/runtime/saveSettings';
import { useToday } from '@/runtime/useToday';

import { formatSubscriptionStatus } from '../investorLabels';

const MANAGEMENT_URLS: Record<Store, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

export function SubscriptionSettings(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const today = useToday();
  const subscription = useSubscription();
  const access = useAnalystAccess();
  const saveCommand = useCommand(saveSettings);
  const isLocked = access === 'locked';
  const { state, purchase, checkTime } = subscription;

  function formatTime(time: number): string {
    return formatRecentDate(toCalendarDate(new Date(time)), today);
  }

  function openStore(store: Store): void {
    openWebPage(MANAGEMENT_URLS[store], t('investor.settings.storeFailed'));
  }

  return (
    <>
      <SectionHeader title={t('investor.settings.title')} />
      <RowGroup>
        <ListRow
          icon={Crown}
          iconTone="brand"
          title={t('investor.name')}
          subtitle={formatSubscriptionStatus(subscription, today)}
          onPress={() => router.navigate('/upgrade')}
        />
        <SwitchRow
          icon={ChartLine}
          title={t('investor.analystMode.title')}
          subtitle={t(`investor.analystMode.${isLocked ? 'needsSubscription' : 'summary'}`)}
          value={access === 'enabled'}
          disabled={isLocked}
          onValueChange={(analystMode) => saveCommand.run({ analystMode })}
        />
        {purchase && (
          <ListRow
            icon={CreditCard}
            title={t('investor.settings.manage')}
            subtitle={t(`investor.settings.store.${purchase.store}`)}
            accessibilityRole="link"
            trailing={<Icon icon={ExternalLink} tone="secondary" size={18} />}
            onPress={() => openStore(purchase.store)}
          />
        )}
      </RowGroup>
      {!isLocked && (
        <Typography variant="footnote" tone="secondary">
          {t(`investor.settings.${state === 'active' ? 'checked' : 'provisional'}`, {
            checkDate: formatTime(checkTime),
            deadline: formatTime(getCheckDeadline(subscription)),
          })}
        </Typography>
      )}
    </>
  );
}
