import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { DEFAULT_HOLDING_FILTER, FACETS, NO_CAVEAT } from '@/domain/collection/holdingFilter';
import type { ActiveFilter } from '@/features/catalog/components/ActiveFilterChips';
import { ListToolbar } from '@/features/catalog/components/ListToolbar';
import { i18n } from '@/i18n';

import { HoldingFilterSheet } from './HoldingFilterSheet';
import { SortChip } from './SortChip';
import { formatFacetValue } from '../facetLabels';
import type { HoldingListState } from '../hooks/useHoldingList';
import type { HoldingSelection } from '../hooks/useHoldingSelection';

function listActiveFilters({ filter, updateFilter }: HoldingListState): ActiveFilter[] {
  const { kind, saleStatus, caveat, facets } = filter;
  const filters: ActiveFilter[] = [];
  if (kind === 'minifig') {
    filters.push({
      label: i18n.t('minifigs.filter.standalone'),
      onRemove: () => updateFilter(DEFAULT_HOLDING_FILTER),
    });
  }
  if (saleStatus === 'sold') {
    filters.push({
      label: i18n.t('collection.saleStatus.sold'),
      onRemove: () => updateFilter({ saleStatus: 'unsold' }),
    });
  }
  if (caveat) {
    filters.push({
      label: i18n.t(`collection.filter.caveat.${caveat}`),
      onRemove: () => updateFilter(NO_CAVEAT),
    });
  }
  for (const facet of FACETS) {
    const { [facet]: value, ...otherFacets } = facets;
    if (value === undefined) continue;
    filters.push({
      label: formatFacetValue(facet, value),
      onRemove: () => updateFilter({ facets: otherFacets }),
    });
  }
  return filters;
}

type Props = { list: HoldingListState; selection: HoldingSelection };

export function HoldingListControls({ list, selection }: Props): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const [isFiltering, setIsFiltering] = useState(false);
  const selectAction = {
    label: t('collection.selection.start'),
    onPress: () => selection.selectHoldings([]),
  };
  const selectButton = isCompact ? (
    <IconButton {...selectAction} icon={ListChecks} />
  ) : (
    <Chip {...selectAction} />
  );

  return (
    <>
      <ListToolbar
        sortChip={
          <SortChip keys={list.sortKeys} value={list.sortOrder} onChange={list.setSortOrder} />
        }
        activeFilters={listActiveFilters(list)}
        onOpenFilters={() => setIsFiltering(true)}
        trailing={!selection.ids && list.rows.length > 0 && selectButton}
      />
      {isFiltering && <HoldingFilterSheet list={list} onClose={() => setIsFiltering(false)} />}
    </>
  );
}
