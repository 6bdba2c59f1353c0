import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SegmentPosition } from '@/components/ui/CardSegment';
import { ItemRow } from '@/components/ui/ItemRow';
import type { ReportedSale } from '@/domain/reports/salesReport';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { getItemName } from '@/features/catalog/itemLabels';
import { formatProfit } from '@/features/portfolio/holdingLabels';
import { formatDate, formatMoney, formatQuantity, joinFacts } from '@/i18n/format';
import { getEditItemHref, getSellItemHref } from '@/runtime/navigation/routes';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { getChangeTone } from '@/theme';

type Props = SegmentPosition & { reportedSale: ReportedSale };

export function SaleRow({ reportedSale, ...position }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { currency } = useExchange();
  const { ownedItem, catalogItem, sale, proceedsCents, profitCents } = reportedSale;
  const item = catalogItem ?? ownedItem;
  const amount =
    proceedsCents === null
      ? formatMoney(sale.priceCents, sale.currency)
      : formatMoney(proceedsCents, currency);
  const profitProps = ownedItem.purchasePrice
    ? {
        value: formatProfit(profitCents, currency),
        onPress: () => router.push(getSellItemHref(ownedItem.id)),
      }
    : {
        change: t('reports.sales.addCost'),
        onPress: () => router.push(getEditItemHref(ownedItem.id)),
      };

  return (
    <ItemRow
      thumbnail={<CatalogPicture item={item} size={44} />}
      title={joinFacts([getItemName(item), formatQuantity(ownedItem.quantity)])}
      subtitle={joinFacts([
        formatDate(sale.date, 'dayMonth'),
        t('reports.sales.soldFor', { amount }),
      ])}
      valueTone={getChangeTone(profitCents)}
      changeTone="accent"
      {...profitProps}
      {...position}
    />
  );
}
