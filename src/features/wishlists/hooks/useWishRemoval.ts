import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import type { WishItem } from '@/domain/wishlists/wishlist';
import { restoreWishItems } from '@/features/catalog/services/restoreWishItems';
import { useCommand } from '@/features/forms/hooks/useCommand';

import { removeWishItems } from '../services/editWishItems';

interface WishRemoval {
  /** The item's name, for the confirmation. */
  name: string;
  wishItems: WishItem[];
}

/** Returns a function that removes wish items at once, and offers to undo that. */
export function useWishRemoval(): (removal: WishRemoval) => void {
  const { t } = useTranslation();
  const restoreCommand = useCommand(restoreWishItems);
  const removeCommand = useCommand(
    (runtime, { wishItems }: WishRemoval) => removeWishItems(runtime, wishItems),
    {
      onSuccess: (_result, { name, wishItems }) =>
        showToast({
          message: t('wishlists.item.removed', { name }),
          action: { label: t('common.undo'), onPress: () => restoreCommand.run(wishItems) },
        }),
    },
  );
  return removeCommand.run;
}
