import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Layers from 'lucide-react-native/icons/layers';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { getLeaderboardScore } from '@/domain/achievements/leaderboard';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';

import { formatValueBand } from '../formatValueBand';

/** The three fields of the entry, with their values. `anonId` is null before the user joins. */
export function SentFields({ anonId }: { anonId: string | null }): ReactElement {
  const { t } = useTranslation();
  const { data: portfolio, isError, refetch } = usePortfolio();
  const score = useMemo(() => portfolio && getLeaderboardScore(portfolio.holdings), [portfolio]);
  if (!score) return isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton rowCount={3} />;

  return (
    <>
      <SectionHeader
        title={t(anonId ? 'leaderboard.sent.title' : 'leaderboard.sent.previewTitle')}
      />
      <RowGroup>
        <ListRow
          icon={VenetianMask}
          title={t('leaderboard.sent.id')}
          subtitle={anonId ?? t('leaderboard.sent.idPreview')}
        />
        <ListRow
          icon={Layers}
          title={t('leaderboard.sent.setCount')}
          subtitle={t('terms.setCount', { count: score.setCount })}
        />
        <ListRow
          icon={ChartNoAxesColumn}
          title={t('leaderboard.sent.band')}
          subtitle={t('leaderboard.sent.bandValue', { band: formatValueBand(score.valueBand) })}
        />
      </RowGroup>
      <Typography variant="caption" tone="secondary" align="center">
        {t('leaderboard.sent.note')}
      </Typography>
    </>
  );
}
