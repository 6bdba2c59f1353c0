import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a control to a field of type `Value`, in a form that parses `Values` into `Output`. */
export interface FieldBinding<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}
