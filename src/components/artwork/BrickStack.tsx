import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { drawBricks, type Brick } from './brickGeometry';

type Props = {
  bricks: readonly Brick[];
  /** The height, and the width too unless `isFullWidth`. */
  size: number;
  isFullWidth?: boolean;
};

export function BrickStack({ bricks, size, isFullWidth }: Props): ReactElement {
  const { viewBox, paths } = drawBricks(bricks);
  return (
    <Svg aria-hidden width={isFullWidth ? '100%' : size} height={size} viewBox={viewBox}>
      {paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </Svg>
  );
}
