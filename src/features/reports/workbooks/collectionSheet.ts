import { getDisplayNumber } from '@/domain/catalog/catalog';
import type { Currency } from '@/domain/money/money';
import type { Holding, ValuedHolding } from '@/domain/portfolio/portfolio';
import { i18n } from '@/i18n';

import {
  buildWorksheet,
  type Column,
  createAmountCell,
  createCountCell,
  createDateCell,
  createTextCell,
  type Worksheet,
} from './workbook';
import { formatValueSource } from '../reportLabels';

/** The importer strips a final `-1` or `.0`, so a number with that ending needs its variant. */
function getExportedNumber({ ownedItem, catalogItem }: Holding): string {
  const number = (catalogItem && getDisplayNumber(catalogItem)) ?? ownedItem.refId;
  return ownedItem.kind === 'set' && /(-1|\.0)$/.test(number) ? `${number}-1` : number;
}

export const ITEM_COLUMNS: Column<Holding>[] = [
  { name: 'number', getCell: (holding) => createTextCell(getExportedNumber(holding)) },
  { name: 'name', width: 38, getCell: ({ catalogItem }) => createTextCell(catalogItem?.name) },
  { name: 'quantity', width: 10, getCell: ({ ownedItem }) => createCountCell(ownedItem.quantity) },
];

export const PURCHASE_DATE_COLUMN: Column<Holding> = {
  name: 'purchaseDate',
  getCell: ({ ownedItem }) => createDateCell(ownedItem.purchaseDate),
};

export const SALE_DATE_COLUMN: Column<Holding> = {
  name: 'saleDate',
  getCell: ({ ownedItem }) => createDateCell(ownedItem.sale?.date),
};

const VALUE_COLUMNS: Column<ValuedHolding>[] = [
  {
    name: 'value',
    getCell: ({ ownedItem, valueCents }) => (ownedItem.sale ? null : createAmountCell(valueCents)),
  },
  { name: 'valueSource', getCell: (holding) => createTextCell(formatValueSource(holding)) },
  {
    name: 'valueDate',
    getCell: ({ ownedItem, unitPrice }) =>
      ownedItem.sale || ownedItem.ownValue ? null : createDateCell(unitPrice?.date),
  },
  { name: 'profit', getCell: ({ profitCents }) => createAmountCell(profitCents) },
];

const COLUMNS: Column<ValuedHolding>[] = [
  {
    name: 'kind',
    getCell: ({ ownedItem }) => createTextCell(i18n.t(`reports.workbook.kinds.${ownedItem.kind}`)),
  },
  ...ITEM_COLUMNS,
  {
    name: 'theme',
    width: 22,
    getCell: ({ catalogItem }) =>
      createTextCell(catalogItem?.kind === 'set' ? catalogItem.theme : catalogItem?.series),
  },
  {
    name: 'condition',
    getCell: ({ ownedItem }) => createTextCell(i18n.t(`terms.condition.${ownedItem.condition}`)),
  },
  { name: 'location', width: 20, getCell: ({ ownedItem }) => createTextCell(ownedItem.location) },
  ...VALUE_COLUMNS,
  {
    name: 'purchasePrice',
    getCell: ({ ownedItem }) => createAmountCell(ownedItem.purchasePrice?.cents),
  },
  {
    name: 'purchaseCurrency',
    getCell: ({ ownedItem }) => createTextCell(ownedItem.purchasePrice?.currency),
  },
  PURCHASE_DATE_COLUMN,
  {
    name: 'source',
    getCell: ({ ownedItem }) => createTextCell(i18n.t(`terms.source.${ownedItem.source}`)),
  },
  { name: 'ownValue', getCell: ({ ownedItem }) => createAmountCell(ownedItem.ownValue?.cents) },
  {
    name: 'ownValueCurrency',
    getCell: ({ ownedItem }) => createTextCell(ownedItem.ownValue?.currency),
  },
  { name: 'salePrice', getCell: ({ ownedItem }) => createAmountCell(ownedItem.sale?.priceCents) },
  { name: 'saleFees', getCell: ({ ownedItem }) => createAmountCell(ownedItem.sale?.feesCents) },
  { name: 'saleCurrency', getCell: ({ ownedItem }) => createTextCell(ownedItem.sale?.currency) },
  SALE_DATE_COLUMN,
  { name: 'notes', width: 40, getCell: ({ ownedItem }) => createTextCell(ownedItem.notes) },
  {
    name: 'purchaseId',
    width: 40,
    getCell: ({ ownedItem }) => createTextCell(ownedItem.purchaseId),
  },
];

/** One row per record. `currency` is the one that `holdings` were valued in. */
export function buildCollectionSheet(holdings: ValuedHolding[], currency: Currency): Worksheet {
  return buildWorksheet('collection', COLUMNS, holdings, currency);
}
