import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type LabeledInputProps, TextField } from '@/components/ui/TextField';

import type { FieldBinding } from '../fieldBinding';
import { useTextBinding } from '../hooks/useTextBinding';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldBinding<Values, Output, string> & LabeledInputProps): ReactElement {
  const boundProps = useTextBinding({ control, name });
  return <TextField {...inputProps} {...boundProps} />;
}
