import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import type { Action } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { DownloadErrorState } from '@/features/sync/components/DownloadErrorState';
import { useHasCatalog, useIsFirstDownload } from '@/runtime/useSyncState';

type Props = { search: UseQueryResult; query: string; action?: Action };

/** Says why a catalog search has no rows. */
export function SearchPlaceholder({ search, query, action }: Props): ReactElement {
  const { t } = useTranslation();
  const isFirstDownload = useIsFirstDownload();
  const hasCatalog = useHasCatalog();
  if (search.isError) return <ErrorState onRetry={search.refetch} />;
  if (search.isPending || isFirstDownload) return <ListSkeleton />;
  if (!hasCatalog) return <DownloadErrorState subject="catalog" />;
  return (
    <EmptyState
      artwork={<BrickIllustration scene="scattered" />}
      title={t('catalog.search.noResultsTitle')}
      message={t('catalog.search.noResults', { query: query.trim() })}
      action={action}
    />
  );
}
