import type { ReactElement } from 'react';

import { createStyles } from '@/theme';

import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { ValueCard } from './ValueCard';

/** The loading state of a value card: a label and an amount over a body of `height` points. */
export function ValueCardSkeleton({ height = 96 }: { height?: number }): ReactElement {
  const styles = useStyles();
  return (
    <ValueCard>
      <SkeletonGroup style={styles.shapes}>
        <Skeleton width="35%" />
        <Skeleton width="60%" height={40} radius={12} />
        <Skeleton height={height} radius={14} />
      </SkeletonGroup>
    </ValueCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({ shapes: { gap: spacing.md } }));
