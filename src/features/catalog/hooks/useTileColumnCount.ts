import { useWindowDimensions } from 'react-native';

export const TILE_GAP = 10;

const MIN_COLUMN_COUNT = 2;
const PREFERRED_COLUMN_WIDTH = 190;

export function useTileColumnCount(): number {
  const { width } = useWindowDimensions();
  return Math.max(MIN_COLUMN_COUNT, Math.floor(width / PREFERRED_COLUMN_WIDTH));
}
