import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { CardSkeleton } from '@/components/ui/CardSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { ValueCardSkeleton } from '@/components/ui/ValueCardSkeleton';
import { useValueChange } from '@/features/portfolio/hooks/useValueChange';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useManualRefresh } from '@/features/sync/hooks/useManualRefresh';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { InsightCards } from './InsightCards';

export function PortfolioInsightsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { data, isError, refetch } = useValueChange();
  const { isRefreshing, onRefresh } = useManualRefresh();

  function renderContent(): ReactElement {
    if (!data && isError) return <ErrorState onRetry={refetch} />;
    if (!data) {
      return (
        <>
          <ValueCardSkeleton />
          <CardSkeleton height={340} />
        </>
      );
    }
    if (data.portfolio.holdings.length > 0) return <InsightCards data={data} />;
    return (
      <EmptyState
        artwork={<BrickIllustration scene="growth" />}
        title={t('insights.empty.title')}
        message={t('insights.empty.message')}
        action={{
          label: t('insights.empty.action'),
          icon: Search,
          onPress: () => router.push('/search'),
        }}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('insights.title')} />}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
    >
      <SyncStatus />
      {renderContent()}
    </Screen>
  );
}
