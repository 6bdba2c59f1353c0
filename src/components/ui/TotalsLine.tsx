import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import { type Stat, StatRow } from './StatRow';

type Props = {
  stats: Stat[];
  /** Follows the stats, and ends with an info button. */
  children: ReactNode;
};

/** The labelled totals above a list. */
export function TotalsLine({ stats, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.stats}>
        <StatRow size="large" stats={stats} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // Aligns the info icon, not its touch target, with the gutter.
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  stats: { flex: 1 },
}));
