import { useWindowDimensions } from 'react-native';

const WINDOW_HEIGHT_RATIO = 0.29;

/** The height of a detail screen's picture, which leaves the price in view on a short phone. */
export function useHeroHeight(): number {
  return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
}
