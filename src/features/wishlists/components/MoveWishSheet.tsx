import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { DividedRows } from '@/components/ui/DividedRows';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import type { Wish, Wishlist, WishlistContents } from '@/domain/wishlists/wishlist';
import { getItemName } from '@/features/catalog/itemLabels';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';

import { ListNameSheet } from './ListNameSheet';
import { DuplicateWishError, saveWishItem } from '../services/editWishItems';

type Props = { wish: Wish; wishlists: WishlistContents[]; onClose: () => void };

export function MoveWishSheet({ wish, wishlists, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { wishItem, catalogItem } = wish;
  const [isNamingList, setIsNamingList] = useState(false);

  function confirmMove(listName: string): void {
    onClose();
    showToast({ message: t('wishlists.item.moved', { list: listName }) });
  }

  const {
    run: moveToList,
    error,
    errorMessage,
  } = useFormCommand(
    (runtime, destination: Wishlist) => saveWishItem(runtime, wishItem, destination),
    { isSingleUse: true, onSuccess: (_result, { name }) => confirmMove(name) },
  );

  if (isNamingList) {
    return (
      <ListNameSheet
        title={t('wishlists.list.new')}
        submitLabel={t('wishlists.item.createAndMove')}
        otherLists={wishlists}
        saveName={(runtime, name) => saveWishItem(runtime, wishItem, { name })}
        onSaved={(_result, name) => confirmMove(name)}
        onClose={onClose}
      />
    );
  }

  const failureMessage =
    error instanceof DuplicateWishError
      ? t('wishlists.item.duplicate', {
          name: getItemName(catalogItem ?? wishItem),
          list: error.listName,
        })
      : errorMessage;
  const otherLists = wishlists.filter(({ id }) => id !== wishItem.wishlistId);
  return (
    <Sheet
      visible
      title={t('wishlists.item.moveTitle')}
      onClose={onClose}
      footer={failureMessage && <Banner variant="error" message={failureMessage} />}
    >
      <View>
        <DividedRows>
          {otherLists.map((wishlist) => (
            <ListRow
              key={wishlist.id}
              icon={Heart}
              title={wishlist.name}
              subtitle={t('wishlists.itemCount', { count: wishlist.wishes.length })}
              trailing={null}
              onPress={() => moveToList(wishlist)}
            />
          ))}
          <ListRow
            icon={Plus}
            title={t('wishlists.list.new')}
            onPress={() => setIsNamingList(true)}
          />
        </DividedRows>
      </View>
    </Sheet>
  );
}
