import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { MILLISECONDS_PER_DAY } from '@/domain/calendar/dates';
import { formatRecentDate } from '@/i18n/format';
import { subscribeToClock } from '@/runtime/subscribeToClock';
import { useCatalogDate, useSyncState } from '@/runtime/useSyncState';
import { useToday } from '@/runtime/useToday';

/** "today", or "on 6 January" once the cached catalog version is over a day old. */
export function useChangeDayLabel(): string {
  const { t } = useTranslation();
  const today = useToday();
  const catalogDate = useCatalogDate();
  const publishedAt = useSyncState((state) => state.version?.publishedAt);
  const isStale = useSyncExternalStore(
    subscribeToClock,
    () => publishedAt !== undefined && Date.now() - Date.parse(publishedAt) > MILLISECONDS_PER_DAY,
  );
  return isStale && catalogDate
    ? t('today.changeDay.date', { date: formatRecentDate(catalogDate, today) })
    : t('today.changeDay.today');
}
