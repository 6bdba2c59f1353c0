import type { Palette } from './colors';

/** Each tone's text colour and the fill that this text is legible on. */
export const TONES = {
  primary: { foreground: 'text', background: 'surfaceMuted' },
  secondary: { foreground: 'textSecondary', background: 'surfaceMuted' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentTint' },
  gain: { foreground: 'gain', background: 'gainTint' },
  loss: { foreground: 'loss', background: 'lossTint' },
  watch: { foreground: 'watch', background: 'watchTint' },
  brand: { foreground: 'onBrand', background: 'brand' },
  onSurface: { foreground: 'text', background: 'surface' },
  onAccent: { foreground: 'onAccent', background: 'accent' },
  inverse: { foreground: 'textInverse', background: 'text' },
} as const satisfies Record<string, Record<'foreground' | 'background', keyof Palette>>;

export type Tone = keyof typeof TONES;

export function getToneColors(
  colors: Palette,
  tone: Tone,
): { foreground: string; background: string } {
  return { foreground: colors[TONES[tone].foreground], background: colors[TONES[tone].background] };
}

/** The tone of a profit or a price change; zero and unknown are neutral. */
export function getChangeTone(change: number | null): 'gain' | 'loss' | 'neutral' {
  if (change === null || change === 0) return 'neutral';
  return change > 0 ? 'gain' : 'loss';
}
