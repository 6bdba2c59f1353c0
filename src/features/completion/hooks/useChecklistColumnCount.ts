import { useWindowDimensions } from 'react-native';

const MIN_COLUMN_COUNT = 2;
/** In points at the default text size, with the tile's share of the gutters. */
const MIN_COLUMN_WIDTH = 116;

export function useChecklistColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(MIN_COLUMN_COUNT, Math.floor(width / fontScale / MIN_COLUMN_WIDTH));
}
