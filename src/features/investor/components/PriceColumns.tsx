import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PRICE_TYPES, type PriceType } from '@/domain/catalog/catalog';

const COLUMN_WIDTH = 72;
/** Up to this font scale, a source's name and both prices share a line at 375 points. */
export const MAX_COLUMN_SCALE = 1.25;

type Props = { renderCell: (priceType: PriceType) => ReactNode; children: ReactNode };

/** A label, then a new and a used cell. Cells that do not fit wrap under the label. */
export function PriceColumns({ renderCell, children }: Props): ReactElement {
  const minWidth = COLUMN_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_COLUMN_SCALE);
  return (
    <View style={styles.row}>
      <View style={[styles.label, { minWidth }]}>{children}</View>
      <View style={styles.cells}>
        {PRICE_TYPES.map((priceType) => (
          <View key={priceType} style={[styles.cell, { minWidth }]}>
            {renderCell(priceType)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  label: { flex: 1 },
  cells: { flexDirection: 'row', gap: 6 },
  cell: { alignItems: 'flex-end' },
});
