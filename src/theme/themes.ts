import type { ViewStyle } from 'react-native';

import { PALETTES, type Palette } from './colors';
import { TEXT_STYLES } from './textStyles';

const METRICS = {
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 },
  radii: { valueCard: 24, card: 20, button: 16, input: 14, thumbnail: 14, small: 10, pill: 999 },
  touchTarget: 44,
  text: TEXT_STYLES,
} as const;

export type Theme = typeof METRICS & {
  isDark: boolean;
  colors: Palette;
  /** A card's outline: a shadow in the light theme, a border in the dark themes. */
  cardEdge: ViewStyle;
};

function createTheme(colors: Palette, isDark: boolean): Theme {
  const cardEdge = isDark
    ? { borderWidth: 1, borderColor: colors.border }
    : { boxShadow: '0 2px 12px rgba(16, 22, 43, 0.05)' };
  return { ...METRICS, isDark, colors, cardEdge };
}

export const THEMES = {
  light: createTheme(PALETTES.light, false),
  dark: createTheme(PALETTES.dark, true),
  valueCard: createTheme(PALETTES.valueCard, true),
};
