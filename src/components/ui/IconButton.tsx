import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { createStyles, getToneColors, useTheme, type Tone } from '@/theme';

import { Touchable } from './Touchable';

type Props = {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `surface` on the background, `muted` on a card or sheet, `plain` for no fill. */
  variant?: 'surface' | 'muted' | 'plain';
  tone?: Tone;
  isFilled?: boolean;
  disabled?: boolean;
};

export function IconButton({
  icon: Glyph,
  label,
  onPress,
  variant = 'surface',
  tone = 'primary',
  isFilled,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  const color = getToneColors(useTheme().colors, tone).foreground;

  return (
    <Touchable
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Glyph size={20} color={color} fill={isFilled ? color : 'none'} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, touchTarget }) => ({
  button: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  surface: { backgroundColor: colors.surface },
  muted: { backgroundColor: colors.surfaceMuted },
}));
