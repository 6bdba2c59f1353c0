import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ComponentProps, ReactElement } from 'react';

import type { SegmentPosition } from '@/components/ui/CardSegment';
import { ItemRow } from '@/components/ui/ItemRow';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { Typography } from '@/components/ui/Typography';
import { type CatalogItem, getDisplayNumber } from '@/domain/catalog/catalog';
import type { OwnedItem, Sale } from '@/domain/collection/ownedItem';
import type { Money } from '@/domain/money/money';
import { CatalogPicture } from '@/features/catalog/components/CatalogPicture';
import { i18n } from '@/i18n';
import { formatDate, formatMoney, formatQuantity, joinFacts } from '@/i18n/format';

import { describeWarning } from '../importLabels';
import type { AddedRow, RepeatedRow, WishRow } from '../plan/importPlan';
import type { SkippedRow } from '../readers/types';

export type PlanRow = AddedRow | WishRow | RepeatedRow | SkippedRow;
type ItemRowProps = ComponentProps<typeof ItemRow>;

export function PlanRowItem({
  row,
  ...position
}: SegmentPosition & { row: PlanRow }): ReactElement {
  return <ItemRow {...position} {...getRowProps(row)} />;
}

function getRowProps(row: PlanRow): ItemRowProps {
  if ('purchase' in row) return getAddedRowProps(row);
  if ('reason' in row) return getSkippedRowProps(row);
  if ('copyCount' in row) {
    const { catalogItem, copyCount } = row;
    const detail =
      copyCount === null
        ? i18n.t('importing.row.alreadyWished')
        : i18n.t('importing.row.importedBefore', { count: copyCount });
    return getCatalogItemProps(catalogItem, detail);
  }
  return {
    ...getCatalogItemProps(row.catalogItem, i18n.t(`terms.priceType.${row.priceType}`)),
    value: formatPrice(row.targetPrice),
    change: row.targetPrice ? i18n.t('importing.row.target') : undefined,
  };
}

function getCatalogItemProps(item: CatalogItem, ...details: (string | null)[]): ItemRowProps {
  return {
    thumbnail: <CatalogPicture item={item} />,
    title: item.name,
    subtitle: joinFacts([getDisplayNumber(item), ...details]),
  };
}

function getAddedRowProps({
  catalogItem,
  purchase,
  sale,
  mergeTarget,
  warnings,
}: AddedRow): ItemRowProps {
  const { quantity, condition, purchasePrice, purchaseDate, location, ownValue, notes } = purchase;
  const details = joinFacts([
    location,
    ownValue &&
      i18n.t('importing.row.ownValue', { value: formatMoney(ownValue.cents, ownValue.currency) }),
    notes,
  ]);

  return {
    ...getCatalogItemProps(
      catalogItem,
      i18n.t(`terms.condition.${condition}`),
      formatQuantity(quantity),
    ),
    value: formatPrice(purchasePrice),
    change: purchaseDate ? formatDate(purchaseDate) : undefined,
    extra: (
      <>
        {details !== '' && (
          <Typography variant="caption" tone="secondary" numberOfLines={2}>
            {details}
          </Typography>
        )}
        {sale && (
          <Typography variant="label" tone="accent">
            {describeSale(sale)}
          </Typography>
        )}
        {mergeTarget && (
          <Typography variant="label" tone="accent">
            {describeMerge(mergeTarget, quantity)}
          </Typography>
        )}
        {warnings.map((warning) => (
          <Typography key={warning.code} variant="label" tone="watch" numberOfLines={4}>
            {describeWarning(warning)}
          </Typography>
        ))}
      </>
    ),
  };
}

function getSkippedRowProps({ label, reason }: SkippedRow): ItemRowProps {
  const position = i18n.t('importing.row.position', { rowNumber: label.rowNumber });
  const [title = position, ...details] = [
    label.name,
    label.number,
    position,
    label.sheetName,
  ].filter(Boolean);
  return {
    thumbnail: <TintedIcon icon={CircleSlash} tone="neutral" size={44} />,
    title,
    subtitle: joinFacts(details),
    extra: (
      <Typography variant="label" tone="watch">
        {i18n.t(`importing.skipReasons.${reason}`)}
      </Typography>
    ),
  };
}

function describeSale({ priceCents, feesCents, currency, date }: Sale): string {
  const price = formatMoney(priceCents, currency);
  return joinFacts([
    i18n.t('importing.row.sale', { price, date: formatDate(date) }),
    feesCents > 0 && i18n.t('importing.row.fees', { fees: formatMoney(feesCents, currency) }),
  ]);
}

function describeMerge(record: OwnedItem, addedQuantity: number): string {
  const price = formatPrice(record.purchasePrice);
  const quantities = { from: record.quantity, to: record.quantity + addedQuantity };
  return price
    ? i18n.t('importing.row.mergeAtPrice', { ...quantities, price })
    : i18n.t('importing.row.merge', quantities);
}

function formatPrice(price: Money | null): string | undefined {
  return price ? formatMoney(price.cents, price.currency) : undefined;
}
