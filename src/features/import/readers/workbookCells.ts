/** What `read-excel-file` does not report of an XLSX file: cell positions and currency formats. */
import { XMLParser } from 'fast-xml-parser';
import { strFromU8, type Unzipped } from 'fflate';

import { findCurrencyText } from './amounts';
import { ImportFileError } from './errors';

export interface WorkbookCell {
  rowIndex: number;
  columnIndex: number;
  /** The symbol or code that the cell's number format displays; empty if it has none. */
  currencyText: string;
}

type Attributes = Partial<Record<string, string>>;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  htmlEntities: true,
});

/** The attributes of a `<c>` tag that is not self-closing, so of a cell with contents. */
const FILLED_CELL_PATTERN = /<(?:\w+:)?c(\s[^/<>]*)>/g;
/** A row number of eight digits, which no spreadsheet program writes. */
const INVALID_ROW_PATTERN = /\sr=["']\d{8}/;
const ADDRESS_PATTERN = /\sr=["']([A-Z]+)(\d+)/;
const STYLE_INDEX_PATTERN = /\ss=["'](\d+)/;

/** The filled cells of each sheet, by the sheet's name. */
export function mapWorkbookCells(parts: Unzipped): Map<string | undefined, WorkbookCell[]> {
  const currencyTexts = listStyleCurrencies(parts);
  const relations = listElements(parts, 'xl/_rels/workbook.xml.rels', 'Relationships/Relationship');
  return new Map(
    listElements(parts, 'xl/workbook.xml', 'workbook/sheets/sheet').map(({ name, id }) => {
      const target = relations.find(({ Id }) => Id === id)?.Target ?? '';
      const xml = readPart(parts, target.startsWith('/') ? target.slice(1) : `xl/${target}`);
      return [name, listCells(xml, currencyTexts)];
    }),
  );
}

function listCells(sheetXml: string, currencyTexts: string[]): WorkbookCell[] {
  if (INVALID_ROW_PATTERN.test(sheetXml)) throw new ImportFileError({ code: 'tooManyRows' });
  return Array.from(sheetXml.matchAll(FILLED_CELL_PATTERN), ([, attributes = '']) => {
    const [, letters = '', rowNumber = 0] = ADDRESS_PATTERN.exec(attributes) ?? [];
    const [, styleIndex = 0] = STYLE_INDEX_PATTERN.exec(attributes) ?? [];
    const columnNumber = [...letters].reduce(
      (sum, letter) => sum * 26 + letter.charCodeAt(0) - 64,
      0,
    );
    return {
      rowIndex: Number(rowNumber) - 1,
      columnIndex: columnNumber - 1,
      currencyText: currencyTexts[Number(styleIndex)] ?? '',
    };
  });
}

/** The currency of each cell style, by the style's index. */
function listStyleCurrencies(parts: Unzipped): string[] {
  const formats = listElements(parts, 'xl/styles.xml', 'styleSheet/numFmts/numFmt');
  const codeById = new Map(formats.map(({ numFmtId, formatCode }) => [numFmtId, formatCode]));
  return listElements(parts, 'xl/styles.xml', 'styleSheet/cellXfs/xf').map(({ numFmtId }) =>
    findFormatCurrency(codeById.get(numFmtId) ?? ''),
  );
}

/** `[$€-407]` displays a euro sign, `[$-409]` only names a locale, and `_€` is a space. */
function findFormatCurrency(formatCode: string): string {
  return findCurrencyText(formatCode.replace(/\[\$([^\]-]*)[^\]]*\]|_.|["\\]/g, '$1'));
}

function listElements(parts: Unzipped, partName: string, path: string): Attributes[] {
  const root = parser.parse(readPart(parts, partName));
  return [path.split('/').reduce((element, name) => element?.[name], root) ?? []].flat();
}

function readPart(parts: Unzipped, partName: string): string {
  return strFromU8(parts[partName] ?? new Uint8Array());
}
