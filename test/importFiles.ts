import type { ImportSite } from '@/domain/collection/importSite';
import { readImportFile } from '@/features/import/readers/readImportFile';

export function encodeLines(...lines: string[]) {
  return Uint8Array.from(Buffer.from(lines.join('\n')));
}

export function readLines(site: ImportSite, ...lines: string[]) {
  return readImportFile(encodeLines(...lines), site);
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
