const LIGHT_PALETTE = {
  background: '#F4F5F9',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EBF2',
  /** The selected segment, drawn on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  border: '#E4E7EF',
  /** The outline of an input or chip, which can sit on a surface of its own colour. */
  controlBorder: '#D2D7E4',
  text: '#10162B',
  textSecondary: '#5A6279',
  /** Text drawn on a fill of the `text` colour: selected chips, tooltips and toasts. */
  textInverse: '#FFFFFF',
  accent: '#2450E0',
  accentTint: '#E7EDFF',
  accentInverse: '#86A5FF',
  onAccent: '#FFFFFF',
  gain: '#08754A',
  gainTint: '#DDF5E9',
  loss: '#C0283A',
  lossTint: '#FDE6E8',
  watch: '#8A5A00',
  watchTint: '#FFF1CC',
  brand: '#FFC61A',
  brandShade: '#D9A200',
  onBrand: '#10162B',
  scrim: 'rgba(10, 14, 28, 0.5)',
  /** Catalog photos have a white ground in both schemes. */
  photoBackground: '#FFFFFF',
  /** Drawn over a photo, so that its white ground keeps an edge and does not glare. */
  photoTint: 'rgba(16, 22, 43, 0.04)',
  switchThumb: '#FFFFFF',
  switchTrackOff: '#8A92A8',
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#0A0E1C',
  surface: '#151B2F',
  surfaceMuted: '#232B45',
  surfaceRaised: '#3A4568',
  border: '#262E49',
  controlBorder: '#364063',
  text: '#F3F5FB',
  textSecondary: '#9FA8C2',
  textInverse: '#0A0E1C',
  accent: '#86A5FF',
  accentTint: '#1C2850',
  accentInverse: '#2450E0',
  onAccent: '#0A0E1C',
  gain: '#5BE3A6',
  gainTint: '#10352A',
  loss: '#FF8B96',
  lossTint: '#401B25',
  watch: '#FFCF5C',
  watchTint: '#3A2E10',
  scrim: 'rgba(0, 0, 0, 0.65)',
  photoTint: 'rgba(16, 22, 43, 0.12)',
  switchTrackOff: '#626B88',
};

/** The value card's gradient runs from `surface` to `background`. */
const VALUE_CARD_PALETTE: Palette = {
  ...DARK_PALETTE,
  background: '#111B4A',
  surface: '#1D3AA8',
  surfaceMuted: 'rgba(255, 255, 255, 0.08)',
  surfaceRaised: 'rgba(255, 255, 255, 0.18)',
  border: 'rgba(255, 255, 255, 0.14)',
  text: '#FFFFFF',
  textSecondary: '#BCC8F5',
  accent: '#DCE5FF',
  accentTint: 'rgba(255, 255, 255, 0.14)',
  gainTint: 'rgba(91, 227, 166, 0.14)',
  loss: '#FFA8B0',
  lossTint: 'rgba(255, 139, 150, 0.14)',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE, valueCard: VALUE_CARD_PALETTE };

/** Plastic colours for artwork, badges and chart slices; the same in both schemes. */
export const BRICK_COLORS = {
  blue: '#2F6BEB',
  yellow: '#FFC61A',
  red: '#E2453C',
  green: '#22A06B',
  purple: '#8A4FD0',
  orange: '#DC7728',
  teal: '#2A9D8F',
  slate: '#56709C',
  pink: '#E8619D',
  grey: '#B4BACB',
  charcoal: '#343C4E',
  white: '#ECEAE3',
} as const;
