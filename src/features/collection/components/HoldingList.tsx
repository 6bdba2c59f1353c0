import { type ReactElement, useState } from 'react';

import type { SegmentPosition } from '@/components/ui/CardSegment';
import { ListHeader } from '@/components/ui/ListHeader';
import { RowGroup } from '@/components/ui/RowGroup';
import { useTabScrollRef } from '@/components/ui/useTabScrollRef';
import type { ValuedHolding } from '@/domain/portfolio/portfolio';
import { ItemList, type ItemListRef } from '@/features/catalog/components/ItemList';
import { DeleteItemsSheet } from '@/features/ownedItems/components/DeleteItemsSheet';
import { ReportRow } from '@/features/reports/components/ReportRow';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useManualRefresh } from '@/features/sync/hooks/useManualRefresh';
import { useSetting } from '@/runtime/useSetting';

import { HoldingListControls } from './HoldingListControls';
import { HoldingListPlaceholder } from './HoldingListPlaceholder';
import { HoldingRow } from './HoldingRow';
import { HoldingTile } from './HoldingTile';
import { HoldingTotalsLine } from './HoldingTotalsLine';
import { StandaloneValueNote } from './StandaloneValueNote';
import type { HoldingListState } from '../hooks/useHoldingList';
import type { HoldingSelection } from '../hooks/useHoldingSelection';

type Props = { list: HoldingListState; selection: HoldingSelection; onCloseSearch: () => void };

export function HoldingList({ list, selection, onCloseSearch }: Props): ReactElement {
  const layout = useSetting('collectionLayout');
  const listRef = useTabScrollRef<ItemListRef<ValuedHolding>>();
  const { isRefreshing, onRefresh } = useManualRefresh();
  const [holdingToDelete, setHoldingToDelete] = useState<ValuedHolding | null>(null);
  const { rows, context, hasAllUnsoldSets } = list;
  const hasRows = rows.length > 0;

  function renderHolding(holding: ValuedHolding, position: SegmentPosition): ReactElement {
    const isSelected = selection.ids?.has(holding.ownedItem.id);
    const viewProps = { holding, context, isSelected, onToggle: selection.toggleId };
    if (layout === 'grid') return <HoldingTile {...viewProps} />;
    return <HoldingRow {...viewProps} {...position} onDelete={setHoldingToDelete} />;
  }

  return (
    <>
      <ItemList
        ref={listRef}
        layout={layout}
        items={rows}
        keyExtractor={({ ownedItem }) => ownedItem.id}
        renderItem={renderHolding}
        header={
          <ListHeader>
            <SyncStatus />
            {hasRows && <HoldingTotalsLine list={list} />}
            {hasRows && hasAllUnsoldSets && <StandaloneValueNote holdings={list.holdings} />}
            {(hasRows || !hasAllUnsoldSets) && (
              <HoldingListControls list={list} selection={selection} />
            )}
            {hasRows && list.filter.saleStatus === 'sold' && (
              <RowGroup>
                <ReportRow report="sales" />
              </RowGroup>
            )}
          </ListHeader>
        }
        placeholder={<HoldingListPlaceholder list={list} onCloseSearch={onCloseSearch} />}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
      />
      {holdingToDelete && (
        <DeleteItemsSheet holdings={[holdingToDelete]} onClose={() => setHoldingToDelete(null)} />
      )}
    </>
  );
}
