import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { DownloadErrorState } from '@/features/sync/components/DownloadErrorState';
import { useHasCatalog, useIsFirstDownload } from '@/runtime/useSyncState';

import type { ReadStatus } from '../hooks/useCatalogRead';

type Props = { read: ReadStatus; skeleton: ReactElement };

/** The loading and error states of a `CatalogRead` without data. */
export function CatalogReadFallback({ read, skeleton }: Props): ReactElement {
  const hasCatalog = useHasCatalog();
  const isFirstDownload = useIsFirstDownload();
  if (read.isError) return <ErrorState onRetry={read.refetch} />;
  return hasCatalog || isFirstDownload ? skeleton : <DownloadErrorState subject="catalog" />;
}
