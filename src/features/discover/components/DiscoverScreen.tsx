import Calculator from 'lucide-react-native/icons/calculator';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useTabScrollRef } from '@/components/ui/useTabScrollRef';
import { getItemKey } from '@/domain/catalog/catalog';
import type { HighlightedSet } from '@/domain/catalog/highlights';
import { ItemList, type ItemListRef } from '@/features/catalog/components/ItemList';
import { SimulatedPricesNote } from '@/features/catalog/components/SimulatedPricesNote';
import { useOwnedSetCounts } from '@/features/portfolio/hooks/useOwnedCounts';
import { useManualRefresh } from '@/features/sync/hooks/useManualRefresh';
import { useWishedItemKeys } from '@/features/wishlists/hooks/useWishedItemKeys';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { DiscoverControls } from './DiscoverControls';
import { DiscoverPlaceholder } from './DiscoverPlaceholder';
import { SetTile } from './SetTile';
import { useDiscoverList } from '../hooks/useDiscoverList';

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const listRef = useTabScrollRef<ItemListRef<HighlightedSet>>();
  const { isRefreshing, onRefresh } = useManualRefresh();
  const list = useDiscoverList();
  const ownedCounts = useOwnedSetCounts();
  const wishedKeys = useWishedItemKeys();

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

  return (
    <Screen
      scrollable={false}
      header={<TabHeader title={t('navigation.discover')} actions={actions} />}
    >
      <ItemList
        ref={listRef}
        layout="grid"
        items={list.rows}
        keyExtractor={({ set }) => set.refId}
        renderItem={(highlight) => (
          <SetTile
            highlight={highlight}
            ownedCount={ownedCounts?.get(highlight.set.refId) ?? 0}
            isWished={wishedKeys.has(getItemKey(highlight.set))}
          />
        )}
        header={<DiscoverControls list={list} />}
        placeholder={<DiscoverPlaceholder list={list} />}
        footer={list.rows.length > 0 && <SimulatedPricesNote />}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
      />
    </Screen>
  );
}
