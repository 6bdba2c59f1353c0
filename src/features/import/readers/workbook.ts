import { type Unzipped, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import { assertColumnCount, assertFileSize, assertRowCount, ImportFileError } from './errors';
import { createSheetRow, HEADER_SEARCH_ROW_COUNT, type Sheet } from './sheet';
import { mapWorkbookCells, type WorkbookCell } from './workbookCells';

/** Reads every sheet of an XLSX file. Rejects with `ImportFileError`. */
export async function readWorkbookSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = inflateXmlParts(bytes);
    const cellsBySheetName = mapWorkbookCells(parts);
    // The library allocates the whole grid up to the last filled cell, so the limits come first.
    for (const { rowIndex, columnIndex } of [...cellsBySheetName.values()].flat()) {
      assertRowCount(rowIndex + 1 - HEADER_SEARCH_ROW_COUNT);
      assertColumnCount(columnIndex + 1);
    }
    // The library inflates a large part in a `Worker`, which Hermes lacks, so it gets stored parts.
    const sheets = await readExcelFile(zipSync(parts, { level: 0 }));
    return sheets.map(({ sheet, data }) =>
      createSheet(sheet, data, cellsBySheetName.get(sheet) ?? []),
    );
  } catch (error) {
    if (error instanceof ImportFileError) throw error;
    throw new ImportFileError({ code: 'unsupportedWorkbook' }, { cause: error });
  }
}

function inflateXmlParts(bytes: Uint8Array): Unzipped {
  let inflatedByteCount = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      inflatedByteCount += Math.max(size, originalSize);
      assertFileSize(inflatedByteCount, 'workbookTooLarge');
      return true;
    },
  });
}

function createSheet(name: string, values: unknown[][], cells: WorkbookCell[]): Sheet {
  const texts = values.map((rowValues) => rowValues.map(formatCell));
  for (const { rowIndex, columnIndex, currencyText } of cells) {
    const rowTexts = texts[rowIndex];
    if (currencyText && rowTexts && typeof values[rowIndex]?.[columnIndex] === 'number') {
      rowTexts[columnIndex] = currencyText + rowTexts[columnIndex];
    }
  }
  const rows = texts.flatMap((rowTexts, index) => createSheetRow(index + 1, rowTexts) ?? []);
  return { name, isXml: false, impliesDecimalPoint: false, rows };
}

function formatCell(value: unknown): string {
  // `toJSON` returns null for an out-of-range date, such as a barcode in a date format.
  if (value instanceof Date) return value.toJSON()?.split('T')[0] ?? '#VALUE!';
  // With at most two decimals, the point cannot be read as a thousands separator.
  if (typeof value === 'number' && !Number.isInteger(value)) return value.toFixed(2);
  return String(value ?? '');
}
