import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import { getSegmentPosition } from '@/components/ui/CardSegment';
import { useScrollContentStyle } from '@/components/ui/useScrollContentStyle';
import { type CatalogSet, getItemKey } from '@/domain/catalog/catalog';
import { getSearchTerms } from '@/domain/search/searchText';
import { VerdictRow } from '@/features/catalog/components/VerdictRow';
import { SyncStatus } from '@/features/sync/components/SyncStatus';

import { CorrectionNote } from './CorrectionNote';
import { SearchLayout } from './SearchLayout';
import { SearchPlaceholder } from './SearchPlaceholder';
import { useCatalogSearch } from '../hooks/useCatalogSearch';

type Props = {
  header: ReactNode;
  query: string;
  /** The search field that edits `query`. */
  field: ReactNode;
  /** A row above the results. With it, an empty list is not reported as "No matches". */
  firstRow?: ReactNode;
  onSelect: (set: CatalogSet) => void;
  /** Shown while `query` is blank. */
  children: ReactNode;
};

/** A screen that picks one set: a search field over sets with their verdicts. */
export function SetSearch({
  header,
  query,
  field,
  firstRow,
  onSelect,
  children,
}: Props): ReactElement {
  const contentStyle = useScrollContentStyle();
  const search = useCatalogSearch('set', query);
  const isBlank = getSearchTerms(query).length === 0;
  const sets = isBlank ? [] : (search.data?.items ?? []);

  function renderPlaceholder(): ReactNode {
    if (isBlank) return children;
    return firstRow ? null : <SearchPlaceholder search={search} query={query} />;
  }

  return (
    <SearchLayout
      header={header}
      controls={
        <>
          {field}
          <SyncStatus />
          {firstRow}
        </>
      }
    >
      <FlashList
        // A new best match starts the list at its top again.
        key={sets[0]?.refId}
        data={sets}
        keyExtractor={getItemKey}
        renderItem={({ item: set, index }) => (
          <VerdictRow
            set={set}
            onPress={() => onSelect(set)}
            {...getSegmentPosition(index, sets.length)}
          />
        )}
        ListHeaderComponent={
          isBlank ? null : <CorrectionNote correctedQuery={search.data?.correctedQuery} />
        }
        ListEmptyComponent={<>{renderPlaceholder()}</>}
        contentContainerStyle={contentStyle}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </SearchLayout>
  );
}
