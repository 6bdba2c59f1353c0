import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import type { Action } from './Button';
import { TextLink } from './TextLink';
import { Typography } from './Typography';

type Props = {
  title: string;
  /** `screen` between cards, `card` as the first line of a card. */
  variant?: 'screen' | 'card';
  action?: Action;
  trailing?: ReactNode;
};

export function SectionHeader({
  title,
  variant = 'screen',
  action,
  trailing,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.header, variant === 'screen' && styles.spaced]}>
      <Typography
        variant={variant === 'screen' ? 'sectionTitle' : 'heading'}
        accessibilityRole="header"
        style={styles.title}
      >
        {title}
      </Typography>
      {trailing}
      {action && <TextLink {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  spaced: { marginTop: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
}));
