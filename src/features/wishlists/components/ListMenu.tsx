import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { type Option, OptionSheet } from '@/components/ui/OptionSheet';
import type { WishlistContents } from '@/domain/wishlists/wishlist';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';

import { ListNameSheet } from './ListNameSheet';
import { ReorderListsSheet } from './ReorderListsSheet';
import { removeWishlist, renameWishlist } from '../services/editWishlists';

type ListAction = 'rename' | 'reorder' | 'delete';

type Props = { wishlist: WishlistContents; wishlists: WishlistContents[] };

/** The button that opens a list's actions, and the sheet of each action. */
export function ListMenu({ wishlist, wishlists }: Props): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<ListAction | 'menu' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const deleteCommand = useFormCommand(removeWishlist, { onSuccess: closeSheet });
  const { id, name, wishes } = wishlist;
  const options: Option<ListAction>[] = [
    { value: 'rename', label: t('wishlists.list.rename'), icon: Pencil },
    { value: 'reorder', label: t('wishlists.list.reorder'), icon: ArrowUpDown },
    { value: 'delete', label: t('wishlists.list.delete'), icon: Trash, isDestructive: true },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('wishlists.list.options', { name })}
        variant="plain"
        onPress={() => setOpenSheet('menu')}
      />
      <OptionSheet
        visible={openSheet === 'menu'}
        title={name}
        options={options.filter(({ value }) => value !== 'reorder' || wishlists.length > 1)}
        onSelect={(action) => setOpenSheet(action)}
        onClose={closeSheet}
      />
      {openSheet === 'rename' && (
        <ListNameSheet
          title={t('wishlists.list.rename')}
          submitLabel={t('common.save')}
          initialName={name}
          otherLists={wishlists.filter((otherList) => otherList.id !== id)}
          saveName={(runtime, newName) => renameWishlist(runtime, wishlist, newName)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'reorder' && <ReorderListsSheet wishlists={wishlists} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          visible
          title={t('wishlists.list.deleteTitle', { name })}
          message={t('wishlists.list.deleteMessage', { count: wishes.length })}
          confirmLabel={t('common.delete')}
          isDestructive
          loading={deleteCommand.isPending}
          error={deleteCommand.errorMessage}
          onConfirm={() => deleteCommand.run(id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
