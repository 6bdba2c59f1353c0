import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ItemHeader } from '@/components/ui/ItemHeader';
import { Sheet } from '@/components/ui/Sheet';
import type { ValuedWish } from '@/domain/wishlists/wishValues';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { useItemCaption } from '@/features/catalog/hooks/useItemCaption';
import { getItemName } from '@/features/catalog/itemLabels';
import { formatSetStatus } from '@/features/catalog/marketLabels';
import { joinFacts } from '@/i18n/format';

import { TargetCard } from './TargetCard';

export type WishAction = 'open' | 'edit' | 'buy' | 'move' | 'remove';

type Props = { wish: ValuedWish; onAction: (action: WishAction) => void; onClose: () => void };

export function WishSheet({ wish, onAction, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { wishItem, catalogItem } = wish;
  const item = catalogItem ?? wishItem;
  const itemCaption = useItemCaption(item);
  const name = getItemName(item);

  const actions = (
    <>
      <Button
        label={t('wishlists.item.bought')}
        icon={ShoppingBag}
        onPress={() => onAction('buy')}
      />
      <ButtonRow>
        <Button
          label={t(wishItem.targetPrice ? 'wishlists.target.edit' : 'wishlists.target.set')}
          variant="secondary"
          onPress={() => onAction('edit')}
        />
        <Button
          label={t('wishlists.item.move')}
          variant="secondary"
          onPress={() => onAction('move')}
        />
        <Button
          label={t('wishlists.item.remove')}
          variant="destructive"
          onPress={() => onAction('remove')}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet visible onClose={onClose} footer={actions}>
      <ItemHeader
        picture={<CatalogPicture item={item} size={60} />}
        name={name}
        caption={joinFacts([
          itemCaption,
          catalogItem?.kind === 'set' && formatSetStatus(catalogItem),
        ])}
        accessibilityLabel={t('wishlists.item.open', { name })}
        onPress={() => onAction('open')}
      />
      <TargetCard wish={wish} />
    </Sheet>
  );
}
