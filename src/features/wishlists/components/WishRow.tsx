import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import FolderInput from 'lucide-react-native/icons/folder-input';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { SegmentPosition } from '@/components/ui/CardSegment';
import { ItemRow } from '@/components/ui/ItemRow';
import type { SwipeAction } from '@/components/ui/SwipeActions';
import { Typography } from '@/components/ui/Typography';
import { isLivePrice } from '@/domain/catalog/prices';
import type { Wish } from '@/domain/wishlists/wishlist';
import { valueWish } from '@/domain/wishlists/wishValues';
import { AnalystLine } from '@/features/analyst/components/AnalystLine';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { useItemCaption } from '@/features/catalog/hooks/useItemCaption';
import { getItemName } from '@/features/catalog/itemLabels';
import { formatPriceStatus } from '@/features/catalog/marketLabels';
import { formatMoney, joinFacts } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

import { formatTarget } from '../wishLabels';
import type { WishAction } from './WishSheet';

type Props = SegmentPosition & {
  wish: Wish;
  onPress: () => void;
  onAction: (action: WishAction) => void;
};

export function WishRow({ wish, onAction, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const exchange = useExchange();
  const { wishItem, catalogItem } = wish;
  const { priceType, targetPrice } = wishItem;
  const item = catalogItem ?? wishItem;
  const itemCaption = useItemCaption(item);
  const set = catalogItem?.kind === 'set' ? catalogItem : null;
  const { price, gapCents, isReached } = valueWish(wish, exchange);

  function getStatusText(): string | undefined {
    if (!price) return t('terms.noPrice');
    if (price.isEstimated) return t('terms.estimated');
    if (isReached) return t('wishlists.target.reached');
    if (gapCents === null) return undefined;
    return t('wishlists.target.remaining', { amount: formatMoney(gapCents, exchange.currency) });
  }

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

  const setTargetProps = {
    change: t('wishlists.target.set'),
    changeTone: 'accent',
    onPressChange: () => onAction('edit'),
  } as const;

  return (
    <ItemRow
      {...rowProps}
      thumbnail={<CatalogPicture item={item} />}
      title={getItemName(item)}
      subtitle={joinFacts([
        set?.status === 'retiring'
          ? joinFacts([set.refId, t('terms.status.retiring')])
          : itemCaption,
        priceType === 'used' && t('terms.priceType.used'),
      ])}
      extra={
        <>
          {!!price?.date && !isLivePrice(price, today) && (
            <Typography variant="footnote" tone="secondary">
              {formatPriceStatus(price, today)}
            </Typography>
          )}
          {targetPrice && (
            <Badge
              label={formatTarget(targetPrice, exchange)}
              icon={isReached ? BellRing : Bell}
              tone={isReached ? 'gain' : 'accent'}
              size="small"
            />
          )}
          {set && <AnalystLine set={set} priceType={priceType} />}
        </>
      }
      value={price ? formatMoney(price.cents, exchange.currency) : undefined}
      change={getStatusText()}
      changeTone={isReached ? 'gain' : 'secondary'}
      {...(!targetPrice && price && !price.isEstimated && setTargetProps)}
      swipeActions={swipeActions}
    />
  );
}
