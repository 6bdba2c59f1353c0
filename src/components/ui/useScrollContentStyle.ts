import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme';

/** The `contentContainerStyle` of a full-screen list: side gutters and room for the home bar. */
export function useScrollContentStyle(): ViewStyle {
  const { spacing } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.xs,
      paddingBottom: Math.max(spacing.xl, bottom + spacing.sm),
    }),
    [spacing, bottom],
  );
}
