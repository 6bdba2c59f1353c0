import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { formatRecentDate } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useSetting } from '@/runtime/useSetting';
import { useCatalogDate, useIsFirstDownload, useSyncState } from '@/runtime/useSyncState';
import { useToday } from '@/runtime/useToday';

import { DownloadProgress } from './DownloadProgress';
import { useManualRefresh } from '../hooks/useManualRefresh';

/** The first download, the "Prices as of" banner or a missing rate. Nothing if all is current. */
export function SyncStatus(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const catalogDate = useCatalogDate();
  const failure = useSyncState((state) => state.failure);
  const isFirstDownload = useIsFirstDownload();
  const chosenCurrency = useSetting('currency');
  const { currency } = useExchange();
  const isSyncing = useSyncState((state) => state.activeSync !== null);
  const { onRefresh } = useManualRefresh();
  const retryAction = { label: t('sync.retry'), onPress: onRefresh, loading: isSyncing };

  if (isFirstDownload) return <DownloadProgress />;
  if (catalogDate === null) {
    if (failure === 'serverError' || failure === 'storage' || failure === 'unexpected') {
      return (
        <Banner variant="warning" message={t(`sync.failure.${failure}`)} action={retryAction} />
      );
    }
    return <Banner variant="offline" message={t('sync.catalogMissing')} action={retryAction} />;
  }
  if (failure) {
    const message = t('sync.pricesAsOf', { date: formatRecentDate(catalogDate, today) });
    return <Banner variant="offline" message={message} action={retryAction} />;
  }
  if (currency !== chosenCurrency) {
    return (
      <Banner variant="warning" message={t('sync.missingRate', { currency: chosenCurrency })} />
    );
  }
  return null;
}
