import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { type CalendarDate, countDaysBetween } from '@/domain/calendar/dates';
import { formatRecentDate } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useSetting } from '@/runtime/useSetting';
import { useHasCatalog, useIsFirstDownload, useSyncState } from '@/runtime/useSyncState';
import { useToday } from '@/runtime/useToday';

import { DownloadProgress } from './DownloadProgress';
import { useManualRefresh } from '../hooks/useManualRefresh';
import { useNewestPriceDate } from '../hooks/useNewestPriceDate';

const MAX_CURRENT_PRICE_AGE_DAYS = 2;

function isOutOfDate(priceDate: CalendarDate): boolean {
  const utcToday = new Date().toISOString().slice(0, 10);
  return countDaysBetween(priceDate, utcToday) > MAX_CURRENT_PRICE_AGE_DAYS;
}

/** Shows the first download's progress, the "Prices as of" banner or a missing rate, if any. */
export function SyncStatus(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const hasCatalog = useHasCatalog();
  const priceDate = useNewestPriceDate();
  const failure = useSyncState((state) => state.failure);
  const isFirstDownload = useIsFirstDownload();
  const chosenCurrency = useSetting('currency');
  const { currency } = useExchange();
  const isSyncing = useSyncState((state) => state.activeSync !== null);
  const { onRefresh } = useManualRefresh();
  const retryAction = { label: t('sync.retry'), onPress: onRefresh, loading: isSyncing };

  if (isFirstDownload) return <DownloadProgress />;
  if (!hasCatalog) {
    if (failure === 'serverError' || failure === 'storage' || failure === 'unexpected') {
      return (
        <Banner variant="warning" message={t(`sync.failure.${failure}`)} action={retryAction} />
      );
    }
    return <Banner variant="offline" message={t('sync.catalogMissing')} action={retryAction} />;
  }
  const priceNotice =
    priceDate && t('sync.pricesAsOf', { date: formatRecentDate(priceDate, today) });
  if (failure) {
    const message = priceNotice ?? t(`sync.failure.${failure}`);
    return <Banner variant="offline" message={message} action={retryAction} />;
  }
  if (currency !== chosenCurrency) {
    return (
      <Banner variant="warning" message={t('sync.missingRate', { currency: chosenCurrency })} />
    );
  }
  if (priceNotice && isOutOfDate(priceDate))
    return <Banner variant="offline" icon={Clock} message={priceNotice} />;
  return null;
}
