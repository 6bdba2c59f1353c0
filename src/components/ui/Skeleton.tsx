import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { useTheme } from '@/theme';

type Props = { width?: DimensionValue; height?: number; radius?: number };

/** A placeholder shape. Wrap a set of them in `SkeletonGroup`. */
export function Skeleton({ width = '100%', height = 14, radius = 7 }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceMuted }} />
  );
}
