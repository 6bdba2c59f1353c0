import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BRICK_COLORS } from '@/theme';

import { darkenColor, lightenColor } from './mixColors';

const SKIN = BRICK_COLORS.yellow;
const LEGS = BRICK_COLORS.slate;

/** A simple figure with a torso of `color`, centred in a square of `size` points. */
export function MinifigFigure({
  color = BRICK_COLORS.blue,
  size = 88,
}: {
  color?: string;
  size?: number;
}): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 88">
      <Path d="M27 2q0-2 2-2h6q2 0 2 2v26H27Z" fill={darkenColor(SKIN, 0.14)} />
      <Path d="M26 4h12q6 0 6 6v9q0 6-6 6H26q-6 0-6-6v-9q0-6 6-6Z" fill={SKIN} />
      <Path
        d="M27.5 12v1M36.5 12v1M27.5 18q4.5 3.6 9 0"
        fill="none"
        stroke={BRICK_COLORS.charcoal}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      <Path
        d="M7 59.5a4 4 0 1 1 5.5 0.5M57 59.5a4 4 0 1 0-5.5 0.5"
        fill="none"
        stroke={SKIN}
        strokeWidth={3.2}
        strokeLinecap="round"
      />
      <Path
        d="M18 33q-5 5-7 15M46 33q5 5 7 15"
        fill="none"
        stroke={darkenColor(color, 0.18)}
        strokeWidth={8.5}
        strokeLinecap="round"
      />
      <Path d="M22 27h20q3 0 3.4 3L48 55H16l2.6-25q0.4-3 3.4-3Z" fill={color} />
      <Path d="M26 27h12l-6 8ZM36 39h6v2.5h-6Z" fill={lightenColor(color, 0.6)} />
      <Path d="M16.5 60H31v22H16.5ZM33 60h14.5v22H33Z" fill={LEGS} />
      <Path
        d="M16.5 55h31v5.5H34V69h-4v-8.5H16.5ZM17 80h14v8H15v-6q0-2 2-2ZM33 80h14q2 0 2 2v6H33Z"
        fill={darkenColor(LEGS, 0.22)}
      />
    </Svg>
  );
}
