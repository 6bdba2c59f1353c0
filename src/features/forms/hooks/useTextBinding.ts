import type { Ref } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import type { FieldBinding } from '../fieldBinding';

interface BoundInputProps {
  /** Lets the form focus its first invalid field. */
  ref: Ref<TextInput>;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** The props that connect a text input of the UI kit to a form field. */
export function useTextBinding<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output, string>,
): BoundInputProps {
  const { field, fieldState } = useController(binding);
  const { ref, value, onChange, onBlur } = field;
  return { ref, value, error: fieldState.error?.message, onChangeText: onChange, onBlur };
}
