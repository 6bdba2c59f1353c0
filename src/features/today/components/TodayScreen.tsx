import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { useTabScrollRef } from '@/components/ui/useTabScrollRef';
import { ValueCardSkeleton } from '@/components/ui/ValueCardSkeleton';
import { StreakPill } from '@/features/achievements/components/StreakPill';
import { SimulatedPricesNote } from '@/features/catalog/components/SimulatedPricesNote';
import { useValueChange } from '@/features/portfolio/hooks/useValueChange';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useManualRefresh } from '@/features/sync/hooks/useManualRefresh';
import { formatDate } from '@/i18n/format';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useToday } from '@/runtime/useToday';

import { TodayContent } from './TodayContent';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const today = useToday();
  const isCompact = useIsCompact();
  const { data, isError, refetch } = useValueChange();
  const { isRefreshing, onRefresh } = useManualRefresh();
  const scrollRef = useTabScrollRef<ScrollView>();

  function renderContent(): ReactElement {
    if (data) return <TodayContent data={data} />;
    if (isError) return <ErrorState onRetry={refetch} />;
    return (
      <>
        <ValueCardSkeleton height={226} />
        <ListSkeleton rowCount={3} />
      </>
    );
  }

  return (
    <Screen
      scrollRef={scrollRef}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      header={
        <TabHeader
          title={t('navigation.today')}
          overline={formatDate(today, isCompact ? 'dayMonthLong' : 'weekday')}
          actions={
            <>
              <StreakPill />
              <IconButton
                icon={Search}
                label={t('today.openSearch')}
                onPress={() => router.push('/search')}
              />
              <IconButton
                icon={Settings}
                label={t('today.openSettings')}
                onPress={() => router.push('/settings')}
              />
            </>
          }
        />
      }
    >
      <SyncStatus />
      {renderContent()}
      {data && <SimulatedPricesNote />}
    </Screen>
  );
}
