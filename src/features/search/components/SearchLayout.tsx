import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { KeyboardSafeView } from '@/components/ui/KeyboardSafeView';
import { Screen } from '@/components/ui/Screen';
import { createStyles } from '@/theme';

type Props = { header: ReactNode; controls: ReactNode; children: ReactNode };

/** A screen whose `controls` stay fixed above `children`, a list that ends at the keyboard. */
export function SearchLayout({ header, controls, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardSafeView>
      <Screen scrollable={false} header={header}>
        <View style={styles.controls}>{controls}</View>
        {children}
      </Screen>
    </KeyboardSafeView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
}));
