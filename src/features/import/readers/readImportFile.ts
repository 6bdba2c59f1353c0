import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import type { ImportSite } from '@/domain/collection/importSite';

import { readCsvTable } from './csv';
import { readEntries } from './entries';
import { assertFileSize, ImportFileError } from './errors';
import { EXPECTED_HEADINGS } from './layouts';
import type { Table } from './table';
import type { ImportFile } from './types';
import { readXmlTable } from './xml';

const SIGNATURE_LENGTH = 1000;

/** Files that people pick by mistake, told by how their text begins. */
const SIGNATURES = [
  // A ZIP archive (.xlsx, .ods, .numbers), an .xls file, or Excel's XML format.
  { code: 'workbook', pattern: /^PK\x03\x04|^.{1,7}\x1a\uFFFD|^<[^]*<Workbook\b/ },
  { code: 'webPage', pattern: /^(<[^]*)?<(!doctype html|html|head|body|table)\b/i },
  { code: 'backupFile', pattern: /^\{\s*"format":\s*"studbook-backup"/ },
] as const;

/**
 * Reads an export of any of the sites. `expectedSite` only words the error for a file that is
 * none of them. Throws `ImportFileError`.
 */
export function readImportFile(bytes: Uint8Array, expectedSite: ImportSite): ImportFile {
  assertFileSize(bytes.length);
  const table = readTable(legacyHookDecode(bytes).replace(/\r\n?/g, '\n'), expectedSite);
  if (table.rows.length === 0) throw new ImportFileError({ code: 'noRows' });

  const { entries, skippedRows } = readEntries(table);
  if (entries.length === 0 && skippedRows.every(({ reason }) => reason === 'part')) {
    throw new ImportFileError({ code: 'partsList' });
  }
  const { site, suggestedDestination = null } = table.layout;
  return { site, suggestedDestination, rowCount: table.rows.length, entries, skippedRows };
}

function readTable(text: string, site: ImportSite): Table {
  const leadingText = text.trimStart().slice(0, SIGNATURE_LENGTH);
  if (leadingText === '') throw new ImportFileError({ code: 'emptyFile' });
  const signature = SIGNATURES.find(({ pattern }) => pattern.test(leadingText));
  if (signature) throw new ImportFileError({ code: signature.code });

  const table = leadingText.startsWith('<') ? readXmlTable(text.trimStart()) : readCsvTable(text);
  if (table === null) {
    const expectedHeadings = EXPECTED_HEADINGS[site];
    throw new ImportFileError({ code: 'unknownColumns', site, expectedHeadings });
  }
  return table;
}
