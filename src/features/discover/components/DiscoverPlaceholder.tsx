import Compass from 'lucide-react-native/icons/compass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { NO_HIGHLIGHT_FILTER } from '@/domain/catalog/highlightFilter';
import { ItemListSkeleton } from '@/features/catalog/components/ItemListSkeleton';
import { useHighlightedSets } from '@/features/catalog/hooks/useHighlightedSets';
import { DownloadErrorState } from '@/features/sync/components/DownloadErrorState';
import { useManualRefresh } from '@/features/sync/hooks/useManualRefresh';
import { useHasCatalog, useIsFirstDownload, useSyncState } from '@/runtime/useSyncState';

import type { DiscoverList } from '../hooks/useDiscoverList';

/** The loading, error, empty and no-results states of a list without rows. */
export function DiscoverPlaceholder({ list }: { list: DiscoverList }): ReactElement {
  const { t } = useTranslation();
  const { isPending, isError, refetch } = useHighlightedSets(list.name);
  const { onRefresh } = useManualRefresh();
  const hasCatalog = useHasCatalog();
  const isFirstDownload = useIsFirstDownload();
  const isSyncing = useSyncState((state) => state.activeSync !== null);
  const hasFailed = useSyncState(
    ({ failure, failedListNames }) => failure !== null || failedListNames.includes(list.name),
  );

  if (list.highlights.length > 0) {
    return (
      <EmptyState
        artwork={<BrickIllustration scene="scattered" />}
        title={t('discover.filter.noResults.title')}
        message={t('discover.filter.noResults.message')}
        action={{
          label: t('discover.filter.clear'),
          onPress: () => list.updateFilter(NO_HIGHLIGHT_FILTER),
        }}
      />
    );
  }
  if (isError) return <ErrorState onRetry={refetch} />;
  if (isPending || isSyncing || isFirstDownload) return <ItemListSkeleton layout="grid" />;
  if (hasFailed) return <DownloadErrorState subject={hasCatalog ? 'list' : 'catalog'} />;

  return (
    <EmptyState
      artwork={<BadgedIllustration icon={Compass} />}
      title={t(`discover.empty.${list.name}.title`)}
      message={t(`discover.empty.${list.name}.message`)}
      action={{ label: t('discover.refresh'), icon: RefreshCw, onPress: onRefresh }}
    />
  );
}
