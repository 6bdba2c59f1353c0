import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DonutChart } from '@/components/charts/DonutChart';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Typography } from '@/components/ui/Typography';
import { allocateValue, type AllocationSlice } from '@/domain/portfolio/insights';
import type { Holding, Portfolio, ValuedHolding } from '@/domain/portfolio/portfolio';
import { i18n } from '@/i18n';
import { formatMoney, formatPercent } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { BRICK_COLORS, createStyles } from '@/theme';

import { TotalRow } from './TotalRow';

const GROUPINGS = ['theme', 'condition'] as const;
type Grouping = (typeof GROUPINGS)[number];

const SLICE_COLORS = [
  BRICK_COLORS.blue,
  BRICK_COLORS.yellow,
  BRICK_COLORS.red,
  BRICK_COLORS.green,
  BRICK_COLORS.purple,
];
const LAST_SLICE_COLOR = BRICK_COLORS.slate;
const MAX_SLICE_COUNT = SLICE_COLORS.length + 1;

/** The key of each slice is its display name. */
function allocateByGrouping(holdings: ValuedHolding[], grouping: Grouping): AllocationSlice[] {
  // Translated once, because a lookup per holding would cost more than the allocation.
  const conditionNames = i18n.t('terms.condition', { returnObjects: true });
  const minifigGroupName = i18n.t('insights.allocation.minifigs');

  function getGroupName({ ownedItem, catalogItem }: Holding): string {
    if (grouping === 'condition') return conditionNames[ownedItem.condition];
    return catalogItem?.kind === 'set' ? catalogItem.theme : minifigGroupName;
  }
  return allocateValue(holdings, getGroupName, MAX_SLICE_COUNT);
}

export function AllocationCard({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currency } = useExchange();
  const [grouping, setGrouping] = useState<Grouping>('theme');
  const allocation = useMemo(
    () => allocateByGrouping(portfolio.unsoldHoldings, grouping),
    [portfolio, grouping],
  );
  const slices = allocation.map(({ key, valueCents, percent }, index) => ({
    name: key ?? t('insights.allocation.other'),
    value: valueCents,
    share: formatPercent(percent),
    color: SLICE_COLORS[index] ?? LAST_SLICE_COLOR,
  }));
  const [largestSlice] = slices;

  return (
    <Card>
      <SectionHeader variant="card" title={t('insights.allocation.title')} />
      <SegmentedControl
        options={GROUPINGS.map((value) => ({
          value,
          label: t(`insights.allocation.grouping.${value}`),
        }))}
        value={grouping}
        onChange={setGrouping}
      />
      <View style={styles.chart}>
        <DonutChart
          slices={slices}
          size={168}
          accessibilityLabel={slices.map(({ name, share }) => `${name} ${share}`).join(', ')}
        >
          <Typography variant="title" allowFontScaling={false}>
            {largestSlice?.share}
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
      {slices.map(({ name, value, share, color }) => (
        <View key={color} accessible style={styles.row}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Typography variant="label" style={styles.name}>
            {name}
            <Typography variant="caption" tone="secondary">{`  ${share}`}</Typography>
          </Typography>
          <Typography variant="captionStrong" tabular>
            {formatMoney(value, currency)}
          </Typography>
        </View>
      ))}
      <TotalRow
        label={t('insights.allocation.total')}
        amount={formatMoney(portfolio.totals.valueCents, currency)}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chart: { alignItems: 'center', paddingVertical: spacing.xs },
  centerLabel: { paddingHorizontal: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 12, height: 12, borderRadius: 4 },
  name: { flex: 1 },
}));
