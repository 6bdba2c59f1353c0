import { BRICK_COLORS } from '@/theme/colors';

export const COLORS = {
  ...BRICK_COLORS,
  white: '#F7F5EF',
  cream: '#F6E3B8',
  tan: '#E2BE82',
  brown: '#9A6238',
  darkBrown: '#63402A',
  lime: '#84C74A',
  grass: '#45B36B',
  darkGreen: '#17825A',
  silver: '#D3D8E4',
  stone: '#8D96AD',
  navy: '#2B3F73',
  glass: '#A6DCF7',
  water: '#4FB4EE',
  ink: '#222A41',
};

export type ModelColors = { primary: string; secondary: string; accent: string };

export const COLOR_VARIANTS: Record<string, ModelColors> = {
  red: { primary: COLORS.red, secondary: COLORS.teal, accent: COLORS.yellow },
  blue: { primary: COLORS.blue, secondary: '#F08A3C', accent: COLORS.yellow },
  teal: { primary: '#17A398', secondary: '#EE6A5B', accent: COLORS.yellow },
  amber: { primary: '#F7A521', secondary: COLORS.slate, accent: COLORS.red },
};
