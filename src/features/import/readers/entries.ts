import { sumQuantities } from '@/domain/collection/itemCounts';
import { MAX_QUANTITY } from '@/domain/collection/ownedItem';

import { createWarning, limitText, readDate, readPrice } from './cells';
import { type CopyGroup, parseCopyGroups, parseCount } from './copies';
import type { RowFields } from './fields';
import { readOwnValue, readPricePaid, readSale } from './prices';
import { resolveReference } from './references';
import { hasWishFlag, readRowState } from './rowStatus';
import type { Table, TableRow } from './table';
import { detectTableFormat, hasValue, type TableFormat } from './tableFormat';
import { truncateLabel } from './text';
import type { FileEntry, FileReference, ImportFile, RowLabel, SkipReason } from './types';
import { isYesWord, parseItemSource } from './words';

type TableEntries = Pick<ImportFile, 'entries' | 'skippedRows' | 'unmatchedEntries'>;
type RowDetails = Omit<FileEntry, keyof FileReference | 'label' | 'condition'>;

const NUMBER_PROBLEMS: SkipReason[] = ['missingNumber', 'invalidNumber', 'numberIsDate'];
const BLANK_REFERENCE: FileReference = { kind: 'set', refId: '', isKindInferred: false };

export function readEntries(table: Table, sheetName: string): TableEntries {
  const format = detectTableFormat(table);
  const result: TableEntries = { entries: [], skippedRows: [], unmatchedEntries: [] };
  for (const row of table.rows) {
    const { number = '', name = '' } = row.fields;
    const label = { sheetName, rowNumber: row.rowNumber, number, name: truncateLabel(name) };
    const reference = row.skipReason ?? resolveReference(row.fields, table.mapping.layout);
    const outcome =
      typeof reference === 'string' ? reference : readRow(row, reference, label, format);
    if (Array.isArray(outcome)) {
      result.entries.push(...outcome.map(limitEntryQuantity));
      continue;
    }
    result.skippedRows.push({ label, reason: outcome });
    if (!NUMBER_PROBLEMS.includes(outcome)) continue;
    const entries = readRow(row, BLANK_REFERENCE, label, format);
    if (Array.isArray(entries)) result.unmatchedEntries.push(...entries.map(limitEntryQuantity));
  }
  return result;
}

function readRow(
  row: TableRow,
  reference: FileReference,
  label: RowLabel,
  format: TableFormat,
): FileEntry[] | SkipReason {
  const { fields } = row;
  const { layout } = format.mapping;
  if (isYesWord(fields.deletedFlag)) return 'deleted';
  if (/^cancel/i.test(fields.orderStatus ?? '')) return 'cancelledOrder';
  const { status, condition } = readRowState(row, format);
  if (status !== 'owned' && status !== 'wanted' && status !== 'sold') return status;
  const copyGroups = parseCopyGroups(fields, layout, condition);
  if (copyGroups === null) return 'invalidQuantity';

  const statedSoldCount = parseCount(fields.soldQuantity) ?? 0;
  const listedCount =
    sumQuantities(copyGroups) +
    (format.quantityExcludesSold && fields.quantity ? statedSoldCount : 0);
  const copyCount = Math.max(listedCount, statedSoldCount, 1);
  const entry = { ...readDetails(fields, format, copyCount), ...reference, label, condition };
  // A spreadsheet saves set `001` as `1`, which is another set.
  if (reference.isKindInferred && /^[1-9]\d?$/.test(label.number)) {
    entry.warnings.push(createWarning('shortNumber', label.number));
  }
  if (status === 'wanted') return [{ ...entry, destination: 'wishlist' }];
  if (status === 'sold' || statedSoldCount > 0) {
    return splitSoldCopies(entry, statedSoldCount || copyCount, fields, format);
  }

  const entries = listUnsoldEntries(entry, copyGroups, fields);
  if (entries.length > 0) return entries;
  if (fields.filledQuantity !== undefined) return 'alreadyFilled';
  return layout.itemKind === 'minifig' ? 'insideSets' : 'notOwned';
}

function readDetails(fields: RowFields, format: TableFormat, quantity: number): RowDetails {
  const pricePaid = readPricePaid(fields, format, quantity);
  const ownValue = readOwnValue(fields, format, quantity);
  const targetPrice = readPrice('targetPrice', fields, format).value;
  const purchaseDate = readDate(fields.purchaseDate, format.dateOrder);
  const location = limitText('longLocation', fields.location);
  const notes = limitText('longNote', fields.notes);
  return {
    destination: format.mapping.layout.suggestedDestination ?? 'collection',
    quantity,
    pricePaid: pricePaid.value,
    // BrickLink writes -1 or 0 for "no maximum price".
    targetPrice: targetPrice?.cents ? targetPrice : null,
    purchaseDate: purchaseDate.value,
    purchaseKey: fields.purchaseId ?? null,
    source: (fields.source && parseItemSource(fields.source)) || 'purchase',
    location: location.value,
    ownValue: ownValue.value,
    sale: null,
    notes: notes.value,
    warnings: [pricePaid, ownValue, purchaseDate, location, notes].flatMap((cell) => cell.warnings),
  };
}

function splitSoldCopies(
  entry: FileEntry,
  soldCount: number,
  fields: RowFields,
  format: TableFormat,
): FileEntry[] {
  const sale = readSale(fields, format, soldCount);
  const warnings = [...entry.warnings, ...sale.warnings];
  const soldEntry = { ...entry, quantity: soldCount, sale: sale.value, warnings };
  if (soldCount === entry.quantity) return [soldEntry];

  const purchaseKey = `${entry.label.sheetName}!${entry.label.rowNumber}`;
  return [
    { ...entry, purchaseKey, quantity: entry.quantity - soldCount },
    { ...soldEntry, purchaseKey },
  ];
}

/** A row of a site's export can count new, used and wanted copies at once. */
function listUnsoldEntries(
  entry: FileEntry,
  copyGroups: CopyGroup[],
  fields: RowFields,
): FileEntry[] {
  const warnings = hasValue(fields.salePrice)
    ? [...entry.warnings, createWarning('unusedSalePrice', fields.salePrice)]
    : entry.warnings;
  const entries = copyGroups.map((group): FileEntry => ({ ...entry, ...group, warnings }));
  if (hasWishFlag(fields)) {
    entries.push({
      ...entry,
      destination: 'wishlist',
      quantity: 1,
      condition: 'unstated',
      warnings: [],
    });
  }
  return entries;
}

function limitEntryQuantity(entry: FileEntry): FileEntry {
  if (entry.quantity <= MAX_QUANTITY) return entry;
  const warning = createWarning('quantityLimit', String(entry.quantity));
  return { ...entry, quantity: MAX_QUANTITY, warnings: [warning, ...entry.warnings] };
}
