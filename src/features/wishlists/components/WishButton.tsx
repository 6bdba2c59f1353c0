import { type Href } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DividedRows } from '@/components/ui/DividedRows';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { listMemberships } from '@/domain/wishlists/wishlist';
import { joinFacts } from '@/i18n/format';
import { getAddWishHref, getEditWishHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';

import { useWishlistContents } from '../hooks/useWishlistContents';
import { useWishRemoval } from '../hooks/useWishRemoval';
import { formatTarget } from '../wishLabels';

/** The heart of a detail screen. It adds `item`, or shows the lists that already hold it. */
export function WishButton({ item }: { item: CatalogItem }): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const exchange = useExchange();
  const removeWishes = useWishRemoval();
  const { data: wishlists = [] } = useWishlistContents();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const memberships = listMemberships(wishlists, item);

  function openForm(href: Href): void {
    setIsSheetOpen(false);
    router.push(href);
  }

  function removeFromAllLists(): void {
    setIsSheetOpen(false);
    removeWishes({ name: item.name, wishItems: memberships.map(({ wishItem }) => wishItem) });
  }

  const openAddForm = (): void => openForm(getAddWishHref(item));
  if (memberships.length === 0) {
    return <IconButton icon={Heart} label={t('wishlists.add')} onPress={openAddForm} />;
  }

  const title = t('wishlists.heart.wished');
  return (
    <>
      <IconButton
        icon={Heart}
        label={title}
        tone="loss"
        isFilled
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet visible={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <View>
          <DividedRows>
            {memberships.map(({ wishlist, wishItem }) => (
              <ListRow
                key={wishItem.id}
                icon={Heart}
                title={wishlist.name}
                subtitle={joinFacts([
                  t(`wishlists.item.price.${wishItem.priceType}`),
                  formatTarget(wishItem.targetPrice, exchange),
                ])}
                onPress={() => openForm(getEditWishHref(wishItem.id))}
              />
            ))}
            <ListRow
              icon={ListPlus}
              title={t('wishlists.heart.addToAnother')}
              onPress={openAddForm}
            />
            <ListRow
              icon={HeartOff}
              title={t('wishlists.heart.remove', { count: memberships.length })}
              trailing={null}
              isDestructive
              onPress={removeFromAllLists}
            />
          </DividedRows>
        </View>
      </Sheet>
    </>
  );
}
