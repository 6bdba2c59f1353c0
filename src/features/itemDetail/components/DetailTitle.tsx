import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { createStyles } from '@/theme';

const MAX_LARGE_NAME_LENGTH = 36;
/** Two lines beside the widest badge hold this many characters. */
const MAX_INLINE_BADGE_NAME_LENGTH = 24;

type Props = { name: string; description?: string; badge: ReactNode; caption: ReactNode };

/** A long `name` takes smaller type. It is truncated after two lines, and a press expands it. */
export function DetailTitle({ name, description, badge, caption }: Props): ReactElement {
  const styles = useStyles();
  const canBadgeWrap = useIsCompact() || name.length > MAX_INLINE_BADGE_NAME_LENGTH;
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.block}>
      <View style={[styles.row, canBadgeWrap && styles.wrappingRow]}>
        <Typography
          variant={name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
          accessibilityRole="header"
          numberOfLines={isExpanded ? undefined : 2}
          suppressHighlighting
          onPress={() => setIsExpanded(!isExpanded)}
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
  row: { flexDirection: 'row', alignItems: 'flex-start', columnGap: spacing.md },
  // A badge that does not fit beside the name moves above it.
  wrappingRow: { flexWrap: 'wrap-reverse', alignItems: 'center', rowGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
}));
