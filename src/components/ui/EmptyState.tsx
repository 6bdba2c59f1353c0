import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { createStyles } from '@/theme';

import { Button, type Action } from './Button';
import { Card } from './Card';
import { CenteredMessage } from './CenteredMessage';

type Props = {
  title: string;
  message: string;
  artwork?: ReactNode;
  action?: Action;
  secondaryAction?: Action;
};

export function EmptyState({
  title,
  message,
  artwork = <BrickIllustration />,
  action,
  secondaryAction,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.content}>
        <View style={styles.artwork}>{artwork}</View>
        <CenteredMessage title={title} message={message} />
      </View>
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="plain" />}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  content: { width: '100%', maxWidth: 300, alignSelf: 'center', gap: 6, padding: spacing.xs },
  artwork: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    padding: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  actions: { gap: spacing.xs },
}));
