import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { getItemKey } from '@/domain/catalog/catalog';
import type { WishItem } from '@/domain/wishlists/wishlist';
import { restoreWishItems } from '@/features/catalog/services/restoreWishItems';
import { useCommand } from '@/features/forms/hooks/useCommand';

/** Returns a function that confirms `addOwnedItems`. Its Undo restores `fulfilledItems` only. */
export function useAddedToast(): (message: string, fulfilledItems: WishItem[]) => void {
  const { t } = useTranslation();
  const restoreCommand = useCommand(restoreWishItems, {
    onSuccess: () => showToast({ message: t('wishlists.fulfilled.restored') }),
  });

  return (message, fulfilledItems) => {
    const count = new Set(fulfilledItems.map(getItemKey)).size;
    if (count === 0) return showToast({ message });
    showToast({
      message: `${message}\n${t('wishlists.fulfilled.removed', { count })}`,
      action: { label: t('common.undo'), onPress: () => restoreCommand.run(fulfilledItems) },
    });
  };
}
