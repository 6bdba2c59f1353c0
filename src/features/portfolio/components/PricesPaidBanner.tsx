import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useHasCatalog } from '@/runtime/useSyncState';

type Props = { unknownCostCount: number };

export function PricesPaidBanner({ unknownCostCount }: Props): ReactElement | null {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  // Without the catalog's exchange rates, a price paid in another currency also counts as unknown.
  const hasCatalog = useHasCatalog();
  if (unknownCostCount === 0 || !hasCatalog) return null;

  return (
    <Banner
      icon={Tag}
      title={t('portfolio.pricesPaid.title')}
      message={t('portfolio.pricesPaid.message', { count: unknownCostCount })}
      onPress={() => router.push('/prices-paid')}
    />
  );
}
