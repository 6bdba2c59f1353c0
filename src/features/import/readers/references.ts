import { type ItemKind, normalizeSetNumber } from '@/domain/catalog/catalog';

import type { RowFields } from './fields';
import type { Layout } from './layouts';
import { isDateText } from './setNumbers';
import { normalizeLabel } from './text';
import type { FileReference, SkipReason } from './types';

/** BrickLink's item type codes, and the first part of its category paths. */
const ITEM_TYPES = new Map<string, ItemKind | SkipReason>([
  ['s', 'set'],
  ['set', 'set'],
  ['sets', 'set'],
  ['m', 'minifig'],
  ['minifig', 'minifig'],
  ['minifigs', 'minifig'],
  ['minifigur', 'minifig'],
  ['minifigure', 'minifig'],
  ['minifigures', 'minifig'],
  ['p', 'part'],
  ['part', 'part'],
  ['parts', 'part'],
  ['i', 'instructions'],
  ['instruction', 'instructions'],
  ['instructions', 'instructions'],
  ['o', 'box'],
  ['originalbox', 'box'],
  ['originalboxes', 'box'],
]);

const NUMBER_PATTERN = /^[a-z0-9][\w.-]{0,59}$/i;
/** BrickLink's ids are in lower case, and set numbers such as `COMCON001` in upper case. */
const MINIFIG_ID_PATTERN =
  /^((fig|FIG)-\d+|[A-Za-z][a-z]+\d{2,}[a-z]?\d*|[A-Z]{2,3}\d{3,4}[A-Z]?)$/;

/** The item that a row names, or the reason why it names no set or minifigure. */
export function resolveReference(fields: RowFields, layout: Layout): FileReference | SkipReason {
  const { number } = fields;
  const statedKind = getStatedKind(fields, layout);
  if (statedKind !== null && statedKind !== 'set' && statedKind !== 'minifig') return statedKind;
  if (number === undefined) return 'missingNumber';
  if (isDateText(number)) return 'numberIsDate';
  // A number without digits, such as `XMASTREE`, is a subheading unless the row has an item type.
  const isSubheading = !/\d/.test(number) && fields.itemType === undefined;
  if (isSubheading || !NUMBER_PATTERN.test(number)) return 'invalidNumber';

  const kind = statedKind ?? (MINIFIG_ID_PATTERN.test(number) ? 'minifig' : 'set');
  const refId = kind === 'minifig' ? number.toLowerCase() : normalizeSetNumber(number);
  return { kind, refId, isKindInferred: statedKind === null };
}

export function parseItemType(text: string): ItemKind | SkipReason | undefined {
  const [itemType = ''] = text.split('/', 1);
  return ITEM_TYPES.get(normalizeLabel(itemType));
}

function getStatedKind(
  { itemType }: RowFields,
  { itemKind }: Layout,
): ItemKind | SkipReason | null {
  if (itemKind === 'set' || itemKind === 'minifig') return itemKind;
  if (itemType === undefined) return itemKind === 'inferred' ? null : 'missingItemType';
  return parseItemType(itemType) ?? (itemKind === 'inferred' ? null : 'otherItemType');
}
