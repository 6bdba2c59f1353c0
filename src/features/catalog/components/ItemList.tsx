import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useMemo } from 'react';

import { getSegmentPosition, type SegmentPosition } from '@/components/ui/CardSegment';
import { VirtualList } from '@/components/ui/VirtualList';
import type { ListLayout } from '@/domain/user/settings';

import { splitIntoRows, TileRow } from './TileRow';
import { useTileColumnCount } from '../hooks/useTileColumnCount';

export type ItemListRef<Item> = FlashListRef<Item[]>;

type Props<Item> = Pick<FlashListProps<Item[]>, 'refreshing' | 'onRefresh'> & {
  ref?: Ref<ItemListRef<Item>>;
  layout: ListLayout;
  items: readonly Item[];
  keyExtractor: (item: Item) => string;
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
  keyExtractor,
  renderItem,
  header,
  footer,
  placeholder,
  ...listProps
}: Props<Item>): ReactElement {
  const tileColumnCount = useTileColumnCount();
  const columnCount = layout === 'grid' ? tileColumnCount : 1;
  // With FlashList's `numColumns`, a row keeps a stale height after its tiles are recycled.
  const rows = useMemo(() => splitIntoRows(items, columnCount), [items, columnCount]);

  function renderRow(row: Item[], rowIndex: number): ReactElement | null {
    const position = getSegmentPosition(rowIndex, rows.length);
    const renderCell = (item: Item): ReactElement => renderItem(item, position);
    if (layout === 'list') return row[0] === undefined ? null : renderCell(row[0]);
    return <TileRow items={row} columnCount={columnCount} renderItem={renderCell} />;
  }

  return (
    <VirtualList
      // Row heights that were measured in one layout do not apply to the other.
      key={layout}
      {...listProps}
      data={rows}
      keyExtractor={(row) => row.map((item) => keyExtractor(item)).join()}
      renderItem={({ item: row, index }) => renderRow(row, index)}
      ListHeaderComponent={<>{header}</>}
      ListFooterComponent={<>{footer}</>}
      ListEmptyComponent={<>{placeholder}</>}
      keyboardDismissMode="on-drag"
    />
  );
}
