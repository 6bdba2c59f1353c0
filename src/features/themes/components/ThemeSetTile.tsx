import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { getUnitPrice } from '@/domain/catalog/prices';
import { isOwned } from '@/domain/completion/checklist';
import type { ThemeEntry } from '@/domain/completion/themeChecklist';
import type { Exchange } from '@/domain/money/exchange';
import { sumHoldings } from '@/domain/portfolio/portfolio';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { formatTilePrice } from '@/features/completion/completionLabels';
import { OwnedMark } from '@/features/completion/components/OwnedMark';
import { WishToggle } from '@/features/wishlists/components/WishToggle';
import { i18n } from '@/i18n';
import { formatMoney, formatQuantity } from '@/i18n/format';
import { getItemPath } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

/** An owned set shows the value of its records, so that the tiles sum to the owned value. */
function formatAmount(entry: ThemeEntry, exchange: Exchange): string {
  if (!isOwned(entry)) {
    const price = getUnitPrice(entry.set, 'new', exchange);
    return price ? formatTilePrice(price, exchange.currency) : i18n.t('terms.noPrice');
  }
  const { valueCents, copyCount, estimatedCount, unpricedCount } = sumHoldings(entry.holdings);
  if (copyCount === 0) return i18n.t('themes.inCompleteSeries');
  if (unpricedCount === copyCount) return i18n.t('terms.noPrice');
  if (entry.holdings.some(({ ownedItem }) => ownedItem.ownValue)) {
    return i18n.t('themes.ownValue', { amount: formatMoney(valueCents, exchange.currency) });
  }
  return formatTilePrice({ cents: valueCents, isEstimated: estimatedCount > 0 }, exchange.currency);
}

type Props = { entry: ThemeEntry };

export const ThemeSetTile = memo(function ThemeSetTile({ entry }: Props): ReactElement {
  const styles = useStyles();
  const router = useGuardedRouter();
  const exchange = useExchange();
  const { set } = entry;
  const quantityText = formatQuantity(entry.copyCount);

  return (
    <>
      <Card onPress={() => router.push(getItemPath(set))} style={styles.tile}>
        <View style={styles.picture}>
          <CatalogPicture item={set} size="tile" />
        </View>
        <View style={styles.text}>
          <Typography variant="captionStrong" numberOfLines={2} style={styles.name}>
            {set.name}
          </Typography>
          <Typography variant="footnote" tone="secondary">
            {formatAmount(entry, exchange)}
          </Typography>
        </View>
        {isOwned(entry) && (
          <View style={styles.marks}>
            <OwnedMark />
            {quantityText !== null && <Badge label={quantityText} tone="inverse" size="small" />}
          </View>
        )}
      </Card>
      {/* A screen reader cannot reach a control that is nested in the card's button. */}
      {!isOwned(entry) && (
        <View style={styles.wish}>
          <WishToggle item={set} />
        </View>
      )}
    </>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  tile: { flexGrow: 1, gap: 0, padding: spacing.xs, borderRadius: 18 },
  picture: { aspectRatio: 1.08 },
  text: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    padding: spacing.xs,
    paddingTop: 6,
  },
  name: { fontSize: 12, lineHeight: 15, letterSpacing: -0.1 },
  marks: {
    position: 'absolute',
    top: 9,
    left: 9,
    right: 9,
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  wish: { position: 'absolute', top: 0, right: 0 },
}));
