import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Shows a chevron: the chip opens an `OptionSheet`. */
  hasDropdown?: boolean;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  hasDropdown,
  accessibilityLabel = label,
}: Props): ReactElement {
  const styles = useStyles();
  const tone = isSelected ? 'inverse' : 'primary';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} tone={tone} size={15} />}
        <Typography variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Typography>
        {hasDropdown && <Icon icon={ChevronDown} tone={tone} size={15} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, touchTarget }) => ({
  target: { maxWidth: '100%', minHeight: touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
