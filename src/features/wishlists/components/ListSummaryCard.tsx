import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { type Stat, StatRow } from '@/components/ui/StatRow';
import { Typography } from '@/components/ui/Typography';
import type { WishlistContents } from '@/domain/wishlists/wishlist';
import { sumWishes } from '@/domain/wishlists/wishValues';
import { formatPriceCounts } from '@/features/portfolio/holdingLabels';
import { formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

import { ListMenu } from './ListMenu';

type Props = { wishlist: WishlistContents; wishlists: WishlistContents[] };

export function ListSummaryCard({ wishlist, wishlists }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const exchange = useExchange();
  const itemCount = wishlist.wishes.length;
  const totals = sumWishes(wishlist.wishes, exchange);
  const { priceCents, unpricedCount, targetCount, reachedCount } = totals;

  const priceStat: Stat = {
    label: t('wishlists.totals.price'),
    value: unpricedCount < itemCount ? formatMoney(priceCents, exchange.currency) : null,
    caption: formatPriceCounts(totals),
  };
  const targetStat: Stat = {
    label: t('wishlists.totals.reached'),
    value:
      targetCount > 0
        ? t('wishlists.totals.reachedCount', { reachedCount, targetCount })
        : t('wishlists.totals.noTargets'),
    tone: reachedCount > 0 ? 'gain' : 'secondary',
  };

  return (
    <Card>
      <View style={styles.titleRow}>
        <Typography variant="heading" accessibilityRole="header" style={styles.name}>
          {wishlist.name}
        </Typography>
        <View style={styles.menu}>
          <ListMenu wishlist={wishlist} wishlists={wishlists} />
        </View>
      </View>
      {itemCount > 0 && (
        <>
          <Divider />
          <StatRow size="large" stats={[priceStat, targetStat]} />
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  menu: { marginVertical: -spacing.md, marginRight: -spacing.sm },
}));
