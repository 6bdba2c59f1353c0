import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TILE_GAP } from '../hooks/useTileColumnCount';

export function splitIntoRows<Item>(items: readonly Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

type Props<Item> = {
  items: Item[];
  columnCount: number;
  renderItem: (item: Item) => ReactElement;
};

/** One row of a grid. Its cells keep their width when `items` does not fill it. */
export function TileRow<Item>({ items, columnCount, renderItem }: Props<Item>): ReactElement {
  const cells = Array.from({ length: columnCount }, (_, columnIndex) => items[columnIndex]);
  return (
    <View style={styles.row}>
      {cells.map((item, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {item !== undefined && renderItem(item)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  cell: { flex: 1 },
});
