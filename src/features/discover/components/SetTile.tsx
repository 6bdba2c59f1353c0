import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import type { HighlightedSet } from '@/domain/catalog/highlights';
import { getUnitPrice } from '@/domain/catalog/prices';
import { getVerdict } from '@/domain/valuation/verdict';
import { AnalystLine } from '@/features/analyst/components/AnalystLine';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { VerdictBadge } from '@/features/catalog/components/VerdictBadge';
import { formatGain, formatGainPeriod, formatPriceNote } from '@/features/catalog/marketLabels';
import { formatMoney, formatPercentChange, joinFacts } from '@/i18n/format';
import { getItemPath } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';
import { createStyles, getChangeTone, useTheme } from '@/theme';

import { formatTileCaption } from '../formatTileCaption';

export const TILE_PICTURE_HEIGHT = 118;

type Props = HighlightedSet & { ownedCount: number; isWished: boolean };

export function SetTile({ set, gain, ownedCount, isWished }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const today = useToday();
  const exchange = useExchange();
  const caption = formatTileCaption(set);
  const price = getUnitPrice(set, 'new', exchange);
  const priceNote = formatPriceNote(set, price, today);
  const gainPeriod = gain && formatGainPeriod(gain, today);
  const verdictCode = getVerdict(set, exchange).code;

  return (
    <Card onPress={() => router.push(getItemPath(set))} style={styles.tile}>
      <View style={styles.picture}>
        <CatalogPicture item={set} size="tile" />
      </View>
      <View style={styles.text}>
        <Typography variant={isCompact ? 'captionStrong' : 'bodyStrong'} numberOfLines={3}>
          {set.name}
        </Typography>
        <Typography variant="footnote" tone="secondary" numberOfLines={3}>
          {isCompact ? `${set.refId}\n${caption}` : joinFacts([set.refId, caption])}
        </Typography>
        {gain && (
          <Typography variant="captionStrong" tone={getChangeTone(gain.percent)}>
            {gainPeriod ? formatPercentChange(gain.percent) : formatGain(gain, today)}
          </Typography>
        )}
        {gainPeriod !== null && (
          <Typography variant="micro" tone="secondary">
            {gainPeriod}
          </Typography>
        )}
        <AnalystLine set={set} />
        <View style={styles.pricing}>
          {priceNote !== null && (
            <Typography variant="micro" tone="secondary">
              {priceNote}
            </Typography>
          )}
          {price && (
            <View style={styles.priceRow}>
              <Typography variant="bodyStrong">
                {formatMoney(price.cents, exchange.currency)}
              </Typography>
              {/* Nearly every new or upcoming set has low data, so that verdict is left out. */}
              {verdictCode !== 'LOW_DATA' && <VerdictBadge code={verdictCode} size="small" />}
            </View>
          )}
        </View>
      </View>
      <View style={styles.marks}>
        {ownedCount > 0 && (
          <Badge
            icon={Check}
            tone="inverse"
            size="small"
            label={t('discover.owned', { count: ownedCount })}
          />
        )}
        {isWished && (
          <View
            accessibilityRole="image"
            accessibilityLabel={t('discover.wished')}
            style={styles.heart}
          >
            <Heart size={13} color={colors.loss} fill={colors.loss} />
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  tile: { flexGrow: 1, gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.md },
  picture: { height: TILE_PICTURE_HEIGHT },
  text: { flexGrow: 1, gap: 1, paddingHorizontal: spacing.xs },
  pricing: { marginTop: 'auto', gap: 2, paddingTop: spacing.sm },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  marks: {
    position: 'absolute',
    top: 14,
    left: 14,
    right: 14,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
  },
  heart: {
    marginLeft: 'auto',
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
