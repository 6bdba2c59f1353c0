import { type Href } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SegmentPosition } from '@/components/ui/CardSegment';
import { ItemRow } from '@/components/ui/ItemRow';
import type { SwipeAction } from '@/components/ui/SwipeActions';
import type { Currency } from '@/domain/money/money';
import type { Holding, ValuedHolding } from '@/domain/portfolio/portfolio';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { getItemName } from '@/features/catalog/itemLabels';
import { formatProfit, formatValue, getHoldingCaption } from '@/features/portfolio/holdingLabels';
import { getEditItemHref, getItemPath, getSellItemHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { getChangeTone } from '@/theme';

import { HoldingRowDetails } from './HoldingRowDetails';
import { SelectablePicture } from './SelectablePicture';

type Props = SegmentPosition & {
  holding: ValuedHolding;
  currency: Currency;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (id: string) => void;
  onDelete: (holding: ValuedHolding) => void;
};

function getHoldingHref({ ownedItem, catalogItem }: Holding): Href {
  if (ownedItem.sale) return getSellItemHref(ownedItem.id);
  return catalogItem ? getItemPath(catalogItem) : getEditItemHref(ownedItem.id);
}

export const HoldingRow = memo(function HoldingRow({
  holding,
  currency,
  isSelected,
  onToggle,
  onDelete,
  ...position
}: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { ownedItem, catalogItem, valueCents, profitCents } = holding;
  const { id, purchasePrice, sale } = ownedItem;
  const item = catalogItem ?? ownedItem;
  const rowProps = {
    ...position,
    thumbnail: <CatalogPicture item={item} />,
    title: getItemName(item),
    subtitle: getHoldingCaption(holding),
    extra: <HoldingRowDetails holding={holding} />,
    value: formatValue(valueCents, currency),
    valueTone: valueCents === null ? 'secondary' : 'primary',
    change: valueCents === null ? undefined : formatProfit(profitCents, currency),
    changeTone: getChangeTone(profitCents),
  } as const;

  if (isSelected !== undefined) {
    return (
      <ItemRow
        {...rowProps}
        accessibilityRole="checkbox"
        aria-checked={isSelected}
        thumbnail={<SelectablePicture item={item} isSelected={isSelected} />}
        onPress={() => onToggle(id)}
      />
    );
  }

  const openEditForm = (): void => router.navigate(getEditItemHref(id));
  const swipeActions: SwipeAction[] = [
    { label: t('common.edit'), icon: Pencil, tone: 'accent', onPress: openEditForm },
    {
      label: t(sale ? 'collection.editSale' : 'collection.sell'),
      icon: HandCoins,
      tone: 'gain',
      onPress: () => router.navigate(getSellItemHref(id)),
    },
    { label: t('common.delete'), icon: Trash, tone: 'loss', onPress: () => onDelete(holding) },
  ];
  const addPriceProps = {
    change: t('collection.addPricePaid'),
    changeTone: 'accent',
    onPressChange: openEditForm,
  } as const;
  return (
    <ItemRow
      {...rowProps}
      {...(!purchasePrice && !sale && addPriceProps)}
      swipeActions={swipeActions}
      onPress={() => router.navigate(getHoldingHref(holding))}
      onLongPress={() => onToggle(id)}
    />
  );
});
