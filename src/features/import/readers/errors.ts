import type { ExportSite } from '@/domain/collection/importSite';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_ROW_COUNT = 50_000;
/** Column GZ of a spreadsheet. */
export const MAX_COLUMN_COUNT = 208;

/** Why a whole file is refused. A problem with one row is a `SkipReason` or a `RowWarning`. */
export type FileProblem =
  | {
      code:
        | 'emptyFile'
        | 'fileTooLarge'
        | 'workbookTooLarge'
        | 'tooManyRows'
        | 'tooManyColumns'
        | 'noRows'
        | 'noSetNumbers'
        | 'linesInOneCell'
        | 'unsupportedWorkbook'
        | 'notList'
        | 'webPage'
        | 'backupFile'
        | 'partsList'
        | 'receivedOrders'
        | 'unknownXml';
    }
  | { code: 'unclosedQuote' | 'malformedXml'; lineNumber: number }
  | { code: 'unknownColumns'; site: ExportSite; expectedHeadings: string[] };

export class ImportFileError extends Error {
  constructor(
    readonly problem: FileProblem,
    options?: ErrorOptions,
  ) {
    super(`Import file rejected: ${JSON.stringify(problem)}`, options);
    this.name = 'ImportFileError';
  }
}

export function assertFileSize(
  byteCount: number,
  code: 'fileTooLarge' | 'workbookTooLarge' = 'fileTooLarge',
): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) throw new ImportFileError({ code });
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) throw new ImportFileError({ code: 'tooManyRows' });
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_COLUMN_COUNT) throw new ImportFileError({ code: 'tooManyColumns' });
}
