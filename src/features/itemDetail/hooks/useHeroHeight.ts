import { useWindowDimensions } from 'react-native';

const WINDOW_HEIGHT_RATIO = 0.29;
const MAX_HEIGHT = 260;

/** The height of a detail screen's picture, which leaves the price in view on a short phone. */
export function useHeroHeight(): number {
  return Math.min(MAX_HEIGHT, Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO));
}
