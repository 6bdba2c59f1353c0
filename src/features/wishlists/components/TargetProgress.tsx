import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { ValuedWish } from '@/domain/wishlists/wishValues';
import { formatPriceStatus } from '@/features/catalog/marketLabels';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';
import { createStyles } from '@/theme';

import { formatTarget } from '../wishLabels';

type Props = { wish: ValuedWish; onSetTarget: () => void };

/** A bar that fills as the price falls to the target, above the distance and the target. */
export function TargetProgress({ wish, onSetTarget }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();
  const { wishItem, price, priceStatus, gapCents, progress, isReached } = wish;

  function getStatusText(): string | null {
    if (priceStatus !== 'live') return formatPriceStatus(price, today);
    if (!gapCents) return isReached ? t('wishlists.target.reached') : null;
    const amount = formatMoney(Math.abs(gapCents), exchange.currency);
    return t(isReached ? 'wishlists.target.under' : 'wishlists.target.remaining', { amount });
  }

  const statusText = getStatusText();
  return (
    <View style={styles.container}>
      {progress !== null && (
        <View aria-hidden style={styles.track}>
          <View
            style={[
              styles.fill,
              isReached && styles.reachedFill,
              { width: `${Math.min(progress, 1) * 100}%` },
            ]}
          />
          <View style={[styles.targetMark, isReached && styles.reachedMark]} />
        </View>
      )}
      <View style={styles.labels}>
        {statusText !== null && (
          <Typography
            variant={isReached ? 'captionStrong' : 'footnote'}
            tone={isReached ? 'gain' : 'secondary'}
          >
            {statusText}
          </Typography>
        )}
        {wishItem.targetPrice ? (
          <Typography variant="footnote">{formatTarget(wishItem.targetPrice, exchange)}</Typography>
        ) : (
          <Touchable accessibilityRole="link" hitSlop={13} onPress={onSetTarget}>
            <Typography variant="captionStrong" tone="accent">
              {t('wishlists.target.set')}
            </Typography>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  container: { marginTop: spacing.xs },
  track: {
    height: 6,
    marginTop: spacing.xs,
    marginBottom: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
  reachedFill: { backgroundColor: colors.gain },
  targetMark: {
    position: 'absolute',
    top: -3,
    right: 0,
    width: 12,
    height: 12,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  reachedMark: { borderColor: colors.gain },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
