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

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: 6, padding: spacing.xs },
  artwork: { alignItems: 'center', paddingBottom: spacing.sm },
  actions: { gap: spacing.xs },
}));
