import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListHeader } from '@/components/ui/ListHeader';
import { SearchField } from '@/components/ui/SearchField';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { hasKnownProfit, type Portfolio } from '@/domain/portfolio/portfolio';
import { SyncStatus } from '@/features/sync/components/SyncStatus';

import { HoldingListControls } from './HoldingListControls';
import { TotalsCard } from './TotalsCard';
import type { HoldingListState } from '../hooks/useHoldingList';
import type { HoldingSelection } from '../hooks/useHoldingSelection';

type Props = {
  portfolio: Portfolio | undefined;
  list: HoldingListState;
  selection: HoldingSelection;
};

export function HoldingListHeader({ portfolio, list, selection }: Props): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const hasSetsOrSales = useMemo(
    () => portfolio?.holdings.some(({ ownedItem }) => ownedItem.kind === 'set' || ownedItem.sale),
    [portfolio],
  );
  const { saleStatus } = list.filter;
  const listsAllUnsoldSets = saleStatus === 'unsold' && !list.isNarrowed;

  return (
    <ListHeader>
      <SyncStatus />
      {portfolio && hasSetsOrSales && (
        <>
          <TotalsCard
            saleStatus={saleStatus}
            totals={list.totals}
            outdatedCount={list.outdatedCount}
            isNarrowed={list.isNarrowed}
            isProfitKnown={list.rows.length === 0 || list.rows.some(hasKnownProfit)}
            minifigValueCents={
              listsAllUnsoldSets ? portfolio.totals.valueCents - list.totals.valueCents : 0
            }
          />
          <SearchField
            value={list.query}
            onChangeText={list.setQuery}
            placeholder={t(isCompact ? 'collection.searchShort' : 'collection.search')}
          />
          <HoldingListControls list={list} selection={selection} />
        </>
      )}
    </ListHeader>
  );
}
