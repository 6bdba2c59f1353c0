import { useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { OwnedCopies } from '@/features/ownedItems/components/OwnedCopies';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useIsFirstDownload } from '@/runtime/useSyncState';

import { DetailSkeleton } from './DetailSkeleton';
import { MinifigDetail } from './MinifigDetail';
import { useMinifigDetail } from '../hooks/useMinifigDetail';

export function MinifigDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { figId } = useLocalSearchParams<{ figId: string }>();
  const { data: detail, status: readStatus, refetch } = useMinifigDetail(figId);
  const status = useIsFirstDownload() ? 'pending' : readStatus;
  if (detail) return <MinifigDetail {...detail} />;

  return (
    <Screen header={<StackHeader title={t('minifigs.detail.kind')} />}>
      <SyncStatus />
      {status === 'pending' && <DetailSkeleton />}
      {status === 'error' && <ErrorState onRetry={refetch} />}
      {status === 'success' && (
        <>
          <EmptyState
            artwork={<BrickIllustration scene="scattered" />}
            title={t('minifigs.detail.unknownTitle')}
            message={t('minifigs.detail.unknownMessage')}
            action={{
              label: t('catalog.detail.searchCatalog'),
              icon: Search,
              onPress: () => router.replace('/search?kind=minifig'),
            }}
          />
          <OwnedCopies item={{ kind: 'minifig', refId: figId }} />
        </>
      )}
    </Screen>
  );
}
