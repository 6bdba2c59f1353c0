import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toCalendarDate, toLocalDate } from '@/domain/calendar/dates';
import { useTheme } from '@/theme';

import type { DatePickerProps } from './types';

type PickerDates = { value: Date; minimumDate?: Date; maximumDate?: Date };

function toPickerDates({ value, minimumDate, maximumDate }: DatePickerProps): PickerDates {
  return {
    value: toLocalDate(value),
    minimumDate: minimumDate ? toLocalDate(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate) : undefined,
  };
}

/** Uses the imperative API: the component resets the dialog whenever a callback prop changes. */
function DateDialog(props: DatePickerProps): null {
  const getDates = useEffectEvent(() => toPickerDates(props));
  const handleClose = useEffectEvent((selectedDate?: Date) => {
    props.onClose();
    if (selectedDate) props.onChange(toCalendarDate(selectedDate));
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDates(),
      mode: 'date',
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function InlineCalendar(props: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  // iOS reports no tap on the highlighted day, so an empty field takes that day on opening.
  const selectHighlightedDay = useEffectEvent(() => props.onChange(props.value));
  useEffect(() => selectHighlightedDay(), []);

  return (
    <DateTimePicker
      {...toPickerDates(props)}
      mode="date"
      display="inline"
      accentColor={colors.accent}
      themeVariant={isDark ? 'dark' : 'light'}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onChange(toCalendarDate(date))}
      style={styles.calendar}
    />
  );
}

export function SystemDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <DateDialog {...props} /> : <InlineCalendar {...props} />;
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
