import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';

import { fromEpochDay, type EpochDay } from '@/domain/calendar/dates';
import type { Currency } from '@/domain/money/money';
import { formatDate } from '@/i18n/format';
import { playHaptic } from '@/services/haptics';
import { getToneColors, useTheme } from '@/theme';

import { ChartTooltip } from './ChartTooltip';
import { formatDayValues, listDayPoints } from './dayValues';
import { findNearest } from './geometry';
import { listChartDays, type ChartData, type ChartLayout } from './lineChartLayout';

type Props = {
  data: ChartData;
  layout: ChartLayout;
  width: number;
  currency: Currency;
  /** Labels that the tooltip would overlap. They are hidden while a day is selected. */
  children?: ReactNode;
};

/** The touch layer over a plot. It holds the selection, so scrubbing does not redraw the lines. */
export function ChartScrubber({ data, layout, width, currency, children }: Props): ReactElement {
  const { colors } = useTheme();
  const [selectedDay, setSelectedDay] = useState<EpochDay | null>(null);

  const selectDay = ({ x }: { x: number }): void =>
    setSelectedDay(findNearest(listChartDays(data), layout.invertX(x)));

  // A vertical move fails the gesture, which leaves the touch to the scroll view.
  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-5, 5])
    .failOffsetY([-10, 10])
    .onBegin(selectDay)
    .onStart(() => playHaptic('selection'))
    .onUpdate(selectDay)
    .onFinalize(() => setSelectedDay(null));

  function renderSelection(day: EpochDay): ReactElement {
    const x = layout.scaleX(day);
    return (
      <>
        <Svg width={layout.plotWidth} height={layout.plotHeight}>
          <Path d={`M${x} 0V${layout.plotHeight}`} stroke={colors.textSecondary} />
          {listDayPoints(data, day).map(({ label, tone, cents }) => (
            <Circle
              key={label}
              cx={x}
              cy={layout.scaleY(cents)}
              r={5}
              fill={getToneColors(colors, tone).foreground}
              stroke={colors.surface}
              strokeWidth={2}
            />
          ))}
        </Svg>
        <ChartTooltip
          title={formatDate(fromEpochDay(day))}
          lines={formatDayValues(data, day, currency)}
          x={x}
          chartWidth={width}
        />
      </>
    );
  }

  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          {selectedDay === null ? children : renderSelection(selectedDay)}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
