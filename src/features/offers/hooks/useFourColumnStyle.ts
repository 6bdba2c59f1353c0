import { useWindowDimensions, type ViewStyle } from 'react-native';

/** In points at the default text size. */
const MIN_FOUR_COLUMN_WIDTH = 310;

/** The style of each of four cells in a wrapping row: with large text they form two even rows. */
export function useFourColumnStyle(): ViewStyle {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_FOUR_COLUMN_WIDTH ? { flexBasis: '48%' } : {};
}
