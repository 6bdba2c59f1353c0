import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { TileRow } from '@/features/catalog/components/TileRow';
import { createStyles } from '@/theme';

import { useChecklistColumnCount } from '../hooks/useChecklistColumnCount';

const ROW_COUNT = 3;

export function ChecklistSkeleton({ headlineHeight }: { headlineHeight: number }): ReactElement {
  const styles = useStyles();
  const columnCount = useChecklistColumnCount();
  const columnIndexes = Array.from({ length: columnCount }, (_, index) => index);
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={headlineHeight} radius={24} />
      <View>
        {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
          <TileRow
            key={rowIndex}
            items={columnIndexes}
            columnCount={columnCount}
            renderItem={() => <Skeleton height={150} radius={18} />}
          />
        ))}
      </View>
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({ group: { gap: spacing.lg } }));
