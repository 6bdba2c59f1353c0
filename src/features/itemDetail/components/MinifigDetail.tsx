import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Typography } from '@/components/ui/Typography';
import { getDisplayNumber } from '@/domain/catalog/catalog';
import { findPricingSet } from '@/domain/catalog/prices';
import { sumQuantities } from '@/domain/collection/itemCounts';
import { isStandalone } from '@/domain/collection/ownedMinifigs';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { MarketPriceStats } from '@/features/catalog/components/MarketPriceStats';
import { SimulatedPricesNote } from '@/features/catalog/components/SimulatedPricesNote';
import { SourcePricePanel } from '@/features/investor/components/SourcePricePanel';
import { OwnedCopies } from '@/features/ownedItems/components/OwnedCopies';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useManualRefresh } from '@/features/sync/hooks/useManualRefresh';
import { WishButton } from '@/features/wishlists/components/WishButton';
import { formatCount, joinFacts } from '@/i18n/format';
import { getAddItemHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { createStyles, useTheme } from '@/theme';

import { MinifigSets } from './MinifigSets';
import type { MinifigDetailData } from '../hooks/useMinifigDetail';

const PICTURE_HEIGHT = 200;

export function MinifigDetail({ minifig, sets, copies }: MinifigDetailData): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { radii } = useTheme();
  const { isRefreshing, onRefresh } = useManualRefresh();
  const inSetsCount = sumQuantities(copies.filter((entry) => !isStandalone(entry)));
  const ownedStat = {
    label: t('minifigs.detail.owned'),
    value: formatCount(sumQuantities(copies)),
    caption: inSetsCount > 0 ? t('minifigs.detail.ownedInSets', { count: inSetsCount }) : undefined,
  };

  return (
    <Screen
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      header={
        <StackHeader title={getDisplayNumber(minifig)} actions={<WishButton item={minifig} />} />
      }
      footer={
        <Button
          label={t('catalog.detail.addToCollection')}
          onPress={() => router.push(getAddItemHref(minifig))}
        />
      }
    >
      <CatalogPicture item={minifig} size={PICTURE_HEIGHT} radius={radii.valueCard} />
      <View style={styles.summary}>
        <Typography variant="title" accessibilityRole="header">
          {minifig.name}
        </Typography>
        <View style={styles.captionRow}>
          {minifig.exclusive && (
            <Badge label={t('catalog.detail.exclusive')} tone="watch" icon={Star} />
          )}
          <Typography variant="caption" tone="secondary" style={styles.caption}>
            {joinFacts([
              t(minifig.exclusive ? 'minifigs.detail.exclusiveNote' : 'minifigs.detail.kind'),
              minifig.series,
            ])}
          </Typography>
        </View>
      </View>
      <SyncStatus />
      {minifig.isWithdrawn && <Banner variant="warning" message={t('minifigs.detail.withdrawn')} />}
      <Card>
        <MarketPriceStats item={minifig} trailingStats={[ownedStat]} />
      </Card>
      <OwnedCopies item={minifig} />
      <MinifigSets sets={sets} copies={copies} />
      <SourcePricePanel item={minifig} pricingSet={findPricingSet(minifig, sets)} />
      <SimulatedPricesNote />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { gap: spacing.xs, paddingVertical: 2 },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1 },
}));
