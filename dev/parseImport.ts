/**
 * Runs the app's reader on an export: `npm run -s import:parse -- SITE FILE`.
 *
 * Prints one JSON line per owned or wanted item. A condition or date that the preview would ask
 * about is null. Skipped rows and warnings go to standard error.
 */
import { readFileSync, statSync } from 'node:fs';

import { IMPORT_SITES } from '@/domain/collection/importSite';
import { CONDITIONS } from '@/domain/collection/ownedItem';
import { describeFileProblem, describeWarning, getSiteName } from '@/features/import/importLabels';
import { isAmbiguousDate } from '@/features/import/readers/dates';
import { assertFileSize, ImportFileError } from '@/features/import/readers/errors';
import { readImportFile } from '@/features/import/readers/readImportFile';
import type { FileEntry, ImportFile, RowLabel } from '@/features/import/readers/types';
import { i18n } from '@/i18n';

function readFileArgument([siteName, filePath]: string[]): ImportFile {
  const site = IMPORT_SITES.find((name) => name === siteName);
  if (site === undefined || filePath === undefined) {
    throw new Error(`Usage: npm run -s import:parse -- ${IMPORT_SITES.join('|')} FILE`);
  }
  assertFileSize(statSync(filePath).size);
  const file = readImportFile(readFileSync(filePath), site);
  if (file.site !== site) {
    throw new Error(i18n.t('importing.otherSite.title', { site: getSiteName(file.site) }));
  }
  return file;
}

function printRowNotice({ rowNumber, number }: RowLabel, message: string): void {
  console.error(`Row ${rowNumber} (${number}): ${message}`);
}

function printEntry(entry: FileEntry): void {
  const { label, purchaseDate } = entry;
  const hasAmbiguousDate = isAmbiguousDate(purchaseDate);
  console.log(
    JSON.stringify({
      kind: entry.kind,
      refId: entry.refId,
      quantity: entry.quantity,
      isOwned: entry.destination === 'collection',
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

try {
  const { entries, skippedRows } = readFileArgument(process.argv.slice(2));
  entries.forEach(printEntry);
  for (const { label, reason } of skippedRows) {
    printRowNotice(label, `Skipped. ${i18n.t(`importing.skipReasons.${reason}`)}`);
  }
} catch (error) {
  if (!(error instanceof Error)) throw error;
  console.error(
    error instanceof ImportFileError ? describeFileProblem(error.problem) : error.message,
  );
  process.exitCode = 1;
}
