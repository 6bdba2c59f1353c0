import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { containsItem } from '@/domain/wishlists/wishlist';
import { FormFallback } from '@/features/forms/components/FormFallback';

import { WishForm } from './WishForm';
import { useWishlistSnapshot } from '../hooks/useWishlistContents';
import { saveWishDetails } from '../services/editWishItems';

export function EditWishScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useWishlistSnapshot(id);
  const title = t('wishlists.form.editTitle');
  const { data: wishlists } = query;
  if (!wishlists) return <FormFallback title={title} query={query} />;
  const wish = wishlists.flatMap(({ wishes }) => wishes).find(({ wishItem }) => wishItem.id === id);
  if (!wish) return <Redirect href="/wishlists" />;

  const { wishItem, catalogItem } = wish;
  return (
    <WishForm
      title={title}
      item={catalogItem ?? wishItem}
      wishlists={wishlists}
      selectableLists={wishlists.filter(
        (wishlist) => wishlist.id === wishItem.wishlistId || !containsItem(wishlist, wishItem),
      )}
      initialValues={wishItem}
      saveDetails={(runtime, details) => saveWishDetails(runtime, wishItem, details)}
    />
  );
}
