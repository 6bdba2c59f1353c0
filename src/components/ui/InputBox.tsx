import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { createStyles, MAX_FONT_SCALE, useTheme } from '@/theme';

export type InputBoxProps = TextInputProps & {
  ref?: Ref<TextInput>;
  prefix?: ReactNode;
  suffix?: ReactNode;
  isInvalid?: boolean;
};

export function useInputBoxStyle(isFocused: boolean, isInvalid = false): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, isInvalid ? styles.invalid : isFocused && styles.focused];
}

/** The bordered text input that every field is built on. */
export function InputBox({
  prefix,
  suffix,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle(isFocused, isInvalid);

  return (
    <View style={boxStyle}>
      {prefix}
      <TextInput
        aria-invalid={isInvalid}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        // iOS lifts a multiline input above the keyboard only if the input cannot scroll itself.
        scrollEnabled={false}
        // An iOS number pad has no return key. With a hint, it gets a toolbar with a Done button.
        enterKeyHint={inputProps.multiline ? undefined : 'done'}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {suffix}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, text }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentTint}` },
  invalid: { borderColor: colors.loss },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    color: colors.text,
    fontFamily: text.body.fontFamily,
    fontSize: text.body.fontSize,
  },
  multiline: { minHeight: 92, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
