/**
 * Runs the app's reader on a file: `npm run -s import:parse -- SOURCE FILE`.
 *
 * Prints one JSON line per owned, wanted or sold item. A value that the app would ask about is
 * null. Skipped rows, warnings, open questions and unread columns go to standard error.
 */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { IMPORT_SITES, type ImportSite } from '@/domain/collection/importSite';
import { CONDITIONS } from '@/domain/collection/ownedItem';
import {
  describeFileProblem,
  describeWarning,
  getColumnName,
  getSiteName,
} from '@/features/import/importLabels';
import { listMappingQuestions, needsReview } from '@/features/import/mapping/mappingQuestions';
import { findMappingProblem, mapSheets } from '@/features/import/mapping/mapSheets';
import { isAmbiguousDate } from '@/features/import/readers/dates';
import { assertFileSize, ImportFileError } from '@/features/import/readers/errors';
import { readImportFile } from '@/features/import/readers/readImportFile';
import { readSheets } from '@/features/import/readers/readSheets';
import {
  getFileLayout,
  isReadable,
  type SheetMapping,
} from '@/features/import/readers/sheetMapping';
import type { FileEntry, RowLabel, SkippedRow } from '@/features/import/readers/types';
import { i18n } from '@/i18n';

import { translateBricklinkNumber } from './standIns/collectibleNumbers';

async function mapFileArgument([siteName, filePath]: string[]): Promise<SheetMapping[]> {
  const site = IMPORT_SITES.find((name) => name === siteName);
  if (site === undefined || filePath === undefined) {
    throw new Error(`Usage: npm run -s import:parse -- ${IMPORT_SITES.join('|')} FILE`);
  }
  assertFileSize(statSync(filePath).size);
  const mappings = mapSheets(
    await readSheets(readFileSync(filePath)),
    site,
    path.basename(filePath),
  );
  const problem = findMappingProblem(mappings, site);
  if (problem) throw new ImportFileError(problem);
  const detectedSite = getFileLayout(mappings).site;
  if (site !== detectedSite && ![site, detectedSite].includes('spreadsheet')) {
    throw new Error(i18n.t('importing.otherSite.title', { site: getSiteName(detectedSite) }));
  }
  return mappings;
}

function printRowNotice({ sheetName, rowNumber, number }: RowLabel, message: string): void {
  console.error(`${sheetName} Row ${rowNumber} (${number}): ${message}`.trimStart());
}

function printSkippedRow({ label, reason }: SkippedRow): void {
  printRowNotice(label, `Skipped. ${i18n.t(`importing.skipReasons.${reason}`)}`);
}

function printEntry(entry: FileEntry, site: ImportSite): void {
  const { label, kind, purchaseDate, sale } = entry;
  const isBricklinkSet = site === 'bricklink' && kind === 'set';
  const refId = isBricklinkSet ? translateBricklinkNumber(entry.refId) : entry.refId;
  if (refId === null) return printSkippedRow({ label, reason: 'seriesMultipack' });
  if (sale?.price === null && site !== 'spreadsheet') {
    return printSkippedRow({ label, reason: 'sold' });
  }

  const hasAmbiguousDate = isAmbiguousDate(purchaseDate);
  console.log(
    JSON.stringify({
      kind,
      refId,
      quantity: entry.quantity,
      isOwned: entry.destination === 'collection' && sale === null,
      condition: CONDITIONS.find((condition) => condition === entry.condition) ?? null,
      purchasePriceCents: entry.pricePaid?.cents ?? null,
      purchaseDate: hasAmbiguousDate ? null : purchaseDate.dayFirst,
    }),
  );
  for (const warning of entry.warnings) printRowNotice(label, describeWarning(warning));
  if (hasAmbiguousDate) {
    printRowNotice(
      label,
      `Date is ambiguous: ${purchaseDate.dayFirst} or ${purchaseDate.monthFirst}`,
    );
  }
}

function printFile(mappings: SheetMapping[]): void {
  const { site, entries, skippedRows, unreadColumns } = readImportFile(mappings);
  for (const entry of entries) printEntry(entry, site);
  skippedRows.forEach(printSkippedRow);
  for (const mapping of mappings.filter(isReadable).filter(needsReview)) {
    for (const { heading, text } of listMappingQuestions(mapping).unknownWords) {
      console.error(`Unknown word in column "${heading}": ${text}`);
    }
  }
  if (unreadColumns.length > 0) {
    console.error(`Columns not read: ${unreadColumns.map(getColumnName).join(', ')}`);
  }
  for (const { sheet } of mappings.filter((mapping) => !isReadable(mapping))) {
    console.error(`Sheet not read: ${sheet.name}`);
  }
}

mapFileArgument(process.argv.slice(2)).then(printFile, (error: Error) => {
  console.error(
    error instanceof ImportFileError ? describeFileProblem(error.problem) : error.message,
  );
  process.exitCode = 1;
});
