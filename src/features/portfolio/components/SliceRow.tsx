import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { formatMoney, formatPercent } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

import type { NamedSlice } from '../allocation';

/** One line of an allocation's legend. */
export function SliceRow({ slice }: { slice: NamedSlice }): ReactElement {
  const styles = useStyles();
  const { currency } = useExchange();
  return (
    <View accessible style={styles.row}>
      <View style={[styles.swatch, { backgroundColor: slice.color }]} />
      <Typography variant="label" style={styles.name}>
        {slice.name}
        <Typography
          variant="caption"
          tone="secondary"
        >{`  ${formatPercent(slice.percent)}`}</Typography>
      </Typography>
      <Typography variant="captionStrong" tabular>
        {formatMoney(slice.valueCents, currency)}
      </Typography>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 12, height: 12, borderRadius: 4 },
  name: { flex: 1 },
}));
