import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { createStyles, type Tone } from '@/theme';

type Props = {
  label: string;
  amount: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Styles the row as the total of the preceding rows, below a divider. */
  isTotal?: boolean;
};

/** One line of a sum. The parent sets the gap between lines. */
export function AmountRow({ label, amount, tone, icon, isTotal }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      accessibilityLabel={`${label} ${amount}`}
      style={[styles.row, isTotal && styles.total]}
    >
      {icon && <Icon icon={icon} tone="secondary" size={18} />}
      <Typography variant={isTotal ? 'bodyStrong' : 'body'} style={styles.label}>
        {label}
      </Typography>
      <Typography variant="bodyStrong" tone={tone} tabular>
        {amount}
      </Typography>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  total: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  label: { flex: 1 },
}));
