import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { hasKnownProfit, sumHoldings, type ValuedHolding } from '@/domain/portfolio/portfolio';
import { formatMoney } from '@/i18n/format';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useExchange } from '@/runtime/useExchange';

export function SalesBanner({ soldHoldings }: { soldHoldings: ValuedHolding[] }): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { currency } = useExchange();
  const { copyCount, valueCents, profitCents } = sumHoldings(soldHoldings);
  const message = soldHoldings.every(hasKnownProfit)
    ? t('today.sales.profit', { amount: formatMoney(profitCents, currency, { isSigned: true }) })
    : t('today.sales.proceeds', { amount: formatMoney(valueCents, currency) });

  return (
    <Banner
      icon={Tag}
      title={t('portfolio.soldCount', { count: copyCount })}
      message={message}
      onPress={() => router.push('/reports/sales')}
    />
  );
}
