import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, MAX_HEADER_FONT_SCALE } from '@/theme';

import { Typography } from './Typography';
import { useIsCompact } from './useIsCompact';

type Props = {
  title: string;
  /** A small line above the title, such as the date. */
  overline?: string;
  actions?: ReactNode;
};

export function TabHeader({ title, overline, actions }: Props): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        {!!overline && (
          <Typography
            variant="caption"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            tone="secondary"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {overline}
          </Typography>
        )}
        <Typography
          variant={isCompact ? 'title' : 'screenTitle'}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          accessibilityRole="header"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </Typography>
      </View>
      {actions}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
}));
