import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Divider } from './Divider';

/** `children`, with a divider between each two. The parent sets the gap around a divider. */
export function DividedRows({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
}
