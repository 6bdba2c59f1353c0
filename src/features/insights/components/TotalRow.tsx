import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Typography } from '@/components/ui/Typography';
import type { Tone } from '@/theme';

type Props = { label: string; amount: string; tone?: Tone };

/** The sum of the amounts above it in a card. */
export function TotalRow({ label, amount, tone }: Props): ReactElement {
  return (
    <>
      <Divider />
      <View accessible accessibilityLabel={`${label} ${amount}`} style={styles.row}>
        <Typography variant="bodyStrong">{label}</Typography>
        <Typography variant="bodyStrong" tone={tone} tabular>
          {amount}
        </Typography>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
