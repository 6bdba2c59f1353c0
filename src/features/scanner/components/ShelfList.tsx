import { FlashList } from '@shopify/flash-list';
import Library from 'lucide-react-native/icons/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedIllustration } from '@/components/ui/BadgedIllustration';
import { getSegmentPosition } from '@/components/ui/CardSegment';
import { Checkbox } from '@/components/ui/Checkbox';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListHeader } from '@/components/ui/ListHeader';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useScrollContentStyle } from '@/components/ui/useScrollContentStyle';
import { type CatalogSet, getItemKey } from '@/domain/catalog/catalog';
import { VerdictRow } from '@/features/catalog/components/VerdictRow';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { useShelfSets } from '../hooks/useShelfSets';
import { showResult } from '../scannerStore';

type Props = { selectedNumbers: string[]; onChangeSelection: (setNumbers: string[]) => void };

export function ShelfList({ selectedNumbers, onChangeSelection }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const contentStyle = useScrollContentStyle();
  const { data: sets = [], isPending, isError, refetch } = useShelfSets();
  const isAllSelected = selectedNumbers.length === sets.length;
  const selectAllAction = {
    label: t(isAllSelected ? 'scanner.shelf.selectNone' : 'scanner.shelf.selectAll'),
    onPress: () => onChangeSelection(isAllSelected ? [] : sets.map((set) => set.refId)),
  };

  function renderCheckbox({ refId, name }: CatalogSet): ReactElement {
    const otherNumbers = selectedNumbers.filter((setNumber) => setNumber !== refId);
    return (
      <Checkbox
        label={t('scanner.shelf.select', { name })}
        isLabelHidden
        checked={selectedNumbers.includes(refId)}
        onChange={(checked) => onChangeSelection(checked ? [...otherNumbers, refId] : otherNumbers)}
      />
    );
  }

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
    <FlashList
      data={sets}
      keyExtractor={getItemKey}
      renderItem={({ item: set, index }) => (
        <VerdictRow
          set={set}
          leading={renderCheckbox(set)}
          onPress={() => showResult({ type: 'set', set })}
          {...getSegmentPosition(index, sets.length)}
        />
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
      contentContainerStyle={contentStyle}
    />
  );
}
