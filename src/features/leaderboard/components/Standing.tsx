import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { CardSkeleton } from '@/components/ui/CardSkeleton';
import { ErrorState } from '@/components/ui/ErrorState';
import { ValueCardSkeleton } from '@/components/ui/ValueCardSkeleton';
import { toCalendarDate } from '@/domain/calendar/dates';
import { formatRecentDate } from '@/i18n/format';
import { useToday } from '@/runtime/useToday';

import { BandSpreadCard } from './BandSpreadCard';
import { RankCard } from './RankCard';
import { useStanding } from '../hooks/useStanding';

export function Standing({ anonId }: { anonId: string }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { standing, hasFailed, isPosting, retry } = useStanding(anonId);

  if (!standing && hasFailed) {
    return (
      <ErrorState
        title={t('leaderboard.failure.title')}
        message={t('leaderboard.failure.message')}
        onRetry={retry}
      />
    );
  }
  if (!standing) {
    return (
      <>
        <ValueCardSkeleton />
        <CardSkeleton height={280} />
      </>
    );
  }

  const rankDate = toCalendarDate(new Date(standing.receivedAt));
  return (
    <>
      {hasFailed && (
        <Banner
          variant="offline"
          message={t('leaderboard.failure.lastRank', { date: formatRecentDate(rankDate, today) })}
          action={{ label: t('sync.retry'), onPress: retry }}
        />
      )}
      <RankCard standing={standing} isUpdating={isPosting} />
      {standing.bandCounts && (
        <BandSpreadCard bandCounts={standing.bandCounts} ownBand={standing.valueBand} />
      )}
    </>
  );
}
