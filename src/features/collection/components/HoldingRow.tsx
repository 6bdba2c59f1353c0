import HandCoins from 'lucide-react-native/icons/hand-coins';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SegmentPosition } from '@/components/ui/CardSegment';
import { ItemRow } from '@/components/ui/ItemRow';
import type { SwipeAction } from '@/components/ui/SwipeActions';
import type { ValuedHolding } from '@/domain/portfolio/portfolio';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { getItemName } from '@/features/catalog/itemLabels';
import { getHoldingCaption } from '@/features/portfolio/holdingLabels';
import { getEditItemHref, getSellItemHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { HoldingAnalystLine } from './HoldingAnalystLine';
import { getAmountProps, getHoldingHref, type HoldingViewProps } from '../holdingDisplay';
import { HoldingRowDetails } from './HoldingRowDetails';
import { SelectablePicture } from './SelectablePicture';

type Props = SegmentPosition & HoldingViewProps & { onDelete: (holding: ValuedHolding) => void };

export const HoldingRow = memo(function HoldingRow({
  holding,
  context,
  isSelected,
  onToggle,
  onDelete,
  ...position
}: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { ownedItem, catalogItem } = holding;
  const { id, sale } = ownedItem;
  const item = catalogItem ?? ownedItem;
  const rowProps = {
    ...position,
    thumbnail: <CatalogPicture item={item} />,
    title: getItemName(item),
    subtitle: getHoldingCaption(holding),
    extra: (
      <>
        <HoldingRowDetails holding={holding} context={context} />
        <HoldingAnalystLine holding={holding} context={context} />
      </>
    ),
    ...getAmountProps(holding, context),
  };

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

  const swipeActions: SwipeAction[] = [
    {
      label: t('common.edit'),
      icon: Pencil,
      tone: 'accent',
      onPress: () => router.navigate(getEditItemHref(id)),
    },
    {
      label: t(sale ? 'collection.editSale' : 'collection.sell'),
      icon: HandCoins,
      tone: 'gain',
      onPress: () => router.navigate(getSellItemHref(id)),
    },
    { label: t('common.delete'), icon: Trash, tone: 'loss', onPress: () => onDelete(holding) },
  ];
  return (
    <ItemRow
      {...rowProps}
      swipeActions={swipeActions}
      onPress={() => router.navigate(getHoldingHref(holding))}
      onLongPress={() => onToggle(id)}
    />
  );
});
