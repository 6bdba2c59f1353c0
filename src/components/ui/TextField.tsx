import type { ReactElement } from 'react';

import { InputBox, type InputBoxProps } from './InputBox';
import { LabeledField, type FieldLabels } from './LabeledField';

export type LabeledInputProps = FieldLabels & Omit<InputBoxProps, 'isInvalid'>;

export function TextField({ label, hint, error, ...inputProps }: LabeledInputProps): ReactElement {
  return (
    <LabeledField label={label} hint={hint} error={error}>
      <InputBox
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        isInvalid={!!error}
        {...inputProps}
      />
    </LabeledField>
  );
}
