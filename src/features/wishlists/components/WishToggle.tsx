import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import type { ItemSummary } from '@/domain/catalog/catalog';
import { listMemberships } from '@/domain/wishlists/wishlist';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { playHaptic } from '@/services/haptics';
import { createStyles } from '@/theme';

import { WishMark } from './WishMark';
import { useWishlistContents } from '../hooks/useWishlistContents';
import { useWishRemoval } from '../hooks/useWishRemoval';
import { addQuickWish } from '../services/addQuickWish';

/** The heart of a tile. One tap puts `item` on the first list, or takes it off every list. */
export function WishToggle({ item }: { item: ItemSummary }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { data: wishlists = [] } = useWishlistContents();
  const removeWishes = useWishRemoval();
  const addCommand = useCommand(addQuickWish, {
    onSuccess: (wishlist) =>
      showToast({ message: t('wishlists.form.saved', { list: wishlist.name }) }),
  });
  const wishItems = listMemberships(wishlists, item).map(({ wishItem }) => wishItem);
  const isWished = wishItems.length > 0;

  function toggleWish(): void {
    playHaptic('selection');
    if (isWished) removeWishes({ name: item.name, wishItems });
    else addCommand.run(item);
  }

  return (
    <Touchable
      accessibilityRole="checkbox"
      accessibilityLabel={t('wishlists.heart.add', { name: item.name })}
      aria-checked={isWished}
      onPress={toggleWish}
      style={styles.target}
    >
      <WishMark isWished={isWished} />
    </Touchable>
  );
}

const useStyles = createStyles(({ touchTarget }) => ({
  target: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
