import { useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { normalizeSetNumber } from '@/domain/catalog/catalog';
import { useCatalogItem } from '@/features/catalog/hooks/useCatalogItem';
import { OwnedCopies } from '@/features/ownedItems/components/OwnedCopies';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useIsFirstDownload } from '@/runtime/useSyncState';

import { DetailSkeleton } from './DetailSkeleton';
import { SetDetail } from './SetDetail';

export function SetDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const setNumber = normalizeSetNumber(useLocalSearchParams<{ setNumber: string }>().setNumber);
  const { data: set, isPending, isError, refetch } = useCatalogItem('set', setNumber);
  const isFirstDownload = useIsFirstDownload();
  if (set) return <SetDetail set={set} />;

  function renderPlaceholder(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (isPending || isFirstDownload) return <DetailSkeleton />;
    return (
      <>
        <EmptyState
          artwork={<BrickIllustration scene="scattered" />}
          title={t('catalog.detail.unknownTitle')}
          message={t('catalog.detail.unknownMessage', { setNumber })}
          action={{
            label: t('catalog.detail.searchCatalog'),
            icon: Search,
            onPress: () => router.replace('/search'),
          }}
        />
        <OwnedCopies item={{ kind: 'set', refId: setNumber }} />
      </>
    );
  }

  return (
    <Screen header={<StackHeader title={setNumber} />}>
      <SyncStatus />
      {renderPlaceholder()}
    </Screen>
  );
}
