import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import type { ListLayout } from '@/domain/user/settings';
import { createStyles } from '@/theme';

import { TILE_GAP, useTileColumnCount } from '../hooks/useTileColumnCount';

const ROW_COUNT = 3;

/** The loading state of an `ItemList`. */
export function ItemListSkeleton({ layout }: { layout: ListLayout }): ReactElement {
  const styles = useStyles();
  const columnCount = useTileColumnCount();
  if (layout === 'list') return <ListSkeleton />;

  const tiles = Array.from({ length: columnCount }, (_, index) => (
    <Card key={index} style={styles.tile}>
      <Skeleton height={126} radius={14} />
      <View style={styles.text}>
        <Skeleton width="80%" />
        <Skeleton width="55%" height={10} />
        <Skeleton width="40%" />
      </View>
    </Card>
  ));
  return (
    <SkeletonGroup style={styles.grid}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          {tiles}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: { gap: TILE_GAP },
  row: { flexDirection: 'row', gap: TILE_GAP },
  tile: { flex: 1, gap: spacing.xs, padding: 6 },
  text: { gap: spacing.sm, padding: 6 },
}));
