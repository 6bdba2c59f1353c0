import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Figure } from '@/components/ui/getSignedFigure';
import { Typography } from '@/components/ui/Typography';

type Props = { label: string; cells: Figure[] };

export function BreakdownRow({ label, cells }: Props): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Typography variant="caption" tone="secondary" style={styles.label}>
        {label}
      </Typography>
      {cells.map(({ value, tone }, index) => (
        <Typography
          key={index}
          variant="captionStrong"
          tone={tone}
          align="right"
          tabular
          style={styles.cell}
        >
          {value ?? '–'}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // A very long amount moves to its own line rather than splitting from its sign.
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 8 },
  label: { flexGrow: 1 },
  cell: { minWidth: '30%' },
});
