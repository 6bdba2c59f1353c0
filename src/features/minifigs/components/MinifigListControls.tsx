import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useIsCompact } from '@/components/ui/useIsCompact';
import type { SaleStatus } from '@/domain/collection/holdingList';
import { MINIFIG_SORT_KEYS } from '@/domain/collection/ownedMinifigs';
import type { ActiveFilter } from '@/features/catalog/components/ActiveFilterChips';
import { ListToolbar } from '@/features/catalog/components/ListToolbar';
import { i18n } from '@/i18n';
import { useGuardedRouter } from '@/runtime/navigation/useGuardedRouter';

import { MinifigFilterSheet } from './MinifigFilterSheet';
import type { MinifigListState } from '../hooks/useMinifigList';

function listActiveFilters({ filter, updateFilter }: MinifigListState): ActiveFilter[] {
  const filters: ActiveFilter[] = [];
  if (filter.source) {
    filters.push({
      label: i18n.t(`terms.source.${filter.source}`),
      onRemove: () => updateFilter({ source: null }),
    });
  }
  if (filter.isExclusiveOnly) {
    filters.push({
      label: i18n.t('minifigs.filter.exclusive'),
      onRemove: () => updateFilter({ isExclusiveOnly: false }),
    });
  }
  return filters;
}

/** Opens the list of series. A compact toolbar is too narrow for the label. */
function SeriesButton(): ReactElement {
  const { t } = useTranslation();
  const router = useGuardedRouter();
  const isCompact = useIsCompact();
  const label = t('series.checklists');
  const buttonProps = { icon: ClipboardCheck, onPress: () => router.push('/series') };
  if (isCompact) return <IconButton {...buttonProps} label={label} variant="plain" />;
  return <Chip {...buttonProps} label={t('completion.series.title')} accessibilityLabel={label} />;
}

type Props = { list: MinifigListState; onShowRecords: (saleStatus: SaleStatus) => void };

export function MinifigListControls({ list, onShowRecords }: Props): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'sort' | 'filter' | null>(null);
  const { sortKey } = list;
  const sortLabel = t(`minifigs.sort.${sortKey}`);

  return (
    <>
      <ListToolbar
        sortChip={
          <Chip
            label={sortLabel}
            accessibilityLabel={t('minifigs.sort.current', { key: sortLabel })}
            icon={sortKey === 'name' ? ArrowUpNarrowWide : ArrowDownWideNarrow}
            onPress={() => setOpenSheet('sort')}
          />
        }
        activeFilters={listActiveFilters(list)}
        onOpenFilters={() => setOpenSheet('filter')}
        trailing={<SeriesButton />}
      />
      <OptionSheet
        visible={openSheet === 'sort'}
        title={t('collection.sort.title')}
        options={MINIFIG_SORT_KEYS.map((value) => ({ value, label: t(`minifigs.sort.${value}`) }))}
        value={sortKey}
        onSelect={list.setSortKey}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === 'filter' && (
        <MinifigFilterSheet
          list={list}
          onShowRecords={onShowRecords}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
