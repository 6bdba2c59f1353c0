import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { listUnpricedPurchases } from '@/domain/collection/pricePaid';
import { FormFallback } from '@/features/forms/components/FormFallback';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { PricesPaidForm } from './PricesPaidForm';

export function PricesPaidScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const query = usePortfolio();
  const holdings = query.data?.holdings;
  const purchases = useMemo(() => holdings && listUnpricedPurchases(holdings), [holdings]);
  const title = t('collection.pricesPaid.title');

  if (!purchases) return <FormFallback title={title} query={query} />;
  if (purchases.length > 0) return <PricesPaidForm purchases={purchases} />;
  return (
    <Screen header={<StackHeader title={title} isModal />}>
      <EmptyState
        artwork={<BadgedIllustration icon={Tag} />}
        title={t('collection.pricesPaid.completeTitle')}
        message={t('collection.pricesPaid.completeMessage')}
        action={{ label: t('common.done'), onPress: router.back }}
      />
    </Screen>
  );
}
