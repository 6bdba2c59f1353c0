import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 350;

/** Whether a narrow screen or large system text leaves too little room for side-by-side text. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
