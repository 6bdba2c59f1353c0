import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { listActiveAlerts } from '@/domain/wishlists/wishTargets';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';
import { useToday } from '@/runtime/useToday';

import { useWishlistContents } from '../hooks/useWishlistContents';
import { describeAlert } from '../wishLabels';

const COLLAPSED_ALERT_COUNT = 3;

export function TriggeredAlerts(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const today = useToday();
  const exchange = useExchange();
  const { data: wishlists = [] } = useWishlistContents();
  const [isExpanded, setIsExpanded] = useState(false);
  const wishes = wishlists.flatMap((wishlist) => wishlist.wishes);
  const alerts = listActiveAlerts(wishes, exchange.fxTable);
  const visibleAlerts = isExpanded ? alerts : alerts.slice(0, COLLAPSED_ALERT_COUNT);
  const hiddenCount = alerts.length - visibleAlerts.length;

  return (
    <>
      {visibleAlerts.map((alert) => {
        const { title, body, url } = describeAlert(alert, exchange, today);
        return (
          <Banner
            key={alert.wishItem.id}
            icon={BellRing}
            title={title}
            message={body}
            onPress={() => router.push(url)}
          />
        );
      })}
      {hiddenCount > 0 && (
        <Button
          label={t('wishlists.alert.showMore', { count: hiddenCount })}
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
