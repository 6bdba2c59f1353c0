import Heart from 'lucide-react-native/icons/heart';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { ChipTabs } from '@/components/ui/ChipTabs';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { ListHeader } from '@/components/ui/ListHeader';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { sortWishes, valueWish } from '@/domain/wishlists/wishValues';
import { PermissionBanner } from '@/features/notifications/components/PermissionBanner';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { formatCount, joinFacts } from '@/i18n/format';
import { getWishSearchHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useLinkParam } from '@/runtime/navigation/useLinkParam';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';
import { createStyles } from '@/theme';

import { ListMenu } from './ListMenu';
import { ListNameSheet } from './ListNameSheet';
import { ListSummary } from './ListSummary';
import { WishRows } from './WishRows';
import { useWishlistContents } from '../hooks/useWishlistContents';
import { createWishlist } from '../services/editWishlists';

export function WishlistsScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const exchange = useExchange();
  const today = useToday();
  const { data: wishlists = [], isPending, isFetching, isError, refetch } = useWishlistContents();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  useLinkParam('wishlistId', setSelectedId);
  const [isCreating, setIsCreating] = useState(false);
  const wishlist = wishlists.find(({ id }) => id === selectedId) ?? wishlists[0];
  // Pins the fallback selection, so that reordering the lists does not change it. During a reload,
  // `selectedId` may be that of a new list.
  if (wishlist && wishlist.id !== selectedId && !isFetching) setSelectedId(wishlist.id);
  const valuedWishes = useMemo(
    () => sortWishes(wishlist?.wishes.map((wish) => valueWish(wish, exchange, today)) ?? []),
    [wishlist, exchange, today],
  );

  const openSearch = (): void => router.push(getWishSearchHref(wishlist?.id));
  const createAction = { label: t('wishlists.list.new'), onPress: () => setIsCreating(true) };

  function renderPlaceholder(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (isPending) return <ListSkeleton />;
    const textKey = wishlist ? 'emptyList' : 'empty';
    return (
      <EmptyState
        artwork={<BadgedIllustration icon={Heart} />}
        title={t(`wishlists.${textKey}.title`)}
        message={t(`wishlists.${textKey}.message`)}
        action={{ label: t('wishlists.find'), icon: Search, onPress: openSearch }}
        secondaryAction={wishlist ? undefined : createAction}
      />
    );
  }

  const listHeader = (
    <ListHeader>
      <SyncStatus />
      {wishlist && (
        <ChipTabs
          options={wishlists.map(({ id, name, wishes }) => ({
            value: id,
            label: joinFacts([name, formatCount(wishes.length)]),
          }))}
          value={wishlist.id}
          onChange={setSelectedId}
        />
      )}
      {wishlist && (
        <View style={styles.summaryRow}>
          <ListSummary wishes={valuedWishes} />
          <ListMenu wishlist={wishlist} wishlists={wishlists} />
        </View>
      )}
      {valuedWishes.length > 0 && <PermissionBanner />}
    </ListHeader>
  );

  return (
    <Screen
      scrollable={false}
      header={
        <TabHeader
          title={t('navigation.wishlists')}
          actions={
            <>
              {wishlist && <IconButton icon={ListPlus} {...createAction} />}
              <IconButton icon={Plus} label={t('wishlists.add')} onPress={openSearch} />
            </>
          }
        />
      }
    >
      <WishRows
        wishes={valuedWishes}
        wishlists={wishlists}
        header={listHeader}
        placeholder={renderPlaceholder()}
      />
      {isCreating && (
        <ListNameSheet
          title={t('wishlists.list.new')}
          submitLabel={t('wishlists.list.create')}
          otherLists={wishlists}
          saveName={createWishlist}
          onSaved={({ id }) => setSelectedId(id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The negative margins align the menu's icon, not its touch target, with the list.
  summaryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
    marginRight: -spacing.sm,
  },
}));
