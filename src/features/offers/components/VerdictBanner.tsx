import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import type { BuyAdvice } from '@/domain/valuation/buyAdvice';
import { formatBuyLimit } from '@/features/catalog/buyLimitLabels';
import { getVerdictTone, VERDICT_ICONS } from '@/features/catalog/components/VerdictBadge';
import { useExchange } from '@/runtime/useExchange';
import { createStyles, getToneColors, useTheme } from '@/theme';

import { formatVerdictReason } from '../verdictReason';

/** The verdict, the buy limit and the reason. */
export function VerdictBanner({ advice }: { advice: BuyAdvice }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currency } = useExchange();
  const { code } = advice;
  const isBuy = code === 'BUY';
  const tone = getVerdictTone(advice);
  const backgroundColor = getToneColors(useTheme().colors, tone).background;
  const limitText = formatBuyLimit(advice, currency, isBuy ? 'afterBuy' : 'sentence');

  return (
    <View accessible aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <View style={[styles.headline, !isBuy && styles.spread]}>
        <View style={styles.verdict}>
          <Typography variant={code === 'LOW_DATA' ? 'title' : 'screenTitle'} tone={tone}>
            {t(`terms.verdict.${code}`)}
          </Typography>
          <View style={styles.icon}>
            <Icon icon={VERDICT_ICONS[code]} tone={tone} size={ICON_SIZE} />
          </View>
        </View>
        {limitText !== null && (
          <Typography variant={isBuy ? 'title' : 'captionStrong'} tone={tone}>
            {limitText}
          </Typography>
        )}
      </View>
      <Typography variant="label" tone={tone}>
        {formatVerdictReason(advice, currency)}
      </Typography>
    </View>
  );
}

const ICON_SIZE = 26;

const useStyles = createStyles(({ spacing, radii }) => ({
  banner: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  spread: { justifyContent: 'space-between' },
  // The icon is out of the flow, so that the verdict's text sets the baseline.
  verdict: { justifyContent: 'center', paddingLeft: ICON_SIZE + 6 },
  icon: { position: 'absolute', left: 0 },
}));
