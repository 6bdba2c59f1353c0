import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { getItemKey } from '@/domain/catalog/catalog';
import { rankItemsByValue } from '@/domain/catalog/itemValues';
import type { ValuedHolding } from '@/domain/portfolio/portfolio';
import { CatalogItemRow } from '@/features/catalog/components/CatalogItemRow';
import { CatalogTile } from '@/features/catalog/components/CatalogTile';
import { findTotalMarker } from '@/features/portfolio/holdingLabels';
import { formatMoney } from '@/i18n/format';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

const TILE_COUNT = 6;

export function MostValuable({ holdings }: { holdings: ValuedHolding[] }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { currency } = useExchange();
  const topItems = useMemo(() => rankItemsByValue(holdings).slice(0, TILE_COUNT), [holdings]);
  const tiles = topItems.map(({ item, quantity, valueCents, holdings: itemHoldings }) => ({
    item,
    quantity,
    value: formatMoney(valueCents, currency),
    change: findTotalMarker(itemHoldings),
  }));
  const [firstTile] = tiles;
  if (!firstTile) return null;

  return (
    <>
      <SectionHeader
        title={t('today.mostValuable')}
        action={{
          label: t('navigation.collection'),
          onPress: () => router.navigate('/collection'),
        }}
      />
      {tiles.length === 1 ? (
        <CatalogItemRow {...firstTile} isFirst isLast />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.tiles}
        >
          {tiles.map((tile) => (
            <View key={getItemKey(tile.item)} style={styles.cell}>
              <CatalogTile {...tile} />
            </View>
          ))}
        </ScrollView>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The vertical margin and padding leave room for the tiles' shadows.
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginVertical: -spacing.md },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  cell: { width: 156 },
}));
