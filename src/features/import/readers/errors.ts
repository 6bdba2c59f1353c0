import type { ImportSite } from '@/domain/collection/importSite';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_ROW_COUNT = 50_000;

/** Why a whole file is refused. A problem with one row is a `SkipReason` or a `RowWarning`. */
export type FileProblem =
  | {
      code:
        | 'emptyFile'
        | 'fileTooLarge'
        | 'tooManyRows'
        | 'noRows'
        | 'workbook'
        | 'webPage'
        | 'backupFile'
        | 'partsList'
        | 'unknownXml';
    }
  | { code: 'unclosedQuote' | 'malformedXml'; lineNumber: number }
  | { code: 'unknownColumns'; site: ImportSite; expectedHeadings: string[] };

export class ImportFileError extends Error {
  constructor(readonly problem: FileProblem) {
    super(`Import file rejected: ${JSON.stringify(problem)}`);
    this.name = 'ImportFileError';
  }
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new ImportFileError({ code: 'fileTooLarge' });
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) throw new ImportFileError({ code: 'tooManyRows' });
}
