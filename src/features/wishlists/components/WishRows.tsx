import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';

import { getSegmentPosition } from '@/components/ui/CardSegment';
import { useTabScrollRef } from '@/components/ui/useTabScrollRef';
import { VirtualList } from '@/components/ui/VirtualList';
import type { Wish, WishlistContents } from '@/domain/wishlists/wishlist';
import type { ValuedWish } from '@/domain/wishlists/wishValues';
import { getItemName } from '@/features/catalog/itemLabels';
import { useManualRefresh } from '@/features/sync/hooks/useManualRefresh';
import { getAddItemHref, getEditWishHref, getItemPath } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { MoveWishSheet } from './MoveWishSheet';
import { WishRow } from './WishRow';
import { type WishAction, WishSheet } from './WishSheet';
import { useWishRemoval } from '../hooks/useWishRemoval';

const CONDITION_BY_PRICE_TYPE = { new: 'sealed', used: 'opened' } as const;

type Props = {
  wishes: ValuedWish[];
  /** Every list, as the destinations of a move. */
  wishlists: WishlistContents[];
  header: ReactElement;
  placeholder: ReactElement;
};

/** The items of one list, and the sheets that act on an item. */
export function WishRows({ wishes, wishlists, header, placeholder }: Props): ReactElement {
  const router = useGuardedRouter();
  const listRef = useTabScrollRef<FlashListRef<ValuedWish>>();
  const { isRefreshing, onRefresh } = useManualRefresh();
  const removeWishes = useWishRemoval();
  const [sheet, setSheet] = useState<{ name: 'details' | 'move'; id: string } | null>(null);
  const sheetWish = wishes.find(({ wishItem }) => wishItem.id === sheet?.id);
  const closeSheet = (): void => setSheet(null);

  function runAction({ wishItem, catalogItem }: Wish, action: WishAction): void {
    const { id, priceType } = wishItem;
    closeSheet();
    switch (action) {
      case 'open':
        return router.push(getItemPath(wishItem));
      case 'edit':
        return router.push(getEditWishHref(id));
      case 'buy':
        return router.push(
          getAddItemHref(wishItem, { condition: CONDITION_BY_PRICE_TYPE[priceType] }),
        );
      case 'move':
        return setSheet({ name: 'move', id });
      case 'remove':
        return removeWishes({ name: getItemName(catalogItem ?? wishItem), wishItems: [wishItem] });
    }
  }

  return (
    <>
      <VirtualList
        ref={listRef}
        data={wishes}
        keyExtractor={({ wishItem }) => wishItem.id}
        renderItem={({ item: wish, index }) => (
          <WishRow
            wish={wish}
            {...getSegmentPosition(index, wishes.length)}
            onPress={() => setSheet({ name: 'details', id: wish.wishItem.id })}
            onAction={(action) => runAction(wish, action)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={placeholder}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
      />
      {sheetWish && sheet?.name === 'details' && (
        <WishSheet
          wish={sheetWish}
          onAction={(action) => runAction(sheetWish, action)}
          onClose={closeSheet}
        />
      )}
      {sheetWish && sheet?.name === 'move' && (
        <MoveWishSheet wish={sheetWish} wishlists={wishlists} onClose={closeSheet} />
      )}
    </>
  );
}
