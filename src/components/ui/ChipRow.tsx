import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

import { createStyles } from '@/theme';

type Props = { children: ReactNode; ref?: Ref<ScrollView> };

/** A row of chips that scrolls sideways through the gutters of the content around it. */
export function ChipRow({ children, ref }: Props): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.xs,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
