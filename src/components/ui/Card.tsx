import type { ReactElement } from 'react';

import { createStyles } from '@/theme';

import { OptionalTouchable, type OptionalTouchableProps } from './OptionalTouchable';

type Props = OptionalTouchableProps & {
  /** `outlined` is for a card that sits on a sheet or on another card. */
  variant?: 'raised' | 'outlined';
};

export function Card({ variant = 'raised', style, ...containerProps }: Props): ReactElement {
  const styles = useStyles();
  return <OptionalTouchable {...containerProps} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createStyles(({ colors, spacing, radii, cardEdge }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  raised: cardEdge,
  outlined: { borderWidth: 1, borderColor: colors.border },
}));
