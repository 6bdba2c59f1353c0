import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DonutChart } from '@/components/charts/DonutChart';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Typography } from '@/components/ui/Typography';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { allocateByGrouping, type Grouping } from '@/features/portfolio/allocation';
import { AmountRow } from '@/features/portfolio/components/AmountRow';
import { SliceRow } from '@/features/portfolio/components/SliceRow';
import { formatMoney, formatPercent } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

function listGroupings({ unsoldHoldings }: Portfolio): Grouping[] {
  const hasLocations = unsoldHoldings.some(({ ownedItem }) => ownedItem.location !== '');
  return hasLocations ? ['theme', 'condition', 'location'] : ['theme', 'condition'];
}

export function AllocationCard({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currency } = useExchange();
  const [grouping, setGrouping] = useState<Grouping>('theme');
  const slices = useMemo(
    () => allocateByGrouping(portfolio.unsoldHoldings, grouping),
    [portfolio, grouping],
  );
  const [largestSlice] = slices;

  return (
    <Card>
      <SectionHeader variant="card" title={t('insights.allocation.title')} />
      <SegmentedControl
        options={listGroupings(portfolio).map((value) => ({
          value,
          label: t(`insights.allocation.grouping.${value}`),
        }))}
        value={grouping}
        onChange={setGrouping}
      />
      <View style={styles.chart}>
        <DonutChart
          slices={slices.map(({ valueCents, color }) => ({ value: valueCents, color }))}
          size={168}
          accessibilityLabel={slices
            .map(({ name, percent }) => `${name} ${formatPercent(percent)}`)
            .join(', ')}
        >
          <Typography variant="title" allowFontScaling={false}>
            {largestSlice && formatPercent(largestSlice.percent)}
          </Typography>
          <Typography
            variant="footnote"
            tone="secondary"
            align="center"
            numberOfLines={2}
            allowFontScaling={false}
            style={styles.centerLabel}
          >
            {largestSlice?.name}
          </Typography>
        </DonutChart>
      </View>
      {slices.map((slice) => (
        <SliceRow key={slice.name} slice={slice} />
      ))}
      <AmountRow
        isTotal
        label={t('insights.allocation.total')}
        amount={formatMoney(portfolio.totals.valueCents, currency)}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chart: { alignItems: 'center', paddingVertical: spacing.xs },
  centerLabel: { paddingHorizontal: spacing.md },
}));
