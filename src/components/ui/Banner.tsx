import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, getToneColors, useTheme } from '@/theme';

import { useAnnouncement } from './announcements';
import { Icon } from './Icon';
import { OptionalTouchable } from './OptionalTouchable';
import { TextLink, type TextLinkAction } from './TextLink';
import { Typography } from './Typography';

const VARIANTS = {
  offline: { tone: 'neutral', icon: CloudOff },
  locked: { tone: 'neutral', icon: Lock },
  info: { tone: 'accent', icon: Info },
  warning: { tone: 'watch', icon: TriangleAlert },
  error: { tone: 'loss', icon: CircleAlert },
} as const;

type Props = {
  variant?: keyof typeof VARIANTS;
  /** With a title, the banner is a larger two-line notice. */
  title?: string;
  message: string;
  icon?: LucideIcon;
  action?: TextLinkAction;
  /** Makes the whole banner a button with a chevron. Use this or `action`. */
  onPress?: () => void;
};

export function Banner({
  variant = 'info',
  title,
  message,
  icon = VARIANTS[variant].icon,
  action,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { tone } = VARIANTS[variant];
  const backgroundColor = getToneColors(useTheme().colors, tone).background;
  const isError = variant === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <OptionalTouchable
      aria-live={isError ? 'off' : 'polite'}
      onPress={onPress}
      style={[styles.banner, !!title && styles.notice, { backgroundColor }]}
    >
      <Icon icon={icon} tone={tone} size={title ? 22 : 17} />
      <View style={styles.text}>
        {!!title && <Typography variant="bodyStrong">{title}</Typography>}
        <Typography
          variant={title ? 'caption' : 'label'}
          tone={title ? 'secondary' : tone}
          accessibilityRole={isError ? 'alert' : undefined}
        >
          {message}
        </Typography>
      </View>
      {action && <TextLink {...action} tone={variant === 'offline' ? 'accent' : tone} />}
      {onPress && <Icon icon={ChevronRight} tone={tone} size={18} />}
    </OptionalTouchable>
  );
}

const useStyles = createStyles(({ spacing, radii, touchTarget }) => ({
  banner: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.input,
  },
  notice: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: 1 },
}));
