import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { createStyles, type Tone, useTheme } from '@/theme';

import type { Action } from './Button';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export type TextLinkAction = Action & { loading?: boolean };

/** A small text action. Its touch target overflows the line that it sits in. */
export function TextLink({
  label,
  onPress,
  tone = 'accent',
  loading = false,
}: TextLinkAction & { tone?: Tone }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={loading}
      disabled={loading}
      onPress={() => onPress()}
      style={styles.link}
    >
      {loading ? (
        <ActivityIndicator color={colors.textSecondary} />
      ) : (
        <Typography variant="captionStrong" tone={tone}>
          {label}
        </Typography>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing, touchTarget }) => ({
  link: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
