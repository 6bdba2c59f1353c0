import { groupByKey } from '@/domain/groupByKey';

import { isAmbiguousAmount } from '../readers/amounts';
import { parseCount } from '../readers/copies';
import { AMOUNT_FIELDS, FIELDS } from '../readers/fields';
import { readWord, WORD_FIELDS, type WordField } from '../readers/rowStatus';
import {
  BASIS_FIELDS,
  type BasisField,
  getHeadings,
  type SheetMapping,
} from '../readers/sheetMapping';
import { buildTable, type Table } from '../readers/table';
import { detectTableSeparator, hasValue, listDistinctTexts } from '../readers/tableFormat';
import { normalizeLabel, truncateLabel } from '../readers/text';

export interface UnknownWord {
  heading: string;
  key: string;
  text: string;
  rowCount: number;
}

/** The first row whose amount differs between the two bases. */
interface BasisExample {
  field: BasisField;
  amountText: string;
  copyCount: number;
  itemName: string;
}

/** A sheet's ambiguous words and amounts, including those that the user has resolved. */
export interface MappingQuestions {
  unknownWords: UnknownWord[];
  /** An amount such as `1.250`, if nothing in the sheet settles the decimal separator. */
  ambiguousAmount: string | null;
  basisExamples: BasisExample[];
}

/** False for a site's export that its layout explains completely. */
export function needsReview(mapping: SheetMapping): boolean {
  if (hasGuessedColumn(mapping)) return true;
  const { unknownWords, ambiguousAmount } = listMappingQuestions(mapping);
  // BrickLink's XML has the condition code `X` for "any".
  return ambiguousAmount !== null || (unknownWords.length > 0 && !mapping.sheet.isXml);
}

function hasGuessedColumn(mapping: SheetMapping): boolean {
  const labels = getHeadings(mapping).map(normalizeLabel);
  return FIELDS.some((field) => {
    const index = mapping.columnIndexes[field];
    const aliases = mapping.layout.columns[field] ?? [];
    return index !== undefined && !aliases.some((alias) => normalizeLabel(alias) === labels[index]);
  });
}

export function listMappingQuestions(mapping: SheetMapping): MappingQuestions {
  const fullTable = buildTable(mapping);
  const rows = fullTable.rows.filter(
    (row) => !row.skipReason && /\d/.test(row.fields.number ?? ''),
  );
  const table = { ...fullTable, rows };
  const ambiguousAmount = listDistinctTexts(table, AMOUNT_FIELDS).find(isAmbiguousAmount);
  return {
    unknownWords: WORD_FIELDS.flatMap((field) => listUnknownWords(table, field)),
    ambiguousAmount: ambiguousAmount && !detectTableSeparator(fullTable) ? ambiguousAmount : null,
    basisExamples: BASIS_FIELDS.flatMap((field) => findBasisExample(table, field) ?? []),
  };
}

function listUnknownWords({ rows, headings }: Table, field: WordField): UnknownWord[] {
  const words = rows
    .flatMap(({ fields }) => readWord(field, fields, headings) ?? [])
    .filter(({ meaning }) => meaning === undefined);
  return [...groupByKey(words, ({ key }) => key)].map(([key, group]) => ({
    heading: headings[field] ?? '',
    key,
    text: group[0]?.text ?? '',
    rowCount: group.length,
  }));
}

function findBasisExample({ rows }: Table, field: BasisField): BasisExample | null {
  for (const { fields } of rows) {
    const { [field]: amountText = '', quantity, soldQuantity, name, number = '' } = fields;
    const soldCount = field === 'salePrice' ? parseCount(soldQuantity) : null;
    const copyCount = soldCount || parseCount(quantity) || 1;
    if (copyCount > 1 && hasValue(amountText)) {
      const itemName = truncateLabel(name || number);
      return { field, amountText: truncateLabel(amountText), copyCount, itemName };
    }
  }
  return null;
}
