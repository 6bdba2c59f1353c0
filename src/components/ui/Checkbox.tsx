import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = {
  label: string;
  /** Shows only the box; screen readers still read the label. */
  isLabelHidden?: boolean;
  checked: boolean;
  onChange: (checked: boolean) => void;
};

export function Checkbox({ label, isLabelHidden, checked, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityRole="checkbox"
      accessibilityLabel={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon icon={Check} tone="onAccent" size={16} />}
      </View>
      {!isLabelHidden && <Typography style={styles.label}>{label}</Typography>}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, touchTarget }) => ({
  target: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: 8,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flex: 1 },
}));
