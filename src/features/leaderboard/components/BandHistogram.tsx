import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { BAND_THRESHOLDS_USD_CENTS } from '@/domain/achievements/leaderboard';
import { formatCount } from '@/i18n/format';
import { createStyles } from '@/theme';

import { formatValueBand } from '../formatValueBand';

const MAX_BAR_HEIGHT = 112;

type Props = { bandCounts: number[]; ownBand: number };

/** The number of collectors in each value band. The axis labels the edges between the bands. */
export function BandHistogram({ bandCounts, ownBand }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const maxCount = Math.max(1, ...bandCounts);

  function formatCompact(amount: number): string {
    if (amount < 1000) return formatCount(amount);
    return t('leaderboard.histogram.thousands', { amount: Number((amount / 1000).toPrecision(2)) });
  }

  function renderBar(count: number, valueBand: number): ReactElement {
    const isOwnBand = valueBand === ownBand;
    const label = t('leaderboard.histogram.bar', { count, band: formatValueBand(valueBand) });
    return (
      <View
        key={valueBand}
        accessible
        accessibilityLabel={isOwnBand ? t('leaderboard.histogram.ownBar', { label }) : label}
        style={styles.column}
      >
        {isOwnBand && (
          <Typography variant="captionStrong" allowFontScaling={false} style={styles.ownLabel}>
            {t('leaderboard.histogram.you')}
          </Typography>
        )}
        <Typography
          variant="micro"
          tone={isOwnBand ? 'primary' : 'secondary'}
          allowFontScaling={false}
        >
          {formatCompact(count)}
        </Typography>
        <View
          style={[
            styles.bar,
            isOwnBand && styles.ownBar,
            { height: (count / maxCount) * MAX_BAR_HEIGHT },
          ]}
        />
      </View>
    );
  }

  return (
    <View style={styles.histogram}>
      <View style={styles.bars}>{bandCounts.map(renderBar)}</View>
      <View aria-hidden style={styles.axis}>
        {BAND_THRESHOLDS_USD_CENTS.map((cents) => (
          <Typography
            key={cents}
            variant="micro"
            tone="secondary"
            align="center"
            allowFontScaling={false}
            style={{ width: `${100 / bandCounts.length}%` }}
          >
            {formatCompact(cents / 100)}
          </Typography>
        ))}
      </View>
      <Typography variant="footnote" tone="secondary" align="center">
        {t('leaderboard.histogram.caption')}
      </Typography>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  histogram: { gap: 6 },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center' },
  bar: {
    minHeight: 2,
    alignSelf: 'stretch',
    marginTop: 3,
    marginHorizontal: 2,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.surfaceRaised,
  },
  ownBar: { backgroundColor: colors.brand },
  ownLabel: { color: colors.brand },
  axis: { flexDirection: 'row', justifyContent: 'center' },
}));
