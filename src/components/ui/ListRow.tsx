import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { createStyles, type Tone } from '@/theme';

import { Icon } from './Icon';
import { OptionalTouchable } from './OptionalTouchable';
import { TintedIcon } from './TintedIcon';
import { Typography } from './Typography';

type Props = AccessibilityProps & {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  value?: string;
  /** Replaces the chevron that a pressable row shows; `null` removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
};

/** A settings-style row. It has no side padding: place it in a `RowGroup`, card or sheet. */
export function ListRow({
  title,
  subtitle,
  icon,
  iconTone = 'accent',
  value,
  trailing,
  isDestructive,
  onPress,
  ...accessibilityProps
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <OptionalTouchable {...accessibilityProps} onPress={onPress} style={styles.row}>
      {icon && <TintedIcon icon={icon} tone={isDestructive ? 'loss' : iconTone} />}
      <View style={styles.text}>
        <Typography variant="bodyStrong" tone={isDestructive ? 'loss' : 'primary'}>
          {title}
        </Typography>
        {!!subtitle && (
          <Typography variant="caption" tone="secondary">
            {subtitle}
          </Typography>
        )}
      </View>
      {!!value && (
        <Typography tone="secondary" align="right" style={styles.value}>
          {value}
        </Typography>
      )}
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} tone="secondary" size={18} />
      ) : (
        trailing
      )}
    </OptionalTouchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '45%' },
}));
