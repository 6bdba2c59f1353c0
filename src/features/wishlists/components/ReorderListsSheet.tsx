import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DividedRows } from '@/components/ui/DividedRows';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { WishlistContents } from '@/domain/wishlists/wishlist';
import { useFormCommand } from '@/features/forms/hooks/useFormCommand';

import { moveWishlist } from '../services/editWishlists';

type Props = { wishlists: WishlistContents[]; onClose: () => void };

export function ReorderListsSheet({ wishlists, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const moveCommand = useFormCommand(moveWishlist, {});
  return (
    <Sheet
      visible
      title={t('wishlists.list.reorder')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {!!moveCommand.errorMessage && <Banner variant="error" message={moveCommand.errorMessage} />}
      <View>
        <DividedRows>
          {wishlists.map(({ id, name, wishes }, index) => (
            <ListRow
              key={id}
              title={name}
              subtitle={t('wishlists.itemCount', { count: wishes.length })}
              trailing={
                <>
                  <IconButton
                    icon={ArrowUp}
                    label={t('wishlists.list.moveUp', { name })}
                    variant="muted"
                    disabled={index === 0}
                    onPress={() => moveCommand.run({ id, index: index - 1 })}
                  />
                  <IconButton
                    icon={ArrowDown}
                    label={t('wishlists.list.moveDown', { name })}
                    variant="muted"
                    disabled={index === wishlists.length - 1}
                    onPress={() => moveCommand.run({ id, index: index + 1 })}
                  />
                </>
              }
            />
          ))}
        </DividedRows>
      </View>
    </Sheet>
  );
}
