import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { fromEpochDay } from '@/domain/calendar/dates';
import { formatDate } from '@/i18n/format';

import { clampValue } from './geometry';
import type { ChartLayout } from './lineChartLayout';
import { getDateTicks } from './ticks';

export const DATE_AXIS_HEIGHT = 16;
const DATE_LABEL_WIDTH = 58;
const DATE_LABEL_PITCH = 68;

/** The layout reserves fixed room for the labels; the chart's accessibility label has the amounts. */
const LABEL_PROPS = { variant: 'micro', tone: 'secondary', allowFontScaling: false } as const;

type Props = { layout: ChartLayout; endLabel?: string };

export function ChartAxes({ layout, endLabel }: Props): ReactElement {
  const { plotWidth, dayExtent, valueTicks, scaleX } = layout;
  const dateTicks = getDateTicks(
    ...dayExtent,
    Math.max(1, Math.floor(plotWidth / DATE_LABEL_PITCH)),
  );
  const maxTickX = endLabel ? plotWidth - DATE_LABEL_WIDTH : plotWidth;
  const tickDays = dateTicks.days.filter((day) => scaleX(day) <= maxTickX);

  return (
    <>
      {valueTicks.map(({ label, y }) => (
        <Typography key={label} {...LABEL_PROPS} style={[styles.value, { top: y }]}>
          {label}
        </Typography>
      ))}
      {tickDays.map((day) => (
        <Typography
          key={day}
          {...LABEL_PROPS}
          align="center"
          style={[
            styles.date,
            { left: clampValue(scaleX(day) - DATE_LABEL_WIDTH / 2, -4, plotWidth) },
          ]}
        >
          {formatDate(fromEpochDay(day), dateTicks.style)}
        </Typography>
      ))}
      {!!endLabel && (
        <Typography {...LABEL_PROPS} align="right" style={[styles.date, { left: maxTickX }]}>
          {endLabel}
        </Typography>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { position: 'absolute', right: 0, marginTop: -8 },
  date: { position: 'absolute', bottom: 0, width: DATE_LABEL_WIDTH },
});
