import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { drawBricks, type Brick } from './brickGeometry';

type Props = {
  bricks: readonly Brick[];
  /** The side of a square, or `100%` to fill the parent. */
  size: number | '100%';
};

export function BrickStack({ bricks, size }: Props): ReactElement {
  const { viewBox, paths } = drawBricks(bricks);
  return (
    <Svg aria-hidden width={size} height={size} viewBox={viewBox}>
      {paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </Svg>
  );
}
