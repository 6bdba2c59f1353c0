import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import type { SaleStatus } from '@/domain/collection/holdingList';
import { sumQuantities } from '@/domain/collection/itemCounts';
import { ITEM_SOURCES } from '@/domain/collection/ownedItem';

import type { MinifigListState } from '../hooks/useMinifigList';

type Props = {
  list: MinifigListState;
  onShowRecords: (saleStatus: SaleStatus) => void;
  onClose: () => void;
};

/** Each choice applies at once. The sheet is open for as long as it is mounted. */
export function MinifigFilterSheet({ list, onShowRecords, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { filter, updateFilter, rows } = list;
  const count = sumQuantities(rows.flatMap(({ copies }) => copies));
  return (
    <Sheet
      visible
      title={t('collection.filter.title')}
      onClose={onClose}
      footer={<Button label={t('collection.filter.show', { count })} onPress={onClose} />}
    >
      <SegmentedControl<SaleStatus | 'all'>
        options={[
          { value: 'all', label: t('collection.filter.all') },
          { value: 'unsold', label: t('minifigs.filter.standalone') },
          { value: 'sold', label: t('collection.saleStatus.sold') },
        ]}
        value="all"
        onChange={(value) => value !== 'all' && onShowRecords(value)}
      />
      <ChipGroup
        label={t('collection.filter.facet.source')}
        options={ITEM_SOURCES.map((value) => ({ value, label: t(`terms.source.${value}`) }))}
        value={filter.source}
        onSelect={(source) => updateFilter({ source: source === filter.source ? null : source })}
      />
      <ChipGroup
        label={t('collection.filter.facet.rarity')}
        options={[{ value: true, label: t('minifigs.filter.exclusive') }]}
        value={filter.isExclusiveOnly}
        onSelect={() => updateFilter({ isExclusiveOnly: !filter.isExclusiveOnly })}
      />
    </Sheet>
  );
}
