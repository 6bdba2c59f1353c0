import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ChartRange } from '@/domain/calendar/chartRange';

type Props = {
  ranges: readonly ChartRange[];
  value: ChartRange;
  variant?: 'filled' | 'plain';
  onChange: (range: ChartRange) => void;
};

export function RangeControl({ ranges, ...controlProps }: Props): ReactElement {
  const { t } = useTranslation();
  const options = ranges.map((value) => ({ value, label: t(`terms.range.${value}`) }));
  return (
    <SegmentedControl
      {...controlProps}
      options={options}
      accessibilityLabel={t('common.chart.range')}
    />
  );
}
