import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/ui/Screen';
import type { ItemKind } from '@/domain/catalog/catalog';
import { DEFAULT_HOLDING_FILTER, type HoldingFilter } from '@/domain/collection/holdingFilter';
import { MinifigList } from '@/features/minifigs/components/MinifigList';
import { useSearchTerms } from '@/features/search/hooks/useSearchTerms';

import { CollectionHeader } from './CollectionHeader';
import { HoldingList } from './HoldingList';
import { KindSegments } from './KindSegments';
import { SelectionActions } from './SelectionActions';
import { SelectionHeader } from './SelectionHeader';
import { useCaveatLink } from '../hooks/useCaveatLink';
import { useHoldingList } from '../hooks/useHoldingList';
import { useHoldingSelection } from '../hooks/useHoldingSelection';

export function CollectionScreen(): ReactElement {
  const [segment, setSegment] = useState<ItemKind>('set');
  const [query, setQuery] = useState<string | null>(null);
  const terms = useSearchTerms(query ?? '');
  const list = useHoldingList(terms);
  const selection = useHoldingSelection(list.rows);
  const closeSearch = (): void => setQuery(null);
  // The Minifigures segment lists every figure, until the user asks for standalone or sold records.
  const isListingRecords = list.filter.kind === segment;

  function openSegment(kind: ItemKind, filter?: Partial<HoldingFilter>): void {
    selection.endSelection();
    setSegment(kind);
    list.updateFilter({ ...DEFAULT_HOLDING_FILTER, ...filter });
  }

  useCaveatLink((caveat) => {
    closeSearch();
    openSegment('set', { caveat, hasBothKinds: true });
  });

  return (
    <Screen
      scrollable={false}
      header={
        selection.ids ? (
          <SelectionHeader selection={selection} rows={list.rows} />
        ) : (
          <CollectionHeader kind={segment} query={query} onChangeQuery={setQuery} />
        )
      }
    >
      <KindSegments
        value={segment}
        setCount={list.portfolioQuery.data?.totals.setCount}
        onChange={openSegment}
      />
      {isListingRecords ? (
        <HoldingList list={list} selection={selection} onCloseSearch={closeSearch} />
      ) : (
        <MinifigList
          terms={terms}
          onCloseSearch={closeSearch}
          onShowRecords={(saleStatus) => openSegment('minifig', { kind: 'minifig', saleStatus })}
        />
      )}
      {selection.ids && <SelectionActions selection={selection} />}
    </Screen>
  );
}
