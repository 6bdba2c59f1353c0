export { BRICK_COLORS } from './colors';
export { createStyles } from './createStyles';
export {
  MAX_FONT_SCALE,
  MAX_HEADER_FONT_SCALE,
  MAX_TILE_FONT_SCALE,
  type TextVariant,
} from './textStyles';
export { RootTheme, ThemeProvider, useTheme } from './ThemeProvider';
export type { Theme } from './themes';
export { getChangeTone, getToneColors, type Tone } from './tones';
