import type { ReactElement } from 'react';

import { CardSkeleton } from '@/components/ui/CardSkeleton';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { createStyles, useTheme } from '@/theme';

import { HEADER_HEIGHT } from './DetailLayout';
import { useHeroHeight } from '../hooks/useHeroHeight';

/** The loading state of a set's or minifigure's screen: its picture, name and prices. */
export function DetailSkeleton(): ReactElement {
  const styles = useStyles();
  const { radii } = useTheme();
  const pictureHeight = useHeroHeight() - HEADER_HEIGHT;
  return (
    <>
      <SkeletonGroup style={styles.summary}>
        <Skeleton height={pictureHeight} radius={radii.valueCard} />
        <Skeleton width="60%" height={24} />
        <Skeleton width="75%" />
        <Skeleton width="45%" height={38} />
      </SkeletonGroup>
      <CardSkeleton height={260} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ summary: { gap: spacing.md } }));
