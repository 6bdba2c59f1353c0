import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { readCsvSheet } from './csv';
import { assertFileSize, ImportFileError } from './errors';
import type { Sheet } from './sheet';
import { readWorkbookSheets } from './workbook';
import { readXmlSheet } from './xml';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const SIGNATURE_LENGTH = 1000;

/** Unsupported formats, identified by their leading text. */
const SIGNATURES = [
  // An .xls file, an encrypted workbook, or Excel's XML format.
  { code: 'unsupportedWorkbook', pattern: /^.{1,7}\x1a\uFFFD|^<[^]*<Workbook\b/ },
  { code: 'webPage', pattern: /^(<[^]*)?<(!doctype html|html|head|body|table)\b/i },
  { code: 'backupFile', pattern: /^\{\s*"format":\s*"studbook-backup"/ },
  { code: 'notList', pattern: /^%PDF|^\{|^\[\s*\{|([\x01-\x08][^\x01-\x08]*){4}/ },
] as const;

/** Reads a CSV, XML or XLSX file into grids of text. Rejects with `ImportFileError`. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  assertFileSize(bytes.length);
  const isZipArchive = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  return isZipArchive ? readWorkbookSheets(bytes) : [readTextSheet(bytes)];
}

export function readTextSheet(bytes: Uint8Array): Sheet {
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, '\n');
  const leadingText = text.trimStart().slice(0, SIGNATURE_LENGTH);
  if (leadingText === '') throw new ImportFileError({ code: 'emptyFile' });
  const signature = SIGNATURES.find(({ pattern }) => pattern.test(leadingText));
  if (signature) throw new ImportFileError({ code: signature.code });
  return leadingText.startsWith('<') ? readXmlSheet(text.trimStart()) : readCsvSheet(text);
}
