import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { useSyncState } from '@/runtime/useSyncState';

import { useManualRefresh } from '../hooks/useManualRefresh';

/** Renders instead of content whose download failed. */
export function DownloadErrorState({ subject }: { subject: 'catalog' | 'list' }): ReactElement {
  const { t } = useTranslation();
  const failure = useSyncState((state) => state.failure);
  const { onRefresh } = useManualRefresh();
  return (
    <ErrorState
      title={t(`sync.notDownloaded.${subject}`)}
      message={t(`sync.downloadFailure.${failure ?? 'serverError'}`)}
      onRetry={onRefresh}
    />
  );
}
