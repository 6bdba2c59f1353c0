import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { WishAlert } from '@/domain/wishlists/wishAlerts';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { useExchange } from '@/runtime/useExchange';
import { createStyles, getToneColors, useTheme } from '@/theme';

import { describeAlert } from '../alertLabels';
import { dismissAlerts } from '../services/dismissAlerts';

const APPEARANCES = {
  target: { tone: 'accent', icon: BellRing },
  retirement: { tone: 'watch', icon: Hourglass },
} as const;

type Props = { alert: WishAlert; onOpen: (url: string) => void };

export function AlertBanner({ alert, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { title, body, url } = describeAlert(alert, useExchange());
  const { tone, icon } = APPEARANCES[alert.reason];
  const backgroundColor = getToneColors(useTheme().colors, tone).background;
  const dismissCommand = useCommand(dismissAlerts);

  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Touchable onPress={() => onOpen(url)} style={styles.content}>
        <Icon icon={icon} tone={tone} size={22} />
        <View style={styles.text}>
          <Typography variant="bodyStrong">{title}</Typography>
          <Typography variant="caption" tone="secondary">
            {body}
          </Typography>
        </View>
      </Touchable>
      <IconButton
        icon={X}
        label={t(`wishlists.alert.dismiss.${alert.reason}`, { name: alert.catalogItem.name })}
        variant="plain"
        tone={tone}
        onPress={() => dismissCommand.run([alert])}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 1 },
}));
