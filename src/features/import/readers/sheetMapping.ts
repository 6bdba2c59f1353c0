import type { DecimalSeparator } from './amounts';
import type { Field } from './fields';
import { type Layout, SPREADSHEET_LAYOUT } from './layouts';
import type { Sheet, SheetRow } from './sheet';
import { isTotalRow } from './specialRows';
import { isStandardHeading } from './standardHeadings';
import { truncateLabel } from './text';
import type { RowStatus, WordMeaning } from './words';

const SAMPLE_COUNT = 100;

export const AMOUNT_BASES = ['perCopy', 'total'] as const;
export type AmountBasis = (typeof AMOUNT_BASES)[number];

/** An additional cost has the basis of the price paid, and fees that of the sale price. */
export const BASIS_FIELDS = ['pricePaid', 'ownValue', 'salePrice'] as const;
export type BasisField = (typeof BASIS_FIELDS)[number];

export type ColumnIndexes = Partial<Record<Field, number>>;

/** How to read one sheet. It starts as a site's layout or a guess, and the user can correct it. */
export interface SheetMapping {
  sheet: Sheet;
  isIncluded: boolean;
  layout: Layout;
  /** An index into `sheet.rows`; null for a sheet without headings. */
  headerIndex: number | null;
  columnIndexes: ColumnIndexes;
  /** Applies to the rows that state no status. */
  defaultStatus: RowStatus;
  amountBases: Record<BasisField, AmountBasis>;
  /** The user's answer for a sheet whose amounts do not settle it. */
  decimalSeparator: DecimalSeparator | null;
  /** The user's answers for unknown condition and status words, by `CellWord.key`. */
  wordMeanings: Partial<Record<string, WordMeaning>>;
}

export interface Column {
  index: number;
  /** Empty for a column without a heading. */
  heading: string;
  /** The leading non-blank cells. */
  samples: string[];
}

type HeadedSheet = Pick<SheetMapping, 'sheet' | 'headerIndex'>;

export function getHeadings({ sheet, headerIndex }: HeadedSheet): string[] {
  return headerIndex === null ? [] : (sheet.rows[headerIndex]?.cells.map(truncateLabel) ?? []);
}

export function getBodyRows({ sheet, headerIndex }: HeadedSheet): SheetRow[] {
  return headerIndex === null ? sheet.rows : sheet.rows.slice(headerIndex + 1);
}

/** The columns with at least one value under the header. */
export function listColumns(headedSheet: HeadedSheet): Column[] {
  const headings = getHeadings(headedSheet);
  const columns: Column[] = [];
  for (const row of getBodyRows(headedSheet)) {
    row.cells.forEach((cell, index) => {
      columns[index] ??= { index, heading: headings[index] ?? '', samples: [] };
      const { samples } = columns[index];
      if (cell !== '' && samples.length < SAMPLE_COUNT && !isTotalRow(row)) {
        samples.push(truncateLabel(cell));
      }
    });
  }
  return columns.filter(({ samples }) => samples.length > 0);
}

export function listUnreadColumns(
  mapping: HeadedSheet & Pick<SheetMapping, 'layout' | 'columnIndexes'>,
): Column[] {
  const readIndexes = Object.values(mapping.columnIndexes);
  return listColumns(mapping).filter(
    ({ index, heading }) =>
      !readIndexes.includes(index) && !isStandardHeading(heading, mapping.layout),
  );
}

export function isReadable({ isIncluded, columnIndexes }: SheetMapping): boolean {
  return isIncluded && columnIndexes.number !== undefined;
}

/** The layout of the first sheet that is read, which names the source of the whole file. */
export function getFileLayout(mappings: SheetMapping[]): Layout {
  return mappings.find(isReadable)?.layout ?? SPREADSHEET_LAYOUT;
}
