import type { CSSProperties, ReactElement } from 'react';

import type { DatePickerProps } from '@/services/types';
import { useTheme, type Theme } from '@/theme';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const theme = useTheme();
  return (
    <input
      type="date"
      required
      autoFocus
      aria-label={props.accessibilityLabel}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={({ target }) => {
        // Like the system pickers, it reports no incomplete or out-of-range date.
        if (target.validity.valid) props.onChange(target.value);
      }}
      style={getInputStyle(theme)}
    />
  );
}

function getInputStyle({ colors, isDark, radii, spacing, text }: Theme): CSSProperties {
  return {
    padding: spacing.md,
    border: `1px solid ${colors.accent}`,
    borderRadius: radii.input,
    outline: 'none',
    background: colors.surface,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    fontFamily: text.body.fontFamily,
    fontSize: text.body.fontSize,
  };
}
