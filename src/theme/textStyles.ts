const MEDIUM = 'PlusJakartaSans-Medium';
const SEMIBOLD = 'PlusJakartaSans-SemiBold';
const BOLD = 'PlusJakartaSans-Bold';
const EXTRABOLD = 'PlusJakartaSans-ExtraBold';

export const TEXT_STYLES = {
  display: { fontFamily: EXTRABOLD, fontSize: 38, lineHeight: 48, letterSpacing: -0.8 },
  screenTitle: { fontFamily: EXTRABOLD, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontFamily: EXTRABOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  sectionTitle: { fontFamily: BOLD, fontSize: 19, lineHeight: 25 },
  heading: { fontFamily: BOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: BOLD, fontSize: 15, lineHeight: 20 },
  tileTitle: { fontFamily: BOLD, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18, letterSpacing: 0.1 },
  caption: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18, letterSpacing: 0.1 },
  captionStrong: { fontFamily: BOLD, fontSize: 13, lineHeight: 18, letterSpacing: 0.1 },
  footnote: { fontFamily: MEDIUM, fontSize: 12, lineHeight: 16, letterSpacing: 0.1 },
  footnoteStrong: { fontFamily: BOLD, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 14, letterSpacing: 0.1 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The largest system text scale that layouts follow. */
export const MAX_FONT_SCALE = 2;

/** A header's title shares one line with its buttons. */
export const MAX_HEADER_FONT_SCALE = 1.2;
/** A tile keeps its width at any text size, so a larger scale would break its words. */
export const MAX_TILE_FONT_SCALE = 1.25;
