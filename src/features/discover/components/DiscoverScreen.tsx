import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Calculator from 'lucide-react-native/icons/calculator';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useScrollContentStyle } from '@/components/ui/useScrollContentStyle';
import { useTabScrollRef } from '@/components/ui/useTabScrollRef';
import { getItemKey } from '@/domain/catalog/catalog';
import type { DiscoverListName, HighlightedSet } from '@/domain/catalog/highlights';
import { SimulatedPricesNote } from '@/features/catalog/components/SimulatedPricesNote';
import { useHighlightedSets } from '@/features/catalog/hooks/useHighlightedSets';
import { useOwnedSetCounts } from '@/features/portfolio/hooks/useOwnedCounts';
import { useManualRefresh } from '@/features/sync/hooks/useManualRefresh';
import { useWishedItemKeys } from '@/features/wishlists/hooks/useWishedItemKeys';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { createStyles } from '@/theme';

import { DiscoverControls } from './DiscoverControls';
import { DiscoverPlaceholder } from './DiscoverPlaceholder';
import { SetTile } from './SetTile';

/** In points at the default text size. A narrower window shows one column. */
const MIN_TWO_COLUMN_WIDTH = 290;

export function DiscoverScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const contentStyle = useScrollContentStyle();
  const listRef = useTabScrollRef<FlashListRef<HighlightedSet>>();
  const { width, fontScale } = useWindowDimensions();
  const { isRefreshing, onRefresh } = useManualRefresh();
  const [listName, setListName] = useState<DiscoverListName>('new');
  const { data: highlights } = useHighlightedSets(listName);
  const ownedCounts = useOwnedSetCounts();
  const wishedKeys = useWishedItemKeys();
  const columnCount = width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2;

  const actions = (
    <>
      <IconButton
        icon={Calculator}
        label={t('discover.openProfitChecker')}
        onPress={() => router.push('/profit-check')}
      />
      <IconButton
        icon={Trophy}
        label={t('leaderboard.title')}
        onPress={() => router.push('/leaderboard')}
      />
    </>
  );

  function renderTile({ set, gain }: HighlightedSet, index: number): ReactElement {
    const columnStyle = index % 2 === 0 ? styles.leftCell : styles.rightCell;
    return (
      <View style={[styles.cell, columnCount === 2 && columnStyle]}>
        <SetTile
          set={set}
          gain={gain}
          ownedCount={ownedCounts?.get(set.refId) ?? 0}
          isWished={wishedKeys.has(getItemKey(set))}
        />
      </View>
    );
  }

  return (
    <Screen
      scrollable={false}
      header={<TabHeader title={t('navigation.discover')} actions={actions} />}
    >
      <FlashList
        ref={listRef}
        data={highlights}
        numColumns={columnCount}
        keyExtractor={({ set }) => set.refId}
        renderItem={({ item, index }) => renderTile(item, index)}
        ListHeaderComponent={<DiscoverControls listName={listName} onChangeList={setListName} />}
        ListEmptyComponent={<DiscoverPlaceholder listName={listName} />}
        ListFooterComponent={highlights?.length ? SimulatedPricesNote : null}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  cell: { flexGrow: 1, paddingBottom: spacing.md },
  leftCell: { paddingRight: spacing.md / 2 },
  rightCell: { paddingLeft: spacing.md / 2 },
}));
