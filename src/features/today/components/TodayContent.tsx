import type { ReactElement } from 'react';

import { PortfolioOutlook } from '@/features/investor/components/PortfolioOutlook';
import { PricesPaidBanner } from '@/features/portfolio/components/PricesPaidBanner';
import type { ChangedPortfolio } from '@/features/portfolio/hooks/useValueChange';
import { TriggeredAlerts } from '@/features/wishlists/components/TriggeredAlerts';
import { useServices } from '@/services/context';

import { InvitationCard } from './InvitationCard';
import { MostValuable } from './MostValuable';
import { PortfolioCard } from './PortfolioCard';
import { SalesBanner } from './SalesBanner';
import { SetOfDayCard } from './SetOfDayCard';
import { TopMovers } from './TopMovers';

export function TodayContent({ data }: { data: ChangedPortfolio }): ReactElement {
  const { CollectionStarter } = useServices();
  const { holdings, unsoldHoldings, totals } = data.portfolio;

  if (unsoldHoldings.length === 0) {
    return (
      <>
        <InvitationCard hasSales={holdings.length > 0} />
        {holdings.length > 0 && <SalesBanner soldHoldings={holdings} />}
        <TriggeredAlerts />
        <SetOfDayCard />
        {CollectionStarter && <CollectionStarter />}
      </>
    );
  }

  return (
    <>
      <PortfolioCard data={data} />
      <TriggeredAlerts />
      <TopMovers moves={data.change.moves} />
      <MostValuable holdings={unsoldHoldings} />
      <PricesPaidBanner unknownCostCount={totals.unknownCostCount} />
      <SetOfDayCard />
      <PortfolioOutlook />
    </>
  );
}
