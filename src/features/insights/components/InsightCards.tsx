import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getRealisedProfit, rankPerformances } from '@/domain/portfolio/insights';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { SimulatedPricesNote } from '@/features/catalog/components/SimulatedPricesNote';
import { PortfolioOutlook } from '@/features/investor/components/PortfolioOutlook';

import { AllocationCard } from './AllocationCard';
import { AnnualReturnCard } from './AnnualReturnCard';
import { PerformanceList } from './PerformanceList';
import { RealisedProfitCard } from './RealisedProfitCard';
import { ValueHistoryCard } from './ValueHistoryCard';

const PERFORMANCE_ROW_COUNT = 3;

export function InsightCards({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { t } = useTranslation();
  const { holdings, unsoldHoldings, totals } = portfolio;
  const realisedProfit = useMemo(() => getRealisedProfit(holdings), [holdings]);
  const { best, worst } = useMemo(
    () => rankPerformances(unsoldHoldings, PERFORMANCE_ROW_COUNT),
    [unsoldHoldings],
  );

  return (
    <>
      <AnnualReturnCard portfolio={portfolio} realisedProfit={realisedProfit} />
      <ValueHistoryCard totals={totals} />
      {totals.valueCents > 0 && <AllocationCard portfolio={portfolio} />}
      <PerformanceList title={t('insights.performance.best')} performances={best} />
      <PerformanceList title={t('insights.performance.worst')} performances={worst} />
      <RealisedProfitCard {...realisedProfit} />
      {totals.copyCount > 0 && <PortfolioOutlook />}
      <SimulatedPricesNote />
    </>
  );
}
