import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { CheckMark } from '@/components/ui/CheckMark';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { getDisplayNumber } from '@/domain/catalog/catalog';
import { CatalogTile } from '@/features/catalog/components/CatalogTile';
import { formatDate, joinFacts } from '@/i18n/format';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { HoldingAnalystLine } from './HoldingAnalystLine';
import {
  findMarker,
  getAmountProps,
  getHoldingHref,
  type HoldingViewProps,
} from '../holdingDisplay';

export const HoldingTile = memo(function HoldingTile({
  holding,
  context,
  isSelected,
  onToggle,
}: HoldingViewProps): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const isCompact = useIsCompact();
  const { ownedItem, catalogItem } = holding;
  const { id, condition, location, quantity, sale } = ownedItem;
  const marker = findMarker(holding, context);
  const tileProps = {
    ...getAmountProps(holding, context),
    isChangeLong: ['yearlyReturn', 'forecast', 'date'].includes(context.sortKey),
    item: catalogItem ?? ownedItem,
    quantity,
    subtitle: sale
      ? t('collection.soldOn', { date: formatDate(sale.date) })
      : joinFacts([
          catalogItem && getDisplayNumber(catalogItem),
          t(`terms.condition.${condition}`),
          !isCompact && location,
        ]),
    extra: <HoldingAnalystLine holding={holding} context={context} />,
  };

  if (isSelected !== undefined) {
    return (
      <CatalogTile
        {...tileProps}
        accessibilityRole="checkbox"
        aria-checked={isSelected}
        marker={<CheckMark checked={isSelected} />}
        onPress={() => onToggle(id)}
      />
    );
  }
  return (
    <CatalogTile
      {...tileProps}
      marker={marker !== undefined && <Badge label={marker} tone="onSurface" size="small" />}
      onPress={() => router.navigate(getHoldingHref(holding))}
      onLongPress={() => onToggle(id)}
    />
  );
});
