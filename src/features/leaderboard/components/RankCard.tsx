import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { LargeAmount } from '@/components/ui/LargeAmount';
import { Typography } from '@/components/ui/Typography';
import { ValueCard } from '@/components/ui/ValueCard';
import { getTopPercent, type LeaderboardStanding } from '@/domain/achievements/leaderboard';
import { joinFacts } from '@/i18n/format';

import { BandHistogram } from './BandHistogram';

type Props = { standing: LeaderboardStanding; isUpdating: boolean };

export function RankCard({ standing, isUpdating }: Props): ReactElement {
  const { t } = useTranslation();
  const { rank, tiedCount, entryCount, bandCounts, valueBand } = standing;
  const topPercent = getTopPercent(standing);

  return (
    <ValueCard>
      <View accessible>
        <View style={styles.heading}>
          <Typography variant="label" tone="secondary">
            {t(isUpdating ? 'leaderboard.rank.updating' : 'leaderboard.rank.title')}
          </Typography>
          {topPercent !== null && (
            <Badge
              icon={Trophy}
              tone="gain"
              label={t('leaderboard.rank.top', { percent: topPercent })}
            />
          )}
        </View>
        <LargeAmount amount={t('leaderboard.rank.value', { rank })} />
        <Typography tone="secondary">
          {joinFacts([
            t('leaderboard.rank.total', { count: entryCount }),
            !!tiedCount && t('leaderboard.rank.tied', { count: tiedCount }),
          ])}
        </Typography>
      </View>
      {bandCounts && <BandHistogram bandCounts={bandCounts} ownBand={valueBand} />}
    </ValueCard>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
