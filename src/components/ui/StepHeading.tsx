import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import { CenteredMessage } from './CenteredMessage';
import { useIsCompact } from './useIsCompact';

type Props = { artwork: ReactNode; title: string; message: string };

export function StepHeading({ artwork, title, message }: Props): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <View style={styles.heading}>
      {!isCompact && <View style={styles.artwork}>{artwork}</View>}
      <CenteredMessage title={title} titleVariant="title" message={message} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { gap: spacing.xs, padding: spacing.sm },
  artwork: { alignItems: 'center', paddingBottom: spacing.sm },
}));
