import BellPlus from 'lucide-react-native/icons/bell-plus';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { WishAlert } from '@/domain/wishlists/wishAlerts';
import { createStyles } from '@/theme';

import { formatAlertCounts } from '../alertLabels';

type Props = { alerts: WishAlert[]; onPress: () => void };

export function MoreAlertsButton({ alerts, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon icon={BellPlus} tone="secondary" size={22} />
      <Typography variant="label" style={styles.label}>
        {t('wishlists.alert.more', { counts: formatAlertCounts(alerts) })}
      </Typography>
      <Icon icon={ChevronRight} tone="accent" size={20} />
    </Touchable>
  );
}

// The columns line up with those of `AlertBanner`.
const useStyles = createStyles(({ spacing, touchTarget }) => ({
  button: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
}));
