import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import type { TierShare } from '@/domain/valuation/outlook';
import { formatPercent } from '@/i18n/format';
import { BRICK_COLORS, createStyles } from '@/theme';

const TIER_COLORS = {
  A: BRICK_COLORS.yellow,
  B: BRICK_COLORS.blue,
  C: BRICK_COLORS.slate,
  D: BRICK_COLORS.red,
};

export function TierMix({ shares }: { shares: TierShare[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const segments = shares.map(({ tier, percent }) => ({
    label: tier ? t('investor.tier', { tier }) : t('investor.outlook.noTier'),
    backgroundColor: tier ? TIER_COLORS[tier] : BRICK_COLORS.grey,
    percent,
  }));

  return (
    <>
      <Typography variant="captionStrong" accessibilityRole="header">
        {t('investor.outlook.tierMix')}
      </Typography>
      <View aria-hidden style={styles.bar}>
        {segments.map(({ label, backgroundColor, percent }) => (
          <View key={label} style={[styles.segment, { flexGrow: percent, backgroundColor }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ label, backgroundColor, percent }) => (
          <View key={label} accessible style={styles.entry}>
            <View style={[styles.marker, { backgroundColor }]} />
            <Typography variant="caption" tone="secondary">
              {label}
            </Typography>
            <Typography variant="captionStrong">{formatPercent(percent)}</Typography>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  bar: { height: 12, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radii.pill },
  segment: { flexBasis: 2 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  entry: {
    minWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingRight: spacing.sm,
  },
  marker: { width: 10, height: 10, borderRadius: radii.pill },
}));
