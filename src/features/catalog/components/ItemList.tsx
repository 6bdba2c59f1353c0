import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSegmentPosition, type SegmentPosition } from '@/components/ui/CardSegment';
import { useScrollContentStyle } from '@/components/ui/useScrollContentStyle';
import type { ListLayout } from '@/domain/user/settings';
import { useTheme } from '@/theme';

import { TILE_GAP, useTileColumnCount } from '../hooks/useTileColumnCount';

type Props<Item> = Pick<FlashListProps<Item>, 'keyExtractor' | 'refreshing' | 'onRefresh'> & {
  ref?: Ref<FlashListRef<Item>>;
  layout: ListLayout;
  items: readonly Item[];
  /** A `CatalogTile` in the grid, and an `ItemRow` at `position` in the list. */
  renderItem: (item: Item, position: SegmentPosition) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown when `items` is empty. */
  placeholder?: ReactNode;
};

/** A full-screen virtualised grid or list of items. */
export function ItemList<Item>({
  layout,
  items,
  renderItem,
  header,
  footer,
  placeholder,
  ...listProps
}: Props<Item>): ReactElement {
  const tileColumnCount = useTileColumnCount();
  const columnCount = layout === 'grid' ? tileColumnCount : 1;
  // FlashList has no column gap, so each cell is inset by half of one, which the gutter gives up.
  const paddingHorizontal = useTheme().spacing.gutter - TILE_GAP / 2;
  const contentStyle = { ...useScrollContentStyle(), paddingHorizontal };
  return (
    <FlashList
      // Cell heights that were measured in one layout do not apply to another.
      key={`${layout} ${columnCount}`}
      {...listProps}
      data={items}
      numColumns={columnCount}
      renderItem={({ item, index }) => (
        <View style={[styles.inset, layout === 'grid' && styles.tileCell]}>
          {renderItem(item, getSegmentPosition(index, items.length))}
        </View>
      )}
      ListHeaderComponent={<View style={styles.inset}>{header}</View>}
      ListFooterComponent={<View style={styles.inset}>{footer}</View>}
      ListEmptyComponent={<View style={styles.inset}>{placeholder}</View>}
      // By default the list scrolls to follow its first visible row when the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: TILE_GAP / 2 },
  tileCell: { flexGrow: 1, paddingBottom: TILE_GAP },
});
