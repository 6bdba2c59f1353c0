import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { listActiveAlerts, type WishAlert } from '@/domain/wishlists/wishAlerts';
import { useCommand } from '@/features/forms/hooks/useCommand';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';
import { createStyles } from '@/theme';

import { AlertBanner } from './AlertBanner';
import { MoreAlertsButton } from './MoreAlertsButton';
import { useWishlistContents } from '../hooks/useWishlistContents';
import { dismissAlerts } from '../services/dismissAlerts';

const MAX_BANNER_COUNT = 2;

/** Today's alerts. Beyond `MAX_BANNER_COUNT`, only the first shows, and a sheet holds them all. */
export function TriggeredAlerts(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const today = useToday();
  const { fxTable } = useExchange();
  const { data: wishlists } = useWishlistContents();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dismissCommand = useCommand(dismissAlerts);
  const alerts = useMemo(
    () => listActiveAlerts(wishlists?.flatMap(({ wishes }) => wishes) ?? [], { fxTable, today }),
    [wishlists, fxTable, today],
  );
  if (isSheetOpen && alerts.length === 0) setIsSheetOpen(false);

  function openItem(url: string): void {
    setIsSheetOpen(false);
    router.push(url);
  }

  function renderAlert(alert: WishAlert): ReactElement {
    return <AlertBanner key={alert.key} alert={alert} onOpen={openItem} />;
  }

  return (
    <>
      {alerts.length > MAX_BANNER_COUNT ? (
        <View style={styles.group}>
          {alerts.slice(0, 1).map(renderAlert)}
          <MoreAlertsButton alerts={alerts.slice(1)} onPress={() => setIsSheetOpen(true)} />
        </View>
      ) : (
        alerts.map(renderAlert)
      )}
      <Sheet
        visible={isSheetOpen}
        title={t('wishlists.alert.sheetTitle')}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <Button
            label={t('wishlists.alert.dismissAll')}
            variant="secondary"
            onPress={() => dismissCommand.run(alerts)}
          />
        }
      >
        <View style={styles.banners}>{alerts.map(renderAlert)}</View>
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  group: { borderRadius: radii.card, backgroundColor: colors.surface },
  banners: { gap: spacing.sm },
}));
