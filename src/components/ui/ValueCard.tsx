import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle, type ViewProps } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Pattern, Rect, Stop } from 'react-native-svg';

import { ThemeProvider } from '@/theme';
import { THEMES } from '@/theme/themes';

const { colors, spacing, radii } = THEMES.valueCard;
const STUD_PITCH = 28;

/** The blue card. Its children get the value card's theme, so any kit component can go in it. */
export function ValueCard({ style, children, ...viewProps }: ViewProps): ReactElement {
  const gradientId = useId();
  const patternId = useId();
  // Android keeps the first size of a shape given in percent, and the card grows as it loads.
  const [layout, setLayout] = useState<LayoutRectangle>();
  const size = { width: layout?.width ?? '100%', height: layout?.height ?? '100%' };

  return (
    <View {...viewProps} style={[styles.card, style]}>
      <View
        aria-hidden
        onLayout={(event) => setLayout(event.nativeEvent.layout)}
        style={StyleSheet.absoluteFill}
      >
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0.8" y2="1">
              <Stop offset="0" stopColor={colors.surface} />
              <Stop offset="1" stopColor={colors.background} />
            </LinearGradient>
            <Pattern
              id={patternId}
              width={STUD_PITCH}
              height={STUD_PITCH}
              patternUnits="userSpaceOnUse"
            >
              <Circle
                cx={STUD_PITCH / 2}
                cy={STUD_PITCH / 2}
                r={8.5}
                fill={colors.text}
                fillOpacity={0.04}
              />
            </Pattern>
          </Defs>
          <Rect {...size} fill={`url(#${gradientId})`} />
          <Rect {...size} fill={`url(#${patternId})`} />
        </Svg>
      </View>
      <ThemeProvider appearance="valueCard">{children}</ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.valueCard,
    backgroundColor: colors.background,
  },
});
