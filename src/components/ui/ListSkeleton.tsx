import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import { CardSegment, getSegmentPosition } from './CardSegment';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

/** The loading state of a list of `ItemRow`s. */
export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <CardSegment key={index} {...getSegmentPosition(index, rowCount)}>
          <View style={styles.row}>
            <Skeleton width={52} height={52} radius={14} />
            <View style={styles.text}>
              <Skeleton width="75%" />
              <Skeleton width="50%" height={10} />
            </View>
            <Skeleton width={56} />
          </View>
        </CardSegment>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  text: { flex: 1, gap: spacing.sm },
}));
