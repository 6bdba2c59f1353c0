import { PALETTES } from './colors';
import { TONES } from './tones';

const WCAG_AA_RATIO = 4.5;
const TEXT_TOKENS = ['text', 'textSecondary', 'accent', 'gain', 'loss', 'watch'];

function getLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white has the maximum contrast of 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(PALETTES))('%s palette', (_name, palette) => {
  test.each(TEXT_TOKENS)('%s is legible on a surface', (token) => {
    expect(getContrast(palette[token], palette.surface)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });

  test.each(TEXT_TOKENS)('%s is legible on the background', (token) => {
    expect(getContrast(palette[token], palette.background)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });
});

describe.each(['light', 'dark'])('%s tones', (scheme) => {
  test.each(Object.entries(TONES))('%s is legible on its own fill', (_name, tone) => {
    const contrast = getContrast(
      PALETTES[scheme][tone.foreground],
      PALETTES[scheme][tone.background],
    );

    expect(contrast).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });
});
