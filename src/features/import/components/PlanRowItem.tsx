import CircleSlash from 'lucide-react-native/icons/circle-slash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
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
import type { AddedRow, RepeatedRow, UpdatedRow, WishRow } from '../plan/planRows';
import { needsAttention } from '../plan/skipReasons';
import type { SkippedRow } from '../readers/types';

export type PlanRow = AddedRow | UpdatedRow | WishRow | RepeatedRow | SkippedRow;
type ItemRowProps = ComponentProps<typeof ItemRow>;

type Props = SegmentPosition & {
  row: PlanRow;
  /** Given for a row whose item the user can pick, or has picked. */
  onFindMatch?: () => void;
};

export function PlanRowItem({ row, onFindMatch, ...position }: Props): ReactElement {
  const actionLabel = i18n.t('reason' in row ? 'importing.row.find' : 'importing.row.change');
  return (
    <ItemRow
      {...position}
      {...getRowProps(row)}
      trailing={onFindMatch && <Badge label={actionLabel} tone="accent" />}
      onPress={onFindMatch}
    />
  );
}

function getRowProps(row: PlanRow): ItemRowProps {
  if ('purchase' in row) return getAddedRowProps(row);
  if ('changes' in row) return getUpdatedRowProps(row);
  if ('reason' in row) return getSkippedRowProps(row);
  if ('cause' in row) {
    const { catalogItem, copyCount, cause } = row;
    const detail = i18n.t(`importing.repeatCauses.${cause}`);
    return getCatalogItemProps(catalogItem, formatQuantity(copyCount), detail);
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
  const details = joinFacts([location, ownValue && describeOwnValue(ownValue), notes]);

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

function getUpdatedRowProps({ catalogItem, record, quantity, changes }: UpdatedRow): ItemRowProps {
  const { purchasePrice, purchaseDate, condition, location, ownValue, notes, sale } = changes;
  const details = joinFacts([
    purchasePrice && formatPrice(purchasePrice),
    purchaseDate && formatDate(purchaseDate),
    condition && i18n.t(`terms.condition.${condition}`),
    location,
    ownValue && describeOwnValue(ownValue),
    notes,
  ]);
  const lines = [details && i18n.t('importing.row.fill', { details }), sale && describeSale(sale)];
  return {
    ...getCatalogItemProps(
      catalogItem,
      i18n.t(`importing.repeatCauses.${record.sale ? 'sold' : 'recorded'}`),
      formatQuantity(quantity),
    ),
    extra: lines.filter(Boolean).map((line) => (
      <Typography key={line} variant="label" tone="accent" numberOfLines={3}>
        {line}
      </Typography>
    )),
  };
}

function getSkippedRowProps(row: SkippedRow): ItemRowProps {
  const { label, reason } = row;
  const isProblem = needsAttention(row);
  const position = i18n.t('importing.row.position', { rowNumber: label.rowNumber });
  const [title = position, ...details] = [
    label.name,
    label.number,
    position,
    label.sheetName,
  ].filter(Boolean);
  return {
    thumbnail: (
      <TintedIcon
        icon={isProblem ? TriangleAlert : CircleSlash}
        tone={isProblem ? 'watch' : 'neutral'}
        size={44}
      />
    ),
    title,
    subtitle: joinFacts(details),
    extra: (
      <Typography variant="label" tone={isProblem ? 'watch' : 'secondary'}>
        {i18n.t(`importing.skipReasons.${reason}`)}
      </Typography>
    ),
  };
}

function describeOwnValue(ownValue: Money): string {
  return i18n.t('importing.row.ownValue', {
    value: formatMoney(ownValue.cents, ownValue.currency),
  });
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
