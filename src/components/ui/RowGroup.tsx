import type { ReactElement, ReactNode } from 'react';

import { createStyles } from '@/theme';

import { Card } from './Card';
import { DividedRows } from './DividedRows';

/** A card of `ListRow` or `SwitchRow` children, with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  group: { gap: 0, paddingVertical: 2 },
}));
