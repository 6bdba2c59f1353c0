import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Completion } from '@/domain/completion/checklist';
import { OWNERSHIP_FILTERS, type OwnershipFilter } from '@/domain/completion/themeChecklist';
import { formatCount, joinFacts } from '@/i18n/format';

type Props = {
  completion: Completion;
  value: OwnershipFilter;
  onChange: (filter: OwnershipFilter) => void;
};

export function OwnershipSegments({ completion, ...controlProps }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { ownedCount, totalCount } = completion;
  if (totalCount === 0) return null;

  const counts = { all: totalCount, owned: ownedCount, missing: totalCount - ownedCount };
  const options = OWNERSHIP_FILTERS.map((value) => ({
    value,
    label: joinFacts([t(`themes.filter.${value}`), formatCount(counts[value])]),
  }));
  return <SegmentedControl {...controlProps} options={options} />;
}
