import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { createStyles, getToneColors, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const TONE_BY_VARIANT = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  destructive: 'loss',
  brand: 'brand',
} as const;

/** The `action` prop of banners, toasts, headers and empty states. */
export type Action = { label: string; onPress: () => void; icon?: LucideIcon };

type Props = Action & {
  variant?: keyof typeof TONE_BY_VARIANT;
  size?: 'regular' | 'small';
  loading?: boolean;
  disabled?: boolean;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  loading = false,
  disabled = false,
}: Props): ReactElement {
  const styles = useStyles();
  const tone = TONE_BY_VARIANT[variant];
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  const isCompact = size === 'small' || variant === 'plain';

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant !== 'plain' && { backgroundColor: background },
      ]}
    >
      {loading ? (
        <ActivityIndicator color={foreground} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={18} />
      )}
      <Typography
        variant={isCompact ? 'bodyStrong' : 'heading'}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing, radii, touchTarget }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: touchTarget, paddingHorizontal: spacing.lg, borderRadius: radii.input },
  label: { flexShrink: 1 },
}));
