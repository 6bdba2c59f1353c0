import type { ComponentProps, ReactElement } from 'react';

import type { Action } from '@/components/ui/Button';
import type { ItemRow } from '@/components/ui/ItemRow';
import type { CatalogItem, ItemKind } from '@/domain/catalog/catalog';

import { ResultList } from './ResultList';
import { ResultRow } from './ResultRow';
import { SearchPlaceholder } from './SearchPlaceholder';
import { useCatalogSearch } from '../hooks/useCatalogSearch';

/** Overrides a result's row, for a search that picks an item instead of opening it. */
export type RowPropsGetter = (item: CatalogItem) => Partial<ComponentProps<typeof ItemRow>>;

type Props = { kind: ItemKind; query: string; noMatchAction: Action; getRowProps?: RowPropsGetter };

export function SearchResults({ kind, query, noMatchAction, getRowProps }: Props): ReactElement {
  const search = useCatalogSearch(kind, query);
  return (
    <ResultList
      kind={kind}
      result={search.data}
      renderItem={(item, position) => (
        <ResultRow item={item} {...position} {...getRowProps?.(item)} />
      )}
      placeholder={<SearchPlaceholder search={search} query={query} action={noMatchAction} />}
    />
  );
}
