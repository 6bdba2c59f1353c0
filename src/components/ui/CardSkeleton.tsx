import type { ReactElement } from 'react';

import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

/** The loading state of a card: a title over a body of `height` points. */
export function CardSkeleton({ height = 96 }: { height?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width="40%" />
        <Skeleton height={height} radius={14} />
      </Card>
    </SkeletonGroup>
  );
}
