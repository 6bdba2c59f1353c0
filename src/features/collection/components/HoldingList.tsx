import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';

import { getSegmentPosition } from '@/components/ui/CardSegment';
import { useScrollContentStyle } from '@/components/ui/useScrollContentStyle';
import { useTabScrollRef } from '@/components/ui/useTabScrollRef';
import type { ValuedHolding } from '@/domain/portfolio/portfolio';
import { DeleteItemsSheet } from '@/features/ownedItems/components/DeleteItemsSheet';
import type { PortfolioQuery } from '@/features/portfolio/hooks/usePortfolio';
import { useManualRefresh } from '@/features/sync/hooks/useManualRefresh';
import { useExchange } from '@/runtime/useExchange';

import { HoldingListHeader } from './HoldingListHeader';
import { HoldingListPlaceholder } from './HoldingListPlaceholder';
import { HoldingRow } from './HoldingRow';
import type { HoldingListState } from '../hooks/useHoldingList';
import type { HoldingSelection } from '../hooks/useHoldingSelection';

type Props = {
  portfolioQuery: PortfolioQuery;
  list: HoldingListState;
  selection: HoldingSelection;
};

export function HoldingList({ portfolioQuery, list, selection }: Props): ReactElement {
  const contentStyle = useScrollContentStyle();
  const listRef = useTabScrollRef<FlashListRef<ValuedHolding>>();
  const { currency } = useExchange();
  const { isRefreshing, onRefresh } = useManualRefresh();
  const [holdingToDelete, setHoldingToDelete] = useState<ValuedHolding | null>(null);
  const { rows } = list;

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ ownedItem }) => ownedItem.id}
        renderItem={({ item, index }) => (
          <HoldingRow
            holding={item}
            currency={currency}
            {...getSegmentPosition(index, rows.length)}
            isSelected={selection.ids?.has(item.ownedItem.id)}
            onToggle={selection.toggleId}
            onDelete={setHoldingToDelete}
          />
        )}
        ListHeaderComponent={
          <HoldingListHeader portfolio={portfolioQuery.data} list={list} selection={selection} />
        }
        ListEmptyComponent={<HoldingListPlaceholder portfolioQuery={portfolioQuery} list={list} />}
        // By default the list scrolls to follow its first visible row when the order changes.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshing={isRefreshing}
        onRefresh={onRefresh}
      />
      {holdingToDelete && (
        <DeleteItemsSheet holdings={[holdingToDelete]} onClose={() => setHoldingToDelete(null)} />
      )}
    </>
  );
}
