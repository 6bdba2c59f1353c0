import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { type Facet, FACETS, listFacetValues, NO_CAVEAT } from '@/domain/collection/holdingFilter';
import { SALE_STATUSES } from '@/domain/collection/holdingList';
import { countCopies } from '@/domain/portfolio/portfolio';

import { formatFacetValue } from '../facetLabels';
import type { HoldingListState } from '../hooks/useHoldingList';

type Props = { list: HoldingListState; onClose: () => void };

/** Each choice applies at once. The sheet is open for as long as it is mounted. */
export function HoldingFilterSheet({ list, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, saleStatus, facets } = list.filter;
  const holdings = list.holdings.filter(({ ownedItem }) => ownedItem.kind === kind);

  function renderFacet(facet: Facet): ReactElement | null {
    const values = listFacetValues(holdings, facet);
    if (!values.some(Boolean)) return null;
    return (
      <ChipGroup
        key={facet}
        label={t(`collection.filter.facet.${facet}`)}
        options={values.map((value) => ({ value, label: formatFacetValue(facet, value) }))}
        value={facets[facet] ?? null}
        onSelect={(value) =>
          list.updateFilter({
            facets: { ...facets, [facet]: value === facets[facet] ? undefined : value },
          })
        }
      />
    );
  }

  return (
    <Sheet
      visible
      title={t('collection.filter.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('collection.filter.show', { count: countCopies(list.rows) })}
          onPress={onClose}
        />
      }
    >
      <SegmentedControl
        options={SALE_STATUSES.map((value) => ({
          value,
          label: t(`collection.saleStatus.${value}`),
        }))}
        value={saleStatus}
        onChange={(value) => list.updateFilter({ saleStatus: value, ...NO_CAVEAT })}
      />
      {FACETS.map(renderFacet)}
    </Sheet>
  );
}
