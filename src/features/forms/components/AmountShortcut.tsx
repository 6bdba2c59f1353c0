import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { type Money, toAmountText } from '@/domain/money/money';
import { formatMoney, joinFacts } from '@/i18n/format';
import { createStyles } from '@/theme';

type Props = { label: string; amount: Money; onSelect: (amountText: string) => void };

/** A chip below an amount field, which fills the field with `amount`. */
export function AmountShortcut({ label, amount, onSelect }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Chip
        icon={Tag}
        label={joinFacts([label, formatMoney(amount.cents, amount.currency)])}
        onPress={() => onSelect(toAmountText(amount.cents))}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { alignItems: 'flex-start', marginTop: spacing.xs, marginBottom: -spacing.xs },
}));
