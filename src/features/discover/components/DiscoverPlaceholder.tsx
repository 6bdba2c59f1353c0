import Compass from 'lucide-react-native/icons/compass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import type { DiscoverListName } from '@/domain/catalog/highlights';
import { useHighlightedSets } from '@/features/catalog/hooks/useHighlightedSets';
import { DownloadErrorState } from '@/features/sync/components/DownloadErrorState';
import { useManualRefresh } from '@/features/sync/hooks/useManualRefresh';
import { useHasCatalog, useIsFirstDownload, useSyncState } from '@/runtime/useSyncState';

import { TileGridSkeleton } from './TileGridSkeleton';

/** What a list shows while it has no rows: loading, a failed read, or why it is empty. */
export function DiscoverPlaceholder({ listName }: { listName: DiscoverListName }): ReactElement {
  const { t } = useTranslation();
  const { isPending, isError, refetch } = useHighlightedSets(listName);
  const { onRefresh } = useManualRefresh();
  const hasCatalog = useHasCatalog();
  const isFirstDownload = useIsFirstDownload();
  const isSyncing = useSyncState((state) => state.activeSync !== null);
  const hasFailed = useSyncState(
    ({ failure, failedListNames }) => failure !== null || failedListNames.includes(listName),
  );

  if (isError) return <ErrorState onRetry={refetch} />;
  if (isPending || isSyncing || isFirstDownload) return <TileGridSkeleton />;
  if (hasFailed) return <DownloadErrorState subject={hasCatalog ? 'list' : 'catalog'} />;

  return (
    <EmptyState
      artwork={<BadgedIllustration icon={Compass} />}
      title={t(`discover.empty.${listName}.title`)}
      message={t(`discover.empty.${listName}.message`)}
      action={{ label: t('discover.refresh'), icon: RefreshCw, onPress: onRefresh }}
    />
  );
}
