import { useLocalSearchParams } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/components/ui/Banner';
import { containsItem, listMemberships } from '@/domain/wishlists/wishlist';
import { useCatalogItem } from '@/features/catalog/hooks/useCatalogItem';
import { FormFallback } from '@/features/forms/components/FormFallback';
import { addItemParamsSchema } from '@/features/forms/schemas/addItemParamsSchema';
import { getEditWishHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';

import { WishForm } from './WishForm';
import { useWishlistSnapshot } from '../hooks/useWishlistContents';
import { addWishItem } from '../services/editWishItems';

/** The query of `getAddWishHref`. An invalid value counts as absent. */
const paramsSchema = addItemParamsSchema
  .pick({ kind: true, refId: true, priceCents: true })
  .extend({ wishlistId: z.string().nullable().catch(null) });

export function AddWishScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { currency } = useExchange();
  const { kind, refId, wishlistId, priceCents } = paramsSchema.parse(useLocalSearchParams());
  const itemQuery = useCatalogItem(kind, refId);
  const listsQuery = useWishlistSnapshot(refId);
  const title = t('wishlists.add');
  const { data: catalogItem } = itemQuery;
  const { data: wishlists } = listsQuery;
  if (!catalogItem) return <FormFallback title={title} query={itemQuery} subject="catalog" />;
  if (!wishlists) return <FormFallback title={title} query={listsQuery} />;

  const selectableLists = wishlists.filter((wishlist) => !containsItem(wishlist, catalogItem));
  const initialList = selectableLists.find(({ id }) => id === wishlistId) ?? selectableLists[0];
  const targetPrice = priceCents ? { cents: priceCents, currency } : null;
  return (
    <WishForm
      title={title}
      item={catalogItem}
      wishlists={wishlists}
      selectableLists={selectableLists}
      initialValues={{ priceType: 'new', targetPrice, wishlistId: initialList?.id ?? null }}
      saveDetails={(runtime, details) => addWishItem(runtime, catalogItem, details)}
      notices={listMemberships(wishlists, catalogItem).map(({ wishlist, wishItem }) => (
        <Banner
          key={wishItem.id}
          icon={Heart}
          message={t('wishlists.form.alreadyOn', { list: wishlist.name })}
          action={{
            label: t('common.edit'),
            onPress: () => router.replace(getEditWishHref(wishItem.id)),
          }}
        />
      ))}
    />
  );
}
