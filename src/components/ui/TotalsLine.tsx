import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, type TextVariant } from '@/theme';

import type { Action } from './Button';
import type { Stat } from './StatRow';
import { TextLink } from './TextLink';
import { Typography } from './Typography';
import { useIsCompact } from './useIsCompact';

type Props = {
  /** The first is the main total, and takes larger type. */
  stats: Stat[];
  /** Follows `stats`, in the position of a second total. */
  link?: Action;
  /** Icon buttons, of which the last is an info button. */
  children: ReactNode;
};

/** The labelled totals above a list. A total that does not fit wraps to the next line. */
export function TotalsLine({ stats, link, children }: Props): ReactElement {
  const styles = useStyles();
  const variants: TextVariant[] = useIsCompact()
    ? ['sectionTitle', 'heading']
    : ['title', 'sectionTitle'];

  return (
    <View style={styles.line}>
      <View style={styles.stats}>
        {stats.map(({ label, value, tone, caption }, index) => (
          <View key={label} accessible style={styles.stat}>
            <Typography variant="footnote" tone="secondary">
              {label}
            </Typography>
            <Typography variant={variants[index]} tone={tone} style={styles.value}>
              {value}
            </Typography>
            {!!caption && (
              <Typography variant="footnote" tone="secondary">
                {caption}
              </Typography>
            )}
          </View>
        ))}
        {link && (
          <View style={styles.link}>
            <TextLink {...link} />
          </View>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, text }) => ({
  // Aligns the info icon, not its touch target, with the gutter.
  line: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.md },
  stats: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 2 },
  stat: { flexGrow: 1, maxWidth: '100%' },
  // One line height keeps amounts of different sizes level.
  value: { lineHeight: text.title.lineHeight },
  link: { paddingVertical: spacing.md, paddingRight: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center' },
}));
