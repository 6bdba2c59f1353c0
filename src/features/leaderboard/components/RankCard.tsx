import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { LargeAmount } from '@/components/ui/LargeAmount';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { Typography } from '@/components/ui/Typography';
import { ValueCard } from '@/components/ui/ValueCard';
import type { LeaderboardStanding } from '@/domain/achievements/leaderboard';

const MAX_TOP_PERCENT = 50;

type Props = { standing: LeaderboardStanding; isUpdating: boolean };

export function RankCard({ standing: { rank, entryCount }, isUpdating }: Props): ReactElement {
  const { t } = useTranslation();
  const topPercent = Math.ceil((rank * 100) / entryCount);

  return (
    <ValueCard>
      <View style={styles.row}>
        <View accessible style={styles.rank}>
          <Typography variant="label" tone="secondary">
            {t(isUpdating ? 'leaderboard.rank.updating' : 'leaderboard.rank.title')}
          </Typography>
          <LargeAmount amount={t('leaderboard.rank.value', { rank })} />
          <Typography tone="secondary">
            {t('leaderboard.rank.total', { count: entryCount })}
          </Typography>
        </View>
        <TintedIcon icon={Trophy} tone="brand" size={56} />
      </View>
      {topPercent <= MAX_TOP_PERCENT && (
        <Badge
          icon={TrendingUp}
          tone="gain"
          label={t('leaderboard.rank.top', { percent: topPercent })}
        />
      )}
      <Typography variant="footnote" tone="secondary">
        {t('leaderboard.rank.method')}
      </Typography>
    </ValueCard>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, rank: { flex: 1 } });
