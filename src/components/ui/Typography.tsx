import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { getToneColors, MAX_FONT_SCALE, useTheme, type TextVariant, type Tone } from '@/theme';

/** Titles are already large, so their font scale has a lower limit than `MAX_FONT_SCALE`. */
const MAX_TITLE_FONT_SCALE = 1.3;

type Props = TextProps & {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for amounts in columns. */
  tabular?: boolean;
};

export function Typography({
  variant = 'body',
  tone = 'primary',
  align,
  tabular,
  style,
  ...textProps
}: Props): ReactElement {
  const { text, colors } = useTheme();
  const isTitle = text[variant].fontSize >= text.sectionTitle.fontSize;

  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[
        text[variant],
        { color: getToneColors(colors, tone).foreground },
        align && styles[align],
        tabular && styles.tabular,
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
  // iOS shrinks the font but not a fixed line height, so text that is too tall would end at 4 points.
  fitted: { lineHeight: undefined },
});
