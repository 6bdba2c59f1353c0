import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

type Props = { lineColor: string; opacity?: number };

/** The fixed outline of a forecast chart. It stretches to fill its parent. */
export function ForecastIllustration({ lineColor, opacity = 1 }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 300 96" preserveAspectRatio="none">
      <Path d="M150 52Q200 20 300 2V82Q200 72 150 52Z" fill={colors.accent} opacity={opacity / 4} />
      <G fill="none" stroke={lineColor} strokeWidth={3} strokeLinecap="round" opacity={opacity}>
        <Path d="M0 84C30 70 44 82 72 70S120 66 150 52" vectorEffect="non-scaling-stroke" />
        <Path d="M150 52L300 38" strokeDasharray="3 8" vectorEffect="non-scaling-stroke" />
        <Path d="M150 52h0.1" strokeWidth={12} vectorEffect="non-scaling-stroke" />
      </G>
    </Svg>
  );
}
