/** No heading, name or status word is longer, and patterns run on no more of a cell than this. */
const MAX_LABEL_LENGTH = 200;

export function truncateLabel(text: string): string {
  return text.slice(0, MAX_LABEL_LENGTH);
}

/** Drops the extension, and the ` (2)` that a repeated download adds before it. */
export function getFileTitle(fileName: string): string {
  return fileName.replace(/( ?\(\d+\))?\.\w+$/, '');
}

/** Drops case, spaces, punctuation and a bracketed unit: `Price paid (GBP)` is `pricepaid`. */
export function normalizeLabel(label: string): string {
  return truncateLabel(label)
    .toLowerCase()
    .replace(/\([^()]*\)|[^a-z0-9]/g, '');
}

/**
 * Lower-case words without accents or punctuation: `Prix d'achat` is `prix d achat`. An accented
 * letter of a Windows-1252 file stays U+FFFD, so patterns for this text have `.` in its position.
 */
export function foldText(text: string): string {
  return truncateLabel(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[\s_.,:;!?'’"()[\]/*&+°–—-]+/g, ' ')
    .trim();
}

/** A pattern that matches any of the `|`-separated alternatives in `lines`. */
export function joinPatterns(...lines: RegExp[]): RegExp {
  return new RegExp(lines.map((line) => line.source).join('|'));
}
