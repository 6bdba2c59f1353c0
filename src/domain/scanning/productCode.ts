/** A barcode padded to 13 digits, or the seven digits that identify a blind bag's content. */
export interface ProductCode {
  kind: 'barcode' | 'bag';
  digits: string;
}

const BARCODE_LENGTH = 13;
/** A UPC-A has 12 digits on iOS and Android, and 13 or 14 where a reader pads it with zeros. */
const BARCODE_PATTERN = /^0?\d{12,13}$/;
/** The fields after the first one name the factory and the batch. */
const BAG_TEXT_PATTERN = /^\d{7}(?=\s|$)/;

/** Reads scanned or typed `text`. Returns null if it is neither kind of code. */
export function parseProductCode(text: string): ProductCode | null {
  const compactText = text.replace(/[\s-]/g, '');
  if (BARCODE_PATTERN.test(compactText)) {
    const digits = compactText.padStart(BARCODE_LENGTH, '0').slice(-BARCODE_LENGTH);
    return { kind: 'barcode', digits };
  }
  const bagMatch = BAG_TEXT_PATTERN.exec(text.trim());
  return bagMatch && { kind: 'bag', digits: bagMatch[0] };
}

/** The EAN-13 checksum of a 13-digit `barcode`, which any one wrong digit breaks. */
export function hasValidCheckDigit(barcode: string): boolean {
  const checksum = [...barcode].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return checksum % 10 === 0;
}
