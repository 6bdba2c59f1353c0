import { useLocalSearchParams } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemRow } from '@/components/ui/ItemRow';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { listMemberships } from '@/domain/wishlists/wishlist';
import { getItemCaption } from '@/features/catalog/itemLabels';
import { SearchScreen } from '@/features/search/components/SearchScreen';
import { getAddWishHref, getEditWishHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useTheme } from '@/theme';

import { useWishlistContents } from '../hooks/useWishlistContents';

/** The catalog search, with rows that add to the list `wishlistId`, or else to the first list. */
export function WishSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { colors } = useTheme();
  const { data: wishlists = [] } = useWishlistContents();
  const { wishlistId = wishlists[0]?.id } = useLocalSearchParams<{ wishlistId?: string }>();

  function getRowProps(item: CatalogItem): Partial<ComponentProps<typeof ItemRow>> {
    const membership = listMemberships(wishlists, item).find(
      ({ wishlist }) => wishlist.id === wishlistId,
    );
    const subtitle = getItemCaption(item);
    if (!membership) {
      return {
        subtitle,
        trailing: <Heart size={20} color={colors.textSecondary} />,
        onPress: () => router.push(getAddWishHref(item, { wishlistId })),
      };
    }
    return {
      'aria-selected': true,
      subtitle,
      trailing: <Heart size={20} color={colors.loss} fill={colors.loss} />,
      onPress: () => router.push(getEditWishHref(membership.wishItem.id)),
    };
  }

  return <SearchScreen title={t('wishlists.add')} getRowProps={getRowProps} />;
}
