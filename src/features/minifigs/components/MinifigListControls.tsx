import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SearchField } from '@/components/ui/SearchField';
import { useIsCompact } from '@/components/ui/useIsCompact';
import {
  MINIFIG_SORT_KEYS,
  MINIFIG_SOURCE_FILTERS,
  type MinifigSourceFilter,
} from '@/domain/collection/ownedMinifigs';

import type { MinifigListState } from '../hooks/useMinifigList';

export function MinifigListControls({ list }: { list: MinifigListState }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const [openSheet, setOpenSheet] = useState<'sort' | 'source' | null>(null);
  const { filter, setFilter, sortKey } = list;
  const sortLabel = t(`minifigs.sort.${sortKey}`);

  function getSourceLabel(source: MinifigSourceFilter): string {
    return source === 'any' || source === 'standalone'
      ? t(`minifigs.filter.${source}`)
      : t(`terms.source.${source}`);
  }

  return (
    <>
      <SearchField
        value={list.query}
        onChangeText={list.setQuery}
        placeholder={t(isCompact ? 'minifigs.searchShort' : 'minifigs.search')}
      />
      <ChipRow>
        <Chip
          label={sortLabel}
          accessibilityLabel={t('minifigs.sort.current', { key: sortLabel })}
          icon={sortKey === 'name' ? ArrowUpNarrowWide : ArrowDownWideNarrow}
          isSelected
          onPress={() => setOpenSheet('sort')}
        />
        <Chip
          label={getSourceLabel(filter.source)}
          isSelected={filter.source !== 'any'}
          hasDropdown
          onPress={() => setOpenSheet('source')}
        />
        <Chip
          label={t('minifigs.filter.exclusive')}
          isSelected={filter.isExclusiveOnly}
          onPress={() => setFilter({ ...filter, isExclusiveOnly: !filter.isExclusiveOnly })}
        />
      </ChipRow>
      <OptionSheet
        visible={openSheet === 'sort'}
        title={t('collection.sort.title')}
        options={MINIFIG_SORT_KEYS.map((value) => ({ value, label: t(`minifigs.sort.${value}`) }))}
        value={sortKey}
        onSelect={list.setSortKey}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        visible={openSheet === 'source'}
        title={t('minifigs.filter.title')}
        options={MINIFIG_SOURCE_FILTERS.map((value) => ({
          value,
          label: getSourceLabel(value),
          description:
            value === 'standalone' ? t('minifigs.filter.standaloneDescription') : undefined,
        }))}
        value={filter.source}
        onSelect={(source) => setFilter({ ...filter, source })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
