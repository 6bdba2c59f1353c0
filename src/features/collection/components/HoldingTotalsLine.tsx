import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { TotalsLine } from '@/components/ui/TotalsLine';
import { hasKnownProfit, sumHoldings } from '@/domain/portfolio/portfolio';
import { ExportButton } from '@/features/backup/components/ExportButton';
import { TotalsInfoButton } from '@/features/portfolio/components/TotalsInfoButton';
import { formatValue, getProfitStat } from '@/features/portfolio/holdingLabels';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import type { HoldingListState } from '../hooks/useHoldingList';

/** The totals of the listed rows. Over all unsold sets, they are the whole collection's, as on Today. */
export function HoldingTotalsLine({ list }: { list: HoldingListState }): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { rows, isNarrowed, hasAllUnsoldSets, portfolioQuery } = list;
  const { saleStatus } = list.filter;
  const { currency } = list.context;
  const holdings = (hasAllUnsoldSets && portfolioQuery.data?.unsoldHoldings) || rows;
  const totals = useMemo(() => sumHoldings(holdings), [holdings]);
  const isProfitKnown = holdings.some(hasKnownProfit);
  const valueStat = {
    label: hasAllUnsoldSets
      ? t('collection.totals.value')
      : t(`collection.${isNarrowed ? 'matchingValue' : 'value'}.${saleStatus}`),
    value: formatValue(
      totals.unpricedCount < totals.copyCount ? totals.valueCents : null,
      currency,
    ),
  };
  const profitStat = getProfitStat(saleStatus, totals.profitCents, currency);
  const pricesPaidLink = {
    label: t('collection.totals.addPrices'),
    onPress: () => router.navigate('/prices-paid'),
  };

  return (
    <TotalsLine
      stats={isProfitKnown ? [valueStat, profitStat] : [valueStat]}
      link={!isProfitKnown && totals.unknownCostCount > 0 ? pricesPaidLink : undefined}
    >
      <ExportButton />
      <TotalsInfoButton
        holdings={holdings}
        onSelectCaveat={(caveat) =>
          list.updateFilter({ caveat, hasBothKinds: hasAllUnsoldSets || list.filter.hasBothKinds })
        }
      />
    </TotalsLine>
  );
}
