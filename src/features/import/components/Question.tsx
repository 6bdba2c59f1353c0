import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { createStyles } from '@/theme';

type Props = { title: string; detail: string; children: ReactNode };

/** A question about the whole file. `children` is the control that answers it. */
export function Question({ title, detail, children }: Props): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <View style={styles.question}>
      <Typography variant="bodyStrong" accessibilityRole="header">
        {title}
      </Typography>
      <Typography variant="caption" tone="secondary">
        {detail}
      </Typography>
      <View style={[styles.options, isCompact && styles.wideOptions]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  question: { gap: 2 },
  options: { marginTop: spacing.sm },
  // The negative margin fits six 44-point segments on a 320-point screen.
  wideOptions: { marginHorizontal: -spacing.sm },
}));
