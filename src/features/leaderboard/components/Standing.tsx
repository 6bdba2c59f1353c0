import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ErrorState } from '@/components/ui/ErrorState';
import { Typography } from '@/components/ui/Typography';
import { ValueCardSkeleton } from '@/components/ui/ValueCardSkeleton';
import { toCalendarDate } from '@/domain/calendar/dates';
import { formatRecentDate } from '@/i18n/format';
import { useToday } from '@/runtime/useToday';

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
  if (!standing) return <ValueCardSkeleton />;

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
      <Typography variant="footnote" tone="secondary" align="center">
        {t('leaderboard.rank.method')}
      </Typography>
    </>
  );
}
