import { type ItemKind, type ItemRef, normalizeSetNumber } from '@/domain/catalog/catalog';

import { parseQuantity } from './amounts';
import { COLLECTIBLE_SERIES } from './collectibleSeries';
import type { Layout } from './layouts';
import { normalizeLabel, type TableRow } from './table';
import type { SkipReason } from './types';

/** BrickLink's item type codes, and the first part of its category paths. */
const ITEM_TYPES = new Map<string, ItemKind | SkipReason>([
  ['', 'missingItemType'],
  ['s', 'set'],
  ['set', 'set'],
  ['sets', 'set'],
  ['m', 'minifig'],
  ['minifig', 'minifig'],
  ['minifigs', 'minifig'],
  ['minifigure', 'minifig'],
  ['minifigures', 'minifig'],
  ['p', 'part'],
  ['part', 'part'],
  ['parts', 'part'],
  ['i', 'instructions'],
  ['instructions', 'instructions'],
  ['o', 'box'],
  ['originalboxes', 'box'],
]);

const SERIES_BY_PREFIX = new Map(
  COLLECTIBLE_SERIES.map((series) => [getUnpaddedId(series.bricklinkPrefix), series]),
);

const NUMBER_PATTERN = /^[a-z0-9][\w.-]{0,59}$/i;
const MINIFIG_ID_PATTERN = /^(fig-\d+|[a-z]{2,}\d{2,}[a-z]?\d*)$/i;
/** A spreadsheet reads `3569-1` as a date and saves it as `Jan-69` or `01/01/3569`. */
const DATE_PATTERN =
  /^((jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[- ]\d\d|\d\d?[./]\d\d?[./]\d{4}|\d{4}-\d\d-01)$/i;

/** The item that a row names, or the reason why it names no set or figure. */
export function resolveReference(fields: TableRow['fields'], layout: Layout): ItemRef | SkipReason {
  const number = joinNumber(fields);
  const kind = getItemKind(number, fields, layout);
  if (kind !== 'set' && kind !== 'minifig') return kind;
  if (number === '') return 'missingNumber';
  if (DATE_PATTERN.test(number)) return 'numberIsDate';
  if (!NUMBER_PATTERN.test(number) || !/\d/.test(number)) return 'invalidNumber';
  if (kind === 'minifig') return { kind, refId: number.toLowerCase() };

  const setNumber = layout.site === 'bricklink' ? translateBricklinkSetNumber(number) : number;
  return setNumber === null ? 'seriesMultipack' : { kind, refId: normalizeSetNumber(setNumber) };
}

/** BrickLink has padded its ids over time: `sw453` and `sw0453` have the same key. */
export function getUnpaddedId(bricklinkId: string): string {
  return bricklinkId.toLowerCase().replace(/^([a-z]+)0+(?=\d)/, '$1');
}

export function joinNumber(fields: TableRow['fields']): string {
  const number = cleanNumberCell(fields.number);
  const variant = cleanNumberCell(fields.variant);
  const isComplete = variant === '' || number === '' || /-\d+$/.test(number);
  return isComplete ? number : `${number}-${variant}`;
}

/** Undoes what other programs do to a number: `10255.0`, `10,255`, `'001-1`, a typographic dash. */
function cleanNumberCell(text = ''): string {
  const formattedNumber = /^[\d-]*$/.test(text) ? null : parseQuantity(text);
  return formattedNumber?.toString() ?? text.replace(/^['#]/, '').replace(/ ?[-‐-―] ?/g, '-');
}

function getItemKind(
  number: string,
  fields: TableRow['fields'],
  { itemKind }: Layout,
): ItemKind | SkipReason {
  if (itemKind === 'inferred') return MINIFIG_ID_PATTERN.test(number) ? 'minifig' : 'set';
  if (itemKind !== 'itemTypeColumn') return itemKind;
  const [itemType = ''] = (fields.itemType ?? '').split('/');
  return ITEM_TYPES.get(normalizeLabel(itemType)) ?? 'otherItemType';
}

/** Returns null for a series' multipack, which the catalog numbers in its own way. */
function translateBricklinkSetNumber(number: string): string | null {
  const [prefix = '', variant = '1'] = getUnpaddedId(number).split('-');
  // Mr. Gold is the one figure whose position differs between the two catalogs.
  if (prefix === 'col10' && variant === '17') return '71001-19';

  const figureSeries = SERIES_BY_PREFIX.get(prefix);
  if (figureSeries) return `${figureSeries.baseNumber}-${variant}`;

  const packSeries = COLLECTIBLE_SERIES.find((series) => series.baseNumber === prefix);
  if (!packSeries) return number;
  if (variant === '1') return `${prefix}-0`;
  return variant === '2' ? `${prefix}-${packSeries.completeVariant}` : null;
}
