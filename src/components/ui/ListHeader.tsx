import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

/** Spaces the content above a list's rows as `Screen` spaces its children. */
export function ListHeader({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={useStyles().header}>
      {children}
      {/* Unlike padding, the gap before this view collapses when `children` render nothing. */}
      <View />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.md },
}));
