import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import type { Tone } from '@/theme';

/** A null `text` shows a dash for an unknown figure. */
export type BreakdownCell = { text: string | null; tone?: Tone };

type Props = { label: string; cells: BreakdownCell[] };

export function BreakdownRow({ label, cells }: Props): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Typography variant="caption" tone="secondary" style={styles.label}>
        {label}
      </Typography>
      {cells.map(({ text, tone }, index) => (
        <Typography
          key={index}
          variant="captionStrong"
          tone={tone}
          align="right"
          tabular
          style={styles.cell}
        >
          {text ?? '–'}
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
