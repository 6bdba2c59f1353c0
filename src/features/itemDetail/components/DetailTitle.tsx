import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { createStyles } from '@/theme';

const MAX_LARGE_NAME_LENGTH = 36;

type Props = { name: string; description?: string; badge: ReactNode; caption: ReactNode };

/** The only view that never truncates a name, so a long one takes smaller type. */
export function DetailTitle({ name, description, badge, caption }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <Typography
          variant={name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
          accessibilityRole="header"
          style={styles.name}
        >
          {name}
        </Typography>
        {badge}
      </View>
      {!!description && <Typography variant="label">{description}</Typography>}
      {caption}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  block: { gap: 2, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  name: { flex: 1 },
}));
