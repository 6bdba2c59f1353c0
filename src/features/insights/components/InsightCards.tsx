import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { getRealisedProfit, rankPerformances } from '@/domain/portfolio/insights';
import { SimulatedPricesNote } from '@/features/catalog/components/SimulatedPricesNote';
import { PortfolioOutlook } from '@/features/investor/components/PortfolioOutlook';
import { PricesPaidBanner } from '@/features/portfolio/components/PricesPaidBanner';
import type { ChangedPortfolio } from '@/features/portfolio/hooks/useValueChange';
import { ReportRow } from '@/features/reports/components/ReportRow';
import { useHasCatalog } from '@/runtime/useSyncState';

import { AllocationCard } from './AllocationCard';
import { PerformanceList } from './PerformanceList';
import { RealisedProfitCard } from './RealisedProfitCard';
import { ReturnCard } from './ReturnCard';
import { ValueHistoryCard } from './ValueHistoryCard';

const PERFORMANCE_ROW_COUNT = 3;

export function InsightCards({ data }: { data: ChangedPortfolio }): ReactElement {
  const { t } = useTranslation();
  const hasCatalog = useHasCatalog();
  const { portfolio } = data;
  const { holdings, unsoldHoldings, totals } = portfolio;
  const realisedProfit = useMemo(() => getRealisedProfit(holdings), [holdings]);
  const { best, worst } = useMemo(
    () => rankPerformances(unsoldHoldings, PERFORMANCE_ROW_COUNT),
    [unsoldHoldings],
  );

  return (
    <>
      <ReturnCard portfolio={portfolio} realisedProfit={realisedProfit} />
      {totals.valueCents > 0 && <AllocationCard portfolio={portfolio} />}
      {hasCatalog && <ValueHistoryCard data={data} />}
      <PricesPaidBanner unknownCostCount={totals.unknownCostCount} />
      <PerformanceList title={t('insights.performance.best')} performances={best} />
      <PerformanceList title={t('insights.performance.worst')} performances={worst} />
      {realisedProfit.totals.copyCount > 0 && <RealisedProfitCard {...realisedProfit} />}
      {totals.copyCount > 0 && (
        <RowGroup>
          <ReportRow report="insurance" />
        </RowGroup>
      )}
      {totals.copyCount > 0 && <PortfolioOutlook />}
      <SimulatedPricesNote />
    </>
  );
}
