import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import type { ListLayout } from '@/domain/user/settings';
import { createStyles } from '@/theme';

import { ItemListSkeleton } from './ItemListSkeleton';

/** The loading state of an `ItemList` whose header has a `TotalsLine` and a `ListToolbar`. */
export function CollectionSkeleton({ layout }: { layout: ListLayout }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <Skeleton width="55%" height={44} radius={12} />
      <View style={styles.chips}>
        <Skeleton width={80} height={36} radius={18} />
        <Skeleton width={80} height={36} radius={18} />
      </View>
      <ItemListSkeleton layout={layout} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  column: { gap: spacing.md },
  chips: { flexDirection: 'row', gap: 6 },
}));
