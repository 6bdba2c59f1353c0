/** The mean advance of an amount's characters in the bold weights, in ems, rounded up. */
const CHARACTER_WIDTH_EM = 0.64;

/**
 * The largest font size, up to `preferredSize`, at which an amount fits `width` on one line.
 * A `width` that is not positive has not been measured yet.
 */
export function fitFontSize(characterCount: number, preferredSize: number, width: number): number {
  if (width <= 0) return preferredSize;
  return Math.min(preferredSize, Math.floor(width / (characterCount * CHARACTER_WIDTH_EM)));
}
