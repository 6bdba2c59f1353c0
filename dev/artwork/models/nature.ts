import { lightenColor } from '@/components/artwork/mixColors';

import { COLORS, type ModelColors } from '../colors';
import type { Vector } from '../geometry';
import {
  createBrick,
  createCylinder,
  createRoundBrick,
  createTile,
  createWedge,
  listCirclePoints,
  type Part,
} from '../parts';
import { createShrub } from './assemblies';

const { brown, darkBrown, darkGreen, grass, green, lime, pink, tan, white, yellow } = COLORS;

export function buildTree({ primary, accent }: ModelColors): Part[] {
  const fruitPositions: Vector[] = [
    [1.5, 8.5, 6.8],
    [3.5, 7.5, 6.8],
    [8.5, 1.5, 7.4],
    [7.5, 3.5, 7.4],
    [5.5, 5.5, 9.2],
    [1.5, 4.5, 9.2],
    [3.5, 2.5, 10.2],
  ];
  return [
    createWedge(listCirclePoints([4, 4], 4.4, 8), 0, 0.5, grass),
    createTile([2.4, 2.4, 0.5], [3.2, 3.2, 1], brown, { inset: [0.6, 0.6, 0.6, 0.6] }),
    createBrick([3, 3, 1.5], [2, 2, 5.9], brown),
    createTile([3, 5, 3.4], [1, 0.8, 1.8], brown, { inset: [0, 0, 1, -1.6] }),
    createTile([5, 3, 3.8], [0.8, 1, 2], brown, { inset: [1, -1.6, 0, 0] }),
    createBrick([0, 5, 5.2], [5, 5, 0.8], darkGreen),
    createBrick([1, 6, 6], [3, 3, 0.8], lime),
    createBrick([5, 0, 5.8], [5, 5, 0.8], darkGreen),
    createBrick([6, 1, 6.6], [3, 3, 0.8], lime),
    createBrick([0.5, 0.5, 7.4], [6, 6, 0.9], darkGreen),
    createBrick([1, 1, 8.3], [5, 5, 0.9], green),
    createBrick([2, 2, 9.2], [3, 3, 1], lime),
    ...fruitPositions.map((position) => createRoundBrick(position, [0.48, 0.45], primary)),
    ...createShrub([2.5, 6.5, 0.5], accent),
    ...createShrub([6.5, 3.5, 0.5], white),
  ];
}

/** Creates a flower whose head faces +y, on a stem that rises from z = 4. */
function createFlower([x, y, z]: Vector, petalColor: string, centerColor: string): Part[] {
  return [
    createRoundBrick([x, y - 0.2, 4], [0.18, z - 4], green),
    ...listCirclePoints([x, z], 1.3, 6).map(([petalX, petalZ]) =>
      createCylinder('y', [petalX, y, petalZ], [0.74, 0.3], petalColor),
    ),
    createCylinder('y', [x, y + 0.3, z], [0.8, 0.3], centerColor),
    createCylinder('y', [x, y + 0.6, z], [0.34, 0.2], lightenColor(centerColor, 0.25)),
  ];
}

export function buildFlowers({ primary, secondary }: ModelColors): Part[] {
  return [
    createBrick([-3.5, -3.5, 0], [7, 7, 0.4], tan),
    createRoundBrick([0, 0, 0.4], [1.8, 2.8, 2.4], secondary),
    createCylinder('z', [0, 0, 3.2], [2.7, 0.75], secondary),
    createRoundBrick([0, 0, 3.95], [2.3, 0.05], darkBrown),
    ...createFlower([-0.7, -1, 10], primary, yellow),
    ...createFlower([1.9, -0.9, 7.9], pink, white),
    ...createFlower([-1.5, 1.4, 7.4], yellow, brown),
    createWedge(
      [
        [0.6, 0.6],
        [2, -0.3],
        [4.4, 0.4],
        [2.4, 1.5],
      ],
      4.5,
      0.3,
      lime,
    ),
    createWedge(
      [
        [0.2, 1],
        [1.2, 2.6],
        [0.2, 4.8],
        [-0.7, 2.8],
      ],
      4.1,
      0.3,
      green,
    ),
  ];
}
