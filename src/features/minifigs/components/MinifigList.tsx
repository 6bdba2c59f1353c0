import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { getSegmentPosition } from '@/components/ui/CardSegment';
import { ListHeader } from '@/components/ui/ListHeader';
import { useScrollContentStyle } from '@/components/ui/useScrollContentStyle';
import { useTabScrollRef } from '@/components/ui/useTabScrollRef';
import type { OwnedMinifig } from '@/domain/collection/ownedMinifigs';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useManualRefresh } from '@/features/sync/hooks/useManualRefresh';

import { MinifigListControls } from './MinifigListControls';
import { MinifigListPlaceholder } from './MinifigListPlaceholder';
import { MinifigRow } from './MinifigRow';
import { MinifigTotalsCard } from './MinifigTotalsCard';
import { useMinifigList } from '../hooks/useMinifigList';

export function MinifigList(): ReactElement {
  const contentStyle = useScrollContentStyle();
  const listRef = useTabScrollRef<FlashListRef<OwnedMinifig>>();
  const { isRefreshing, onRefresh } = useManualRefresh();
  const list = useMinifigList();
  const { rows, minifigsQuery } = list;
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={({ figId }) => figId}
      renderItem={({ item, index }) => (
        <MinifigRow figure={item} {...getSegmentPosition(index, rows.length)} />
      )}
      ListHeaderComponent={
        <ListHeader>
          <SyncStatus />
          {!!minifigsQuery.data?.length && (
            <>
              <MinifigTotalsCard figures={rows} />
              <MinifigListControls list={list} />
            </>
          )}
        </ListHeader>
      }
      ListEmptyComponent={<MinifigListPlaceholder list={list} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing}
      onRefresh={onRefresh}
    />
  );
}
