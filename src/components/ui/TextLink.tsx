import type { ReactElement } from 'react';

import { createStyles, type Tone } from '@/theme';

import type { Action } from './Button';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** A small text action. Its touch target overflows the line that it sits in. */
export function TextLink({
  label,
  onPress,
  tone = 'accent',
}: Action & { tone?: Tone }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <Typography variant="captionStrong" tone={tone}>
        {label}
      </Typography>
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
