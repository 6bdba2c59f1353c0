import { MAX_AMOUNT_CENTS } from '@/domain/money/money';

import {
  createWarning,
  haveDifferentCurrencies,
  type ParsedCell,
  readDate,
  readPrice,
} from './cells';
import type { RowFields } from './fields';
import type { TableFormat } from './tableFormat';
import type { FilePrice, FileSale } from './types';

/** The price per copy. An additional cost is added to it; on its own it leaves the price unknown. */
export function readPricePaid(
  fields: RowFields,
  format: TableFormat,
  copyCount: number,
): ParsedCell<FilePrice | null> {
  const factor = format.mapping.amountBases.pricePaid === 'total' ? 1 / copyCount : 1;
  const price = readPrice('pricePaid', fields, format, factor);
  const cost = readPrice('additionalCost', fields, format, factor);
  if (price.value === null || fields.additionalCost === undefined) return price;
  if (cost.value === null) return cost;

  const cents = price.value.cents + cost.value.cents;
  if (cents > MAX_AMOUNT_CENTS || haveDifferentCurrencies(price.value, cost.value)) {
    return { value: null, warnings: [createWarning('invalidPrice', fields.additionalCost)] };
  }
  return { value: { ...price.value, cents }, warnings: [] };
}

/** The value per copy. */
export function readOwnValue(
  fields: RowFields,
  format: TableFormat,
  copyCount: number,
): ParsedCell<FilePrice | null> {
  const factor = format.mapping.amountBases.ownValue === 'total' ? 1 / copyCount : 1;
  return readPrice('ownValue', fields, format, factor);
}

export function readSale(
  fields: RowFields,
  format: TableFormat,
  soldCount: number,
): ParsedCell<FileSale> {
  const factor = format.mapping.amountBases.salePrice === 'perCopy' ? soldCount : 1;
  const price = readPrice('salePrice', fields, format, factor);
  // Ledgers write fees as negative amounts.
  const saleFees = fields.saleFees?.replace(/^(\D{0,3})[-−(]|\)$/g, '$1');
  const fees = readPrice('saleFees', { ...fields, saleFees }, format, factor);
  const date = readDate(fields.saleDate, format.dateOrder);

  const sale = { price: price.value, feesCents: fees.value?.cents ?? 0, date: date.value };
  const warnings = [...price.warnings, ...fees.warnings, ...date.warnings];
  if (price.value && fees.value && haveDifferentCurrencies(price.value, fees.value)) {
    return {
      value: { ...sale, feesCents: 0 },
      warnings: [...warnings, createWarning('feesCurrency', saleFees)],
    };
  }
  return { value: sale, warnings };
}
