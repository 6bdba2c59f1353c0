import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrickIllustration } from '@/components/artwork/BrickIllustration';
import { getSegmentPosition } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { useScrollContentStyle } from '@/components/ui/useScrollContentStyle';
import { type CatalogSet, getItemKey } from '@/domain/catalog';
import { getSearchTerms } from '@/domain/searchText';
import { useCatalogSearch } from '@/features/catalog/hooks/useCatalogSearch';
import { SyncStatus } from '@/features/sync/components/SyncStatus';
import { createStyles } from '@/theme';

import { VerdictRow } from './VerdictRow';
import { useOwnedSetCounts } from '../hooks/useOwnedCounts';

type Props = {
  query: string;
  /** The search field that edits `query`. */
  field: ReactNode;
  /** A row above the results. With it, an empty list is not reported as "No matches". */
  firstRow?: ReactNode;
  onSelect: (set: CatalogSet) => void;
  /** Shown while `query` is blank. */
  children: ReactNode;
};

/** The content of a screen that picks one set: a search field over sets with their verdicts. */
export function SetSearch({ query, field, firstRow, onSelect, children }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const contentStyle = useScrollContentStyle();
  const ownedCounts = useOwnedSetCounts();
  const search = useCatalogSearch('set', query);
  const isBlank = getSearchTerms(query).length === 0;
  const sets = isBlank ? [] : (search.data ?? []);

  function renderPlaceholder(): ReactNode {
    if (isBlank) return children;
    if (firstRow) return null;
    if (search.isError) return <ErrorState onRetry={search.refetch} />;
    if (search.isPending) return <ListSkeleton />;
    return (
      <EmptyState
        artwork={<BrickIllustration scene="scattered" />}
        title={t('catalog.search.noResultsTitle')}
        message={t('catalog.search.noResults', { query: query.trim() })}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        {field}
        <SyncStatus />
        {firstRow}
      </View>
      <FlashList
        // A new best match starts the list at its top again.
        key={sets[0]?.refId}
        data={sets}
        keyExtractor={getItemKey}
        renderItem={({ item: set, index }) => (
          <VerdictRow
            set={set}
            ownedCount={ownedCounts?.get(set.refId)}
            onPress={() => onSelect(set)}
            {...getSegmentPosition(index, sets.length)}
          />
        )}
        ListEmptyComponent={<>{renderPlaceholder()}</>}
        contentContainerStyle={contentStyle}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
}));
