import { BRICK_COLORS } from '@/theme/colors';

import type { Brick } from './brickGeometry';
import { darkenColor } from './mixColors';

const { blue, yellow, red, green, white } = BRICK_COLORS;

type Placement = readonly [x: number, y: number, level: number, width: number, depth: number];

function placeBrick([x, y, level, width, depth]: Placement, color: string): Brick {
  return { x, y, level, width, depth, color };
}

const TOWER_PITCH = 2.25;

/** The `index`-th tower of a row. Alternate bricks are darker, so that each one shows. */
function buildTower(index: number, brickCount: number, color: string): Brick[] {
  const offset = index * TOWER_PITCH;
  return Array.from({ length: brickCount }, (_, level) =>
    placeBrick(
      [offset, -offset, level, 2, 2],
      (brickCount - level) % 2 === 0 ? darkenColor(color, 0.09) : color,
    ),
  );
}

export const BRICK_SCENES = {
  stack: [
    placeBrick([0, 0, 0, 4, 4], blue),
    placeBrick([0, 0, 1, 3, 2], yellow),
    placeBrick([0, 2, 1, 2, 2], yellow),
    placeBrick([0, 0, 2, 2, 2], white),
  ],
  scattered: [
    placeBrick([0, 0, 0, 3, 2], blue),
    placeBrick([4, 1, 0, 1, 2], red),
    placeBrick([1.5, 3.2, 0, 2, 2], yellow),
  ],
  /** Four rising towers, like a bar chart. */
  growth: [
    ...buildTower(0, 1, white),
    ...buildTower(1, 2, red),
    ...buildTower(2, 4, green),
    ...buildTower(3, 7, yellow),
  ],
  /** Three rising steps: the app's mark. */
  logo: [
    placeBrick([0, 0, 0, 2, 3], white),
    placeBrick([0, 0, 1, 2, 2], red),
    placeBrick([0, 0, 2, 2, 1], yellow),
  ],
};
