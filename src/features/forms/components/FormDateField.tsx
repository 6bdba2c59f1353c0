import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { CalendarField } from '@/components/ui/CalendarField';
import type { CalendarDate } from '@/domain/calendar/dates';

import type { FieldBinding } from '../fieldBinding';

type Props = {
  label: string;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  /** Adds a button that sets the field to null. */
  isOptional?: boolean;
};

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  isOptional,
  ...calendarProps
}: FieldBinding<Values, Output, CalendarDate | null> & Props): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <CalendarField
      {...calendarProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onClear={isOptional ? () => field.onChange(null) : undefined}
    />
  );
}
