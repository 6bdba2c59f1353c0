import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

type Props = { color: string; opacity?: number };

/** The fixed outline of a forecast chart. It fills its parent. */
export function ForecastIllustration({ color, opacity = 1 }: Props): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 300 96" preserveAspectRatio="none">
      <Path d="M150 52Q200 20 300 2V82Q200 72 150 52Z" fill={color} opacity={opacity * 0.22} />
      <G fill="none" stroke={color} strokeWidth={2.5} opacity={opacity}>
        <Path d="M0 84C30 70 44 82 72 70S120 66 150 52" />
        <Path d="M150 52L300 38" strokeDasharray="5 5" />
      </G>
    </Svg>
  );
}
