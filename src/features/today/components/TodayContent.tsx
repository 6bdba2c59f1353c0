import ScanLine from 'lucide-react-native/icons/scan-line';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { PortfolioOutlook } from '@/features/investor/components/PortfolioOutlook';
import { TriggeredAlerts } from '@/features/wishlists/components/TriggeredAlerts';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useServices } from '@/services/context';

import { MostValuable } from './MostValuable';
import { PortfolioCard } from './PortfolioCard';
import { SetOfDayCard } from './SetOfDayCard';
import { TopMovers } from './TopMovers';
import { useDailyMoves } from '../hooks/useDailyMoves';

export function TodayContent({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { CollectionStarter } = useServices();
  const { change, moves } = useDailyMoves(portfolio);
  const { totals } = portfolio;

  if (totals.copyCount === 0) {
    return (
      <>
        <PortfolioCard portfolio={portfolio} change={change} />
        <TriggeredAlerts />
        <EmptyState
          title={t('today.empty.title')}
          message={t('today.empty.message')}
          action={{
            label: t('today.empty.scan'),
            icon: ScanLine,
            onPress: () => router.push('/scan'),
          }}
          secondaryAction={{
            label: t('today.empty.import'),
            onPress: () => router.push('/import'),
          }}
        />
        {CollectionStarter && <CollectionStarter />}
        <SetOfDayCard />
      </>
    );
  }

  return (
    <>
      <PortfolioCard portfolio={portfolio} change={change} />
      <TriggeredAlerts />
      <TopMovers moves={moves} />
      {moves.length === 0 && <MostValuable holdings={portfolio.unsoldHoldings} />}
      {totals.unknownCostCount > 0 && (
        <Banner
          icon={Tag}
          title={t('today.unknownCost.title')}
          message={t('today.unknownCost.message', { count: totals.unknownCostCount })}
          onPress={() => router.push('/prices-paid')}
        />
      )}
      <SetOfDayCard />
      <PortfolioOutlook />
    </>
  );
}
