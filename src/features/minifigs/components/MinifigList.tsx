import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ListHeader } from '@/components/ui/ListHeader';
import { useTabScrollRef } from '@/components/ui/useTabScrollRef';
import type { SaleStatus } from '@/domain/collection/holdingList';
import type { OwnedMinifig } from '@/domain/collection/ownedMinifigs';
import { ItemList, type ItemListRef } from '@/features/catalog/components/ItemList';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useManualRefresh } from '@/features/sync/hooks/useManualRefresh';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';
import { useSetting } from '@/runtime/useSetting';

import { MinifigEntry } from './MinifigEntry';
import { MinifigListControls } from './MinifigListControls';
import { MinifigListPlaceholder } from './MinifigListPlaceholder';
import { MinifigTotalsLine } from './MinifigTotalsLine';
import { useMinifigList } from '../hooks/useMinifigList';

type Props = {
  terms: string[];
  onCloseSearch: () => void;
  /** Replaces this list by the records of standalone figures. */
  onShowRecords: (saleStatus: SaleStatus) => void;
};

/** Every owned minifigure once, with its copies inside sets and its standalone ones. */
export function MinifigList({ terms, onCloseSearch, onShowRecords }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const layout = useSetting('collectionLayout');
  const listRef = useTabScrollRef<ItemListRef<OwnedMinifig>>();
  const { isRefreshing, onRefresh } = useManualRefresh();
  const list = useMinifigList(terms);
  const { rows, minifigsQuery } = list;
  return (
    <ItemList
      ref={listRef}
      layout={layout}
      items={rows}
      keyExtractor={({ figId }) => figId}
      renderItem={(figure, position) => (
        <MinifigEntry figure={figure} layout={layout} {...position} />
      )}
      header={
        <ListHeader>
          <SyncStatus />
          {rows.length > 0 && <MinifigTotalsLine figures={rows} />}
          {!!minifigsQuery.data?.length && (
            <MinifigListControls list={list} onShowRecords={onShowRecords} />
          )}
          {minifigsQuery.data?.length === 0 && (
            <Banner
              icon={ClipboardCheck}
              message={t('series.checklists')}
              onPress={() => router.push('/series')}
            />
          )}
        </ListHeader>
      }
      placeholder={
        <MinifigListPlaceholder
          list={list}
          onCloseSearch={onCloseSearch}
          onShowSales={() => onShowRecords('sold')}
        />
      }
      refreshing={isRefreshing}
      onRefresh={onRefresh}
    />
  );
}
