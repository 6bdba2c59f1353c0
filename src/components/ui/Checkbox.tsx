import type { ReactElement } from 'react';

import { playHaptic } from '@/services/haptics';
import { createStyles } from '@/theme';

import { CheckMark } from './CheckMark';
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
      onPress={() => {
        playHaptic('selection');
        onChange(!checked);
      }}
      style={styles.target}
    >
      <CheckMark checked={checked} />
      {!isLabelHidden && <Typography style={styles.label}>{label}</Typography>}
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing, touchTarget }) => ({
  target: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
}));
