import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { createStyles } from '@/theme';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of `ListRow` or `SwitchRow` children, with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  group: { gap: 0, paddingVertical: 2 },
}));
