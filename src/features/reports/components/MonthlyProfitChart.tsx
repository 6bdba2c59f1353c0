import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createScale, getExtent } from '@/components/charts/geometry';
import { getValueTicks } from '@/components/charts/ticks';
import { OptionalTouchable } from '@/components/ui/OptionalTouchable';
import { Typography } from '@/components/ui/Typography';
import type { CalendarDate } from '@/domain/calendar/dates';
import type { Cents } from '@/domain/money/money';
import type { SalesMonth } from '@/domain/reports/salesReport';
import { formatProfit } from '@/features/portfolio/holdingLabels';
import { formatDate, formatMoney } from '@/i18n/format';
import { useExchange } from '@/runtime/useExchange';
import { createStyles } from '@/theme';

const PLOT_HEIGHT = 112;
const LABEL_HEIGHT = 20;
const VALUE_LABEL_WIDTH = 84;
const MIN_BAR_HEIGHT = 3;

type Props = {
  months: SalesMonth[];
  selectedMonth?: SalesMonth;
  onSelect: (monthStart: CalendarDate | null) => void;
};

function getProfit({ totals }: SalesMonth): Cents {
  return totals.profitCents ?? 0;
}

/** A column per month. It labels the selected month, or else the highest gain and loss. */
export function MonthlyProfitChart({ months, selectedMonth, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const { currency } = useExchange();
  const [minCents, maxCents] = getExtent([0, ...months.map(getProfit)]);
  const scaleY = createScale([minCents, maxCents], [LABEL_HEIGHT + PLOT_HEIGHT, LABEL_HEIGHT]);
  const height = LABEL_HEIGHT + PLOT_HEIGHT + (minCents < 0 ? LABEL_HEIGHT : MIN_BAR_HEIGHT);
  const ticks = getValueTicks(minCents, maxCents).filter(
    (tick) => tick >= minCents && tick <= maxCents,
  );
  const extremeMonths = [minCents, maxCents]
    .filter((cents) => cents !== 0)
    .map((cents) => months.find((month) => getProfit(month) === cents));
  const labelledMonths = selectedMonth ? [selectedMonth] : extremeMonths;

  function renderBar(month: SalesMonth): ReactElement {
    const cents = getProfit(month);
    const isLoss = cents < 0;
    const barHeight = Math.max(MIN_BAR_HEIGHT, Math.abs(scaleY(cents) - scaleY(0)));
    const top = isLoss ? scaleY(0) : scaleY(0) - barHeight;
    const isDimmed = selectedMonth !== undefined && month !== selectedMonth;
    return (
      <>
        <View
          style={[
            styles.bar,
            isLoss ? styles.lossBar : styles.gainBar,
            isDimmed && styles.dimmedBar,
            { top, height: barHeight },
          ]}
        />
        {labelledMonths.includes(month) && (
          <Typography
            variant="micro"
            tone={isLoss ? 'loss' : 'primary'}
            align="center"
            allowFontScaling={false}
            style={[styles.valueLabel, { top: isLoss ? top + barHeight : top - LABEL_HEIGHT }]}
          >
            {formatMoney(cents, currency, { isSigned: true, isRounded: true })}
          </Typography>
        )}
      </>
    );
  }

  function renderColumn(month: SalesMonth): ReactElement {
    const { monthStart, sales, totals } = month;
    const isSelected = month === selectedMonth;
    const buttonProps = {
      accessibilityLabel: `${formatDate(monthStart, 'monthYear')}, ${formatProfit(totals.profitCents, currency)}`,
      'aria-selected': isSelected,
      onPress: () => onSelect(isSelected ? null : monthStart),
    };
    return (
      <OptionalTouchable
        key={monthStart}
        {...(sales.length > 0 ? buttonProps : { 'aria-hidden': true })}
        style={[styles.column, labelledMonths.includes(month) && styles.labelledColumn]}
      >
        <View style={[styles.plot, { height }]}>
          {totals.profitCents !== null && renderBar(month)}
        </View>
        <Typography
          variant="micro"
          tone={isSelected ? 'accent' : 'secondary'}
          align="center"
          allowFontScaling={false}
        >
          {formatDate(monthStart, 'monthInitial')}
        </Typography>
      </OptionalTouchable>
    );
  }

  return (
    <View style={styles.chart}>
      {ticks.map((tick) => (
        <View key={tick} style={[styles.gridLine, { top: scaleY(tick) }]} />
      ))}
      <View aria-hidden style={styles.axis}>
        {ticks.map((tick) => (
          <Typography
            key={tick}
            variant="footnote"
            tone="secondary"
            allowFontScaling={false}
            style={[styles.tickLabel, { top: scaleY(tick) - LABEL_HEIGHT }]}
          >
            {formatMoney(tick, currency, { isRounded: true })}
          </Typography>
        ))}
      </View>
      {months.map(renderColumn)}
    </View>
  );
}

const BAR_RADIUS = 5;

const useStyles = createStyles(({ colors, spacing }) => ({
  chart: { flexDirection: 'row' },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
  axis: { marginRight: 2 },
  // The labels stay in the layout flow, without height, so that the widest one sizes the axis.
  tickLabel: { lineHeight: LABEL_HEIGHT, marginBottom: -LABEL_HEIGHT },
  column: { flex: 1, gap: spacing.xs },
  labelledColumn: { zIndex: 1 },
  plot: { alignItems: 'center', pointerEvents: 'none' },
  bar: { position: 'absolute', width: '62%' },
  gainBar: {
    borderTopLeftRadius: BAR_RADIUS,
    borderTopRightRadius: BAR_RADIUS,
    backgroundColor: colors.accent,
  },
  lossBar: {
    borderBottomLeftRadius: BAR_RADIUS,
    borderBottomRightRadius: BAR_RADIUS,
    backgroundColor: colors.loss,
  },
  dimmedBar: { opacity: 0.3 },
  valueLabel: { position: 'absolute', width: VALUE_LABEL_WIDTH, lineHeight: LABEL_HEIGHT },
}));
