import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { createStyles } from '@/theme';

import { TILE_PICTURE_HEIGHT } from './SetTile';

const TILE_COUNT = 6;

export function TileGridSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.grid}>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <Card key={index} style={styles.tile}>
          <Skeleton height={TILE_PICTURE_HEIGHT} radius={14} />
          <Skeleton width="80%" />
          <Skeleton width="55%" height={10} />
          <Skeleton width="40%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: '40%', padding: spacing.sm, paddingBottom: spacing.lg },
}));
