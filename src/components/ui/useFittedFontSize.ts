import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { useLayoutWidth } from './useLayoutWidth';

/** The mean advance of an amount's characters in the bold weights, in ems, rounded up. */
const CHARACTER_WIDTH_EM = 0.62;
const MAX_FIGURE_FONT_SCALE = 1.5;

/**
 * Returns the font size at which `text` fits one line of a view, and that view's `onLayout`.
 * The size includes the system text scale, so render with `allowFontScaling={false}`.
 */
export function useFittedFontSize(
  text: string,
  preferredSize: number,
): [number, (event: LayoutChangeEvent) => void] {
  const [width, handleLayout] = useLayoutWidth();
  const scaledSize =
    preferredSize * Math.min(useWindowDimensions().fontScale, MAX_FIGURE_FONT_SCALE);
  const fittedSize = width > 0 ? Math.floor(width / (text.length * CHARACTER_WIDTH_EM)) : Infinity;
  return [Math.min(scaledSize, fittedSize), handleLayout];
}
