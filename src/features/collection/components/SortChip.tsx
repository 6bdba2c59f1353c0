import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getDefaultSortOrder, type SortKey, type SortOrder } from '@/domain/collection/holdingList';

const DIRECTIONS = ['descending', 'ascending'] as const;
const DIRECTION_ICONS = { descending: ArrowDownWideNarrow, ascending: ArrowUpNarrowWide };

type Props = { keys: SortKey[]; value: SortOrder; onChange: (sortOrder: SortOrder) => void };

export function SortChip({ keys, value: { key, direction }, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`collection.sort.${key}.label`);
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={t('collection.sort.current', {
          key: label,
          direction: t(`collection.sort.${key}.${direction}`),
        })}
        icon={DIRECTION_ICONS[direction]}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('collection.sort.title')}
        options={keys.map((value) => ({
          value,
          label: t(`collection.sort.${value}.label`),
          description: t(`collection.sort.${value}.description`),
        }))}
        value={key}
        onSelect={(nextKey) => onChange(getDefaultSortOrder(nextKey))}
        onClose={() => setIsOpen(false)}
        footer={
          <SegmentedControl
            options={DIRECTIONS.map((value) => ({
              value,
              label: t(`collection.sort.${key}.${value}`),
            }))}
            value={direction}
            onChange={(nextDirection) => {
              setIsOpen(false);
              onChange({ key, direction: nextDirection });
            }}
          />
        }
      />
    </>
  );
}
