import { COLORS } from '../colors';
import type { Vector } from '../geometry';
import {
  createBrick,
  createCylinder,
  createDome,
  createRoundBrick,
  createTile,
  type Part,
} from '../parts';

const { brown, charcoal, darkGreen, green, lime, silver, stone, white } = COLORS;

export function createPine([x, y, z]: Vector): Part[] {
  return [
    createRoundBrick([x, y, z], [0.3, 0.7], brown),
    createRoundBrick([x, y, z + 0.7], [1.2, 1.1, 0.6], darkGreen),
    createRoundBrick([x, y, z + 1.8], [0.95, 1, 0.4], green),
    createRoundBrick([x, y, z + 2.8], [0.68, 1.2, 0.05], green),
  ];
}

export function createShrub([x, y, z]: Vector, flowerColor: string): Part[] {
  return [
    createRoundBrick([x, y, z], [0.5, 0.5], lime),
    createRoundBrick([x, y, z + 0.5], [0.46, 0.3], flowerColor),
  ];
}

export function createStreetLamp([x, y, z]: Vector): Part[] {
  return [
    createRoundBrick([x, y, z], [0.34, 0.6, 0.14], charcoal),
    createRoundBrick([x, y, z + 0.6], [0.12, 2], charcoal),
    createRoundBrick([x, y, z + 2.6], [0.24, 0.6, 0.38], '#FFE38A'),
    createDome([x, y, z + 3.2], [0.44, 0.35], charcoal),
  ];
}

export function createFlag([x, y, z]: Vector, color: string): Part[] {
  return [
    createRoundBrick([x, y, z], [0.08, 1.8], charcoal),
    createTile([x + 0.08, y - 0.05, z + 0.9], [1.4, 0.1, 0.85], color),
  ];
}

/** Creates a striped awning on a wall that faces +y. */
export function createAwning([x, y, z]: Vector, width: number, color: string): Part[] {
  const stripeCount = 5;
  const stripeWidth = width / stripeCount;
  return Array.from({ length: stripeCount }, (_, index) => {
    const stripeColor = index % 2 === 0 ? color : white;
    const stripeX = x + index * stripeWidth;
    return [
      createTile([stripeX, y, z], [stripeWidth, 1, 0.25], stripeColor),
      createTile([stripeX, y, z + 0.25], [stripeWidth, 1, 0.6], stripeColor, {
        inset: [0, 0, 0, 1],
      }),
    ];
  }).flat();
}

/** Creates both wheels of a body that spans `y` from 0 to `bodyWidth`. List them before the body. */
export function createAxle(
  x: number,
  bodyWidth: number,
  radius: number,
  hubColor: string = silver,
): Part[] {
  return [
    createCylinder('y', [x, -0.3, radius], [radius, 1], charcoal),
    createCylinder('y', [x, bodyWidth - 0.7, radius], [radius, 0.7], charcoal),
    createCylinder('y', [x, bodyWidth, radius], [radius, 0.3], charcoal),
    createCylinder('y', [x, bodyWidth + 0.3, radius], [radius * 0.6, 0.05], hubColor),
    createCylinder('y', [x, bodyWidth + 0.35, radius], [radius * 0.24, 0.12], stone),
  ];
}

/** Creates the parapet of a square tower three studs wide. */
export function createBattlement([x, y, z]: Vector, color: string): Part[] {
  const offsets = [-0.2, 2.2];
  return [
    createBrick([x - 0.2, y - 0.2, z], [3.4, 3.4, 0.5], color),
    ...offsets.flatMap((offsetX) =>
      offsets.map((offsetY) =>
        createBrick([x + offsetX, y + offsetY, z + 0.5], [1, 1, 0.8], color),
      ),
    ),
  ];
}
