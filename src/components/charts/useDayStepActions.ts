import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent, AccessibilityProps } from 'react-native';

import { announceMessage } from '@/components/ui/announcements';
import { fromEpochDay } from '@/domain/calendar/dates';
import type { Currency } from '@/domain/money/money';
import { formatDate } from '@/i18n/format';

import { formatDayValues } from './dayValues';
import { listChartDays, type ChartData } from './lineChartLayout';

const ACTION_NAMES = ['previousDay', 'nextDay'] as const;

/** Screen-reader actions that speak what scrubbing shows, starting from the chart's last day. */
export function useDayStepActions(data: ChartData, currency: Currency): AccessibilityProps {
  const { t } = useTranslation();
  const spokenDay = useRef(Infinity);

  function stepDay({ nativeEvent }: AccessibilityActionEvent): void {
    const days = listChartDays(data).sort((first, second) => first - second);
    const day =
      nativeEvent.actionName === 'previousDay'
        ? (days.filter((candidate) => candidate < spokenDay.current).at(-1) ?? days.at(0))
        : (days.find((candidate) => candidate > spokenDay.current) ?? days.at(-1));
    if (day === undefined) return;
    spokenDay.current = day;
    announceMessage(
      [formatDate(fromEpochDay(day), 'long'), ...formatDayValues(data, day, currency)].join(', '),
    );
  }

  return {
    accessibilityActions: ACTION_NAMES.map((name) => ({ name, label: t(`common.chart.${name}`) })),
    onAccessibilityAction: stepDay,
  };
}
