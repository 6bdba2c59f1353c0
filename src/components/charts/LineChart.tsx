import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLayoutWidth } from '@/components/ui/useLayoutWidth';
import { fromEpochDay } from '@/domain/calendar/dates';
import type { Cents, Currency } from '@/domain/money/money';
import { formatDate, formatMoney } from '@/i18n/format';
import { useTheme } from '@/theme';

import { ChartAxes, DATE_AXIS_HEIGHT } from './ChartAxes';
import { ChartExtremes } from './ChartExtremes';
import { ChartPlaceholder } from './ChartPlaceholder';
import { ChartScrubber } from './ChartScrubber';
import { traceArea } from './geometry';
import {
  layOutChart,
  layOutEdgeChart,
  listChartDays,
  type ChartData,
  type ChartSeries,
} from './lineChartLayout';
import { SeriesLine } from './SeriesLine';
import { useDayStepActions } from './useDayStepActions';

type Props = ChartData & {
  currency: Currency;
  /** Replaces the default, which gives the first and last amount of each series. */
  accessibilityLabel?: string;
  /** `edge` spans the whole width, and labels the first series' high and low in place of axes. */
  variant?: 'axes' | 'edge';
  /** Labels the last day on the date axis, such as "Today". */
  endLabel?: string;
  height?: number;
  /** Replaces the default text for a chart of fewer than two days. */
  placeholder?: string;
};

/** Amounts over time, with a labelled scale and a scrub tooltip. */
export function LineChart({
  currency,
  accessibilityLabel,
  variant = 'axes',
  endLabel,
  height = 170,
  placeholder,
  ...data
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  const dayStepActions = useDayStepActions(data, currency);
  const dayCount = listChartDays(data).length;

  if (dayCount < 2) {
    const message =
      placeholder ?? t(dayCount === 0 ? 'common.chart.empty' : 'common.chart.singlePoint');
    const pointTone = data.series.find(({ points }) => points.length > 0)?.tone;
    return <ChartPlaceholder height={height} message={message} pointTone={pointTone} />;
  }

  function describeSeries({ label, points }: ChartSeries): string {
    const [first] = points;
    const last = points.at(-1);
    if (!first || !last) return '';
    return t('common.chart.series', {
      label,
      start: formatMoney(first.cents, currency),
      startDate: formatDate(fromEpochDay(first.day), 'long'),
      end: formatMoney(last.cents, currency),
      endDate: formatDate(fromEpochDay(last.day), 'long'),
    });
  }

  const hasAxes = variant === 'axes';
  const formatScale = (cents: Cents): string => formatMoney(cents, currency, { isRounded: true });
  const layout = hasAxes
    ? layOutChart(data, { width, height: height - DATE_AXIS_HEIGHT }, formatScale)
    : layOutEdgeChart(data, { width, height });
  const { plotWidth, plotHeight, valueTicks, scaleX, scaleY } = layout;

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel ?? data.series.map(describeSeries).join(' ').trim()}
      {...dayStepActions}
      onLayout={handleLayout}
      style={{ height }}
    >
      {plotWidth > 0 && (
        <>
          <Svg width={plotWidth} height={plotHeight}>
            <Path
              d={valueTicks.map(({ y }) => `M0 ${y}H${plotWidth}`).join('')}
              stroke={colors.border}
              strokeOpacity={0.7}
            />
            {!!data.band?.length && (
              <Path
                d={traceArea(
                  data.band.map(({ day, highCents }) => ({ x: scaleX(day), y: scaleY(highCents) })),
                  data.band.map(({ day, lowCents }) => ({ x: scaleX(day), y: scaleY(lowCents) })),
                )}
                fill={colors.accent}
                fillOpacity={0.18}
              />
            )}
            {data.series.map((series) => (
              <SeriesLine key={series.label} series={series} layout={layout} hasMarkers={hasAxes} />
            ))}
          </Svg>
          {hasAxes && <ChartAxes layout={layout} endLabel={endLabel} />}
          <ChartScrubber data={data} layout={layout} width={width} currency={currency}>
            {!hasAxes && (
              <ChartExtremes
                points={data.series[0]?.points ?? []}
                layout={layout}
                currency={currency}
              />
            )}
          </ChartScrubber>
        </>
      )}
    </View>
  );
}
