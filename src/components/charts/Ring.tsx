import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme';

/** `offset` and `length` are fractions of a full turn, clockwise from the top. */
type Arc = { color: string; offset: number; length: number };

type Props = {
  arcs: readonly Arc[];
  size: number;
  thickness: number;
  hasRoundCaps?: boolean;
  accessibilityLabel: string;
  /** Centred in the ring. */
  children?: ReactNode;
};

export function Ring({
  arcs,
  size,
  thickness,
  hasRoundCaps,
  accessibilityLabel,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - thickness / 2,
    fill: 'none',
    strokeWidth: thickness,
  };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.surfaceMuted} />
        {arcs
          .filter(({ length }) => length > 0)
          .map(({ color, offset, length }) => (
            <Circle
              key={offset}
              {...circle}
              stroke={color}
              strokeDasharray={[length * circumference, circumference]}
              strokeLinecap={hasRoundCaps ? 'round' : 'butt'}
              transform={`rotate(${offset * 360 - 90} ${center} ${center})`}
            />
          ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content, { padding: thickness }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center', justifyContent: 'center' } });
