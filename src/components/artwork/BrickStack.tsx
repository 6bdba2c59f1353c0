import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { drawBricks, type Brick } from './brickGeometry';

/** Draws `bricks` centred in a square of `size` points. */
export function BrickStack({
  bricks,
  size,
}: {
  bricks: readonly Brick[];
  size: number;
}): ReactElement {
  const { viewBox, paths } = drawBricks(bricks);
  return (
    <Svg aria-hidden width={size} height={size} viewBox={viewBox}>
      {paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </Svg>
  );
}
