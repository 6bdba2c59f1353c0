import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SALE_STATUSES } from '@/domain/collection/holdingList';
import { type Condition, CONDITIONS } from '@/domain/collection/ownedItem';

import { SortChip } from './SortChip';
import type { HoldingListState } from '../hooks/useHoldingList';
import type { HoldingSelection } from '../hooks/useHoldingSelection';

type Props = { list: HoldingListState; selection: HoldingSelection };

export function HoldingListControls({ list, selection }: Props): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'saleStatus' | 'condition' | null>(null);
  const { filter, setFilter } = list;

  function getConditionLabel(condition: Condition | null): string {
    return condition ? t(`terms.condition.${condition}`) : t('collection.filter.anyCondition');
  }

  return (
    <>
      <ChipRow>
        <SortChip value={list.sortOrder} onChange={list.setSortOrder} />
        <Chip
          label={t(`collection.saleStatus.${filter.saleStatus}`)}
          isSelected={filter.saleStatus === 'sold'}
          hasDropdown
          onPress={() => setOpenSheet('saleStatus')}
        />
        <Chip
          label={getConditionLabel(filter.condition)}
          isSelected={filter.condition !== null}
          hasDropdown
          onPress={() => setOpenSheet('condition')}
        />
        {!selection.ids && list.rows.length > 0 && (
          <Chip
            label={t('collection.selection.start')}
            icon={ListChecks}
            onPress={() => selection.selectHoldings([])}
          />
        )}
      </ChipRow>
      <OptionSheet
        visible={openSheet === 'saleStatus'}
        title={t('collection.filter.show')}
        options={SALE_STATUSES.map((value) => ({
          value,
          label: t(`collection.saleStatus.${value}`),
          description: t(`collection.filter.${value}`),
        }))}
        value={filter.saleStatus}
        onSelect={(saleStatus) => setFilter({ ...filter, saleStatus })}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        visible={openSheet === 'condition'}
        title={t('forms.condition')}
        options={[null, ...CONDITIONS].map((value) => ({ value, label: getConditionLabel(value) }))}
        value={filter.condition}
        onSelect={(condition) => setFilter({ ...filter, condition })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
