import FolderInput from 'lucide-react-native/icons/folder-input';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardSegment, type SegmentPosition } from '@/components/ui/CardSegment';
import {
  getSwipeAccessibilityProps,
  type SwipeAction,
  SwipeActions,
} from '@/components/ui/SwipeActions';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import type { ValuedWish } from '@/domain/wishlists/wishValues';
import { AnalystLine } from '@/features/analyst/components/AnalystLine';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { useItemCaption } from '@/features/catalog/hooks/useItemCaption';
import { getItemName } from '@/features/catalog/itemLabels';
import { formatSetStatus } from '@/features/catalog/marketLabels';
import { formatMoney, joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

import { TargetProgress } from './TargetProgress';
import type { WishAction } from './WishSheet';

const PICTURE_SIZE = 72;

type Props = SegmentPosition & {
  wish: ValuedWish;
  onPress: () => void;
  onAction: (action: WishAction) => void;
};

export function WishRow({ wish, onPress, onAction, ...position }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currency } = useExchange();
  const isCompact = useIsCompact();
  const { wishItem, catalogItem, price } = wish;
  const item = catalogItem ?? wishItem;
  const itemCaption = useItemCaption(item);
  const set = catalogItem?.kind === 'set' ? catalogItem : null;
  const isRetiring = set?.status === 'retiring';

  const swipeActions: SwipeAction[] = [
    {
      label: t('wishlists.item.boughtShort'),
      icon: ShoppingBag,
      tone: 'gain',
      onPress: () => onAction('buy'),
    },
    {
      label: t('wishlists.item.move'),
      icon: FolderInput,
      tone: 'accent',
      onPress: () => onAction('move'),
    },
    {
      label: t('wishlists.item.remove'),
      icon: Trash,
      tone: 'loss',
      onPress: () => onAction('remove'),
    },
  ];

  const targetProgress = <TargetProgress wish={wish} onSetTarget={() => onAction('edit')} />;

  return (
    <CardSegment {...position}>
      <SwipeActions actions={swipeActions} recyclingKey={wishItem.id}>
        <Touchable
          {...getSwipeAccessibilityProps(swipeActions)}
          onPress={onPress}
          style={styles.row}
        >
          <View style={styles.columns}>
            <CatalogPicture item={item} size={PICTURE_SIZE} />
            <View style={styles.text}>
              <View style={!isCompact && styles.heading}>
                <Typography variant="bodyStrong" numberOfLines={2} style={styles.name}>
                  {getItemName(item)}
                </Typography>
                {price && (
                  <Typography variant="bodyStrong" tabular>
                    {formatMoney(price.cents, currency)}
                  </Typography>
                )}
              </View>
              <View style={styles.caption}>
                <Typography variant="caption" tone="secondary" numberOfLines={1}>
                  {joinFacts([
                    wishItem.priceType === 'used' && t('terms.priceType.used'),
                    isRetiring ? set.refId : itemCaption,
                  ])}
                </Typography>
                {isRetiring && (
                  <Typography variant="label" tone="watch">
                    {formatSetStatus(set)}
                  </Typography>
                )}
              </View>
              {!isCompact && targetProgress}
              {set && <AnalystLine set={set} priceType={wishItem.priceType} />}
            </View>
          </View>
          {isCompact && targetProgress}
        </Touchable>
      </SwipeActions>
    </CardSegment>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { gap: spacing.xs, padding: 14 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 1 },
  heading: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  name: { flexShrink: 1 },
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
