import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TonedValue } from '@/components/ui/getSignedAmount';
import { Typography } from '@/components/ui/Typography';

const CELL_WIDTH = 82;
const MAX_CELL_SCALE = 1.25;

type Props = { label: string; cells: TonedValue[] };

export function DealLine({ label, cells }: Props): ReactElement {
  const minWidth = CELL_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_CELL_SCALE);
  return (
    <View accessible style={styles.row}>
      <Typography variant="caption" tone="secondary" style={styles.label}>
        {label}
      </Typography>
      <View style={styles.cells}>
        {cells.map(({ value, tone }, index) => (
          <Typography
            key={index}
            variant="captionStrong"
            tone={tone}
            align="right"
            tabular
            style={{ minWidth }}
          >
            {value ?? '–'}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Cells that do not fit wrap under the label together, so each stays in its column.
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  label: { flexGrow: 1 },
  cells: { flexDirection: 'row', gap: 8 },
});
