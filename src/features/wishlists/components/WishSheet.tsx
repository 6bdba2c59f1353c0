import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { Wish } from '@/domain/wishlist';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { getItemCaption, getItemName } from '@/features/catalog/itemLabels';
import { formatSetStatus } from '@/features/catalog/marketLabels';
import { joinFacts } from '@/i18n/format';
import { createStyles } from '@/theme';

import { TargetCard } from './TargetCard';

export type WishAction = 'open' | 'edit' | 'buy' | 'move' | 'remove';

type Props = { wish: Wish; onAction: (action: WishAction) => void; onClose: () => void };

export function WishSheet({ wish, onAction, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { wishItem, catalogItem } = wish;
  const item = catalogItem ?? wishItem;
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
      <Touchable
        accessibilityLabel={t('wishlists.item.open', { name })}
        onPress={() => onAction('open')}
        style={styles.header}
      >
        <CatalogPicture item={item} size={60} />
        <View style={styles.text}>
          <Typography variant="sectionTitle" numberOfLines={3}>
            {name}
          </Typography>
          <Typography variant="caption" tone="secondary">
            {joinFacts([
              getItemCaption(item),
              catalogItem?.kind === 'set' && formatSetStatus(catalogItem),
            ])}
          </Typography>
        </View>
        <Icon icon={ChevronRight} tone="secondary" />
      </Touchable>
      <TargetCard wish={wish} />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
}));
