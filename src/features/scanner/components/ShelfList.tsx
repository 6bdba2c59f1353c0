import Library from 'lucide-react-native/icons/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { getSegmentPosition } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListHeader } from '@/components/ui/ListHeader';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { VirtualList } from '@/components/ui/VirtualList';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { ShelfRow } from './ShelfRow';
import { useShelfActions } from '../hooks/useShelfActions';
import { useShelfSets } from '../hooks/useShelfSets';

export function ShelfList(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const { updateEntries } = useShelfActions();
  const { data: sets = [], isPending, isError, refetch } = useShelfSets();
  const setNumbers = sets.map(({ setNumber }) => setNumber);
  const isAllSelected = sets.every(({ isSelected }) => isSelected);
  const selectAllAction = {
    label: t(isAllSelected ? 'scanner.shelf.selectNone' : 'scanner.shelf.selectAll'),
    onPress: () => updateEntries(setNumbers, { isSelected: !isAllSelected }),
  };

  function renderPlaceholder(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (isPending) return <ListSkeleton rowCount={3} />;
    return (
      <EmptyState
        artwork={<BadgedIllustration icon={Library} />}
        title={t('scanner.shelf.emptyTitle')}
        message={t('scanner.shelf.emptyMessage')}
        action={{
          label: t('scanner.shelf.keepScanning'),
          onPress: () => router.dismissTo('/scan'),
        }}
        secondaryAction={{
          label: t('scanner.shelf.openCollection'),
          onPress: () => router.dismissTo('/collection'),
        }}
      />
    );
  }

  return (
    <VirtualList
      data={sets}
      keyExtractor={({ setNumber }) => setNumber}
      renderItem={({ item, index }) => (
        <ShelfRow shelfSet={item} {...getSegmentPosition(index, sets.length)} />
      )}
      ListHeaderComponent={
        sets.length > 0 ? (
          <ListHeader>
            <SyncStatus />
            <SectionHeader
              title={t('scanner.shelf.found', { count: sets.length })}
              action={selectAllAction}
            />
          </ListHeader>
        ) : null
      }
      ListEmptyComponent={renderPlaceholder()}
    />
  );
}
