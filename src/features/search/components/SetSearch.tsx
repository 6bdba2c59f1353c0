import type { ReactElement, ReactNode } from 'react';

import type { CatalogSet } from '@/domain/catalog/catalog';
import { getSearchTerms } from '@/domain/search/searchText';
import { VerdictRow } from '@/features/catalog/components/VerdictRow';
import { SyncStatus } from '@/features/sync/components/SyncStatus';

import { ResultList } from './ResultList';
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
  const search = useCatalogSearch('set', query);
  const isBlank = getSearchTerms(query).length === 0;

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
      <ResultList
        kind="set"
        result={isBlank ? undefined : search.data}
        renderItem={(set, position) => (
          <VerdictRow set={set} onPress={() => onSelect(set)} {...position} />
        )}
        placeholder={renderPlaceholder()}
      />
    </SearchLayout>
  );
}
