import type { ImportSite } from '@/domain/collection/importSite';
import { mapSheets } from '@/features/import/mapping/mapSheets';
import { readImportFile } from '@/features/import/readers/readImportFile';
import { readSheets, readTextSheet } from '@/features/import/readers/readSheets';

export function encodeLines(...lines: string[]) {
  return Uint8Array.from(Buffer.from(lines.join('\n')));
}

/** Reads a CSV, XML or XLSX file by its layout or its guessed mapping. */
export async function readBytes(site: ImportSite, bytes: Uint8Array) {
  return readImportFile(mapSheets(await readSheets(bytes), site));
}

export function mapLines(site: ImportSite, ...lines: string[]) {
  return mapSheets([readTextSheet(encodeLines(...lines))], site)[0];
}

export function readLines(site: ImportSite, ...lines: string[]) {
  return readImportFile([mapLines(site, ...lines)]);
}

export function readSpreadsheet(...lines: string[]) {
  return readLines('spreadsheet', ...lines);
}

/** Each of `rows` is `Number,Paid,Condition,Date,Notes`, one copy per row. */
export function readPurchaseRows(...rows: string[]) {
  return readLines('brickeconomy', 'Number,Paid,Condition,Date,Notes', ...rows);
}

export function readXmlItems(...items: Record<string, string>[]) {
  const elements = items.map((item) => {
    const tags = Object.entries(item).map(([name, text]) => `<${name}>${text}</${name}>`);
    return `<ITEM>${tags.join('')}</ITEM>`;
  });
  return readLines('bricklink', '<INVENTORY>', ...elements, '</INVENTORY>');
}

/** Set 10255, with two owned copies and on the wishlist. */
export function readMixedFile() {
  return readLines('brickset', 'Number,QtyOwned,Want', '10255-1,2,X');
}
