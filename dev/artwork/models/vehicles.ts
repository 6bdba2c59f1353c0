import { COLORS, type ModelColors } from '../colors';
import { createRoundel, createStripe, GRILLE, LAMP, PANE, PORTHOLE, LIT_WINDOW } from '../decals';
import {
  createBrick,
  createCylinder,
  createDome,
  createRoundBrick,
  createTile,
  createWedge,
  type Part,
} from '../parts';
import { createAxle, createFlag } from './assemblies';

const { brown, charcoal, cream, darkBrown, navy, silver, stone, tan, water, white, yellow } =
  COLORS;

export function buildCar({ primary }: ModelColors): Part[] {
  return [
    ...createAxle(2.2, 5, 1.15),
    ...createAxle(8.7, 5, 1.15),
    createTile([0, 0, 0.7], [11, 5, 0.5], charcoal),
    createTile([0, 0, 1.2], [11, 5, 1.4], primary, { right: [LAMP, GRILLE, LAMP] }),
    createBrick([0, 0, 2.6], [2, 5, 0.3], primary),
    createTile([2, 0, 2.6], [6, 5, 0.3], primary),
    createTile([2, 0.2, 2.9], [6, 4.6, 1.7], navy, {
      inset: [0.6, 1.4, 0.3, 0.3],
      front: [PANE, PANE],
      right: [PANE],
    }),
    createBrick([2.6, 0.5, 4.6], [4, 4, 0.35], white),
    createBrick([8, 0, 2.6], [3, 2, 0.3], primary),
    createTile([8, 2, 2.6], [3, 1, 0.3], white),
    createBrick([8, 3, 2.6], [3, 2, 0.3], primary),
    createTile([11, -0.1, 0.7], [0.4, 5.2, 0.5], silver),
  ];
}

export function buildRacer({ primary, accent }: ModelColors): Part[] {
  return [
    ...createAxle(2.2, 5, 1.1, accent),
    ...createAxle(9, 5, 1, accent),
    createTile([0, 0, 0.45], [12.4, 5, 0.3], charcoal),
    createTile([0, 0, 0.75], [12, 5, 0.75], primary, { right: [LAMP, GRILLE, GRILLE, LAMP] }),
    createBrick([0, 0, 1.5], [9, 5, 0.9], primary, { front: [createStripe(white)] }),
    createTile([9, 0, 1.5], [3, 1.9, 0.9], primary, { inset: [0, 3, 0, 0] }),
    createTile([9, 1.9, 1.5], [3, 1.2, 0.9], white, { inset: [0, 3, 0, 0] }),
    createTile([9, 3.1, 1.5], [3, 1.9, 0.9], primary, { inset: [0, 3, 0, 0] }),
    createTile([3, 0.5, 2.4], [6, 4, 1.2], navy, { inset: [1, 2, 0.5, 0.5], right: [PANE] }),
    createBrick([4, 1, 3.6], [3, 3, 0.25], primary),
    createTile([0.3, 1, 2.4], [0.5, 0.4, 1], charcoal),
    createTile([0.3, 3.6, 2.4], [0.5, 0.4, 1], charcoal),
    createBrick([-0.2, 0, 3.4], [1.3, 5, 0.3], white),
  ];
}

export function buildTruck({ primary, secondary, accent }: ModelColors): Part[] {
  return [
    ...[1.6, 4.1, 10].flatMap((x) => createAxle(x, 4, 1.1)),
    createTile([0, 0, 0.9], [12, 4, 0.7], charcoal),
    createTile([0, 0, 1.6], [8, 4, 0.9], secondary),
    createBrick([0, 0, 2.5], [8, 4, 3.8], white, { front: [createRoundel(primary)] }),
    createTile([8.4, 0, 1.6], [3.6, 4, 1.7], primary, {
      front: [createStripe(white)],
      right: [LAMP, GRILLE, LAMP],
    }),
    createTile([8.4, 0, 3.3], [3.6, 4, 1.7], primary, {
      inset: [0, 0.6, 0, 0],
      front: [PANE],
      right: [PANE],
    }),
    createBrick([8.4, 0, 5], [3, 4, 0.35], primary),
    createRoundBrick([10.9, 0.5, 5.35], [0.42, 0.4], accent),
    createRoundBrick([10.9, 3.5, 5.35], [0.42, 0.4], accent),
    createTile([12, -0.1, 0.9], [0.4, 4.2, 0.7], silver),
  ];
}

export function buildDigger({ primary, accent }: ModelColors): Part[] {
  return [
    ...[1.2, 4.6].flatMap((x) => createAxle(x, 5, 1.4, accent)),
    createTile([0, 0, 1.1], [6, 5, 1.5], charcoal),
    createBrick([-1, 0, 2.6], [7, 5, 1.5], primary, {
      front: [createStripe(white)],
      right: [LAMP, GRILLE, LAMP],
    }),
    createTile([2.6, 2, 4.1], [3.4, 3, 2.2], navy, {
      inset: [0, 0.5, 0, 0],
      front: [PANE],
      right: [PANE],
    }),
    createBrick([2.5, 2, 6.3], [3, 3, 0.4], white),
    createRoundBrick([0.5, 1.5, 4.1], [0.28, 1.8], stone),
    createBrick([4, 0.5, 4.1], [1.8, 1.2, 5.4], primary, { inset: [4.6, -4.2, 0, 0] }),
    createTile([11.2, 0.6, 3.6], [0.9, 1, 5.9], primary, { inset: [-2, 1.6, 0, 0] }),
    createCylinder('y', [9.3, 1.7, 8.8], [0.45, 0.15], silver),
    createTile([10.8, -0.4, 1.9], [1, 3, 1.7], stone, { inset: [-1.2, -0.9, 0, 0] }),
  ];
}

export function buildTrain({ primary, secondary }: ModelColors): Part[] {
  return [
    ...[-0.5, 1.5, 3.5, 5.5, 7.5, 9.5, 11.5].map((x) =>
      createTile([x, -1, -0.6], [1, 6.2, 0.3], tan),
    ),
    createTile([-1, -0.2, -0.3], [14, 0.5, 0.3], stone),
    createTile([-1, 3.8, -0.3], [14, 0.5, 0.3], stone),
    ...createAxle(2, 4, 1.45, secondary),
    ...[5.2, 7.3, 9.4].flatMap((x) => createAxle(x, 4, 0.95, secondary)),
    createTile([0, 0, 1], [10.6, 4, 1], charcoal),
    createTile([10.6, 0, 0.4], [1.6, 4, 1.6], secondary, { inset: [0, 1.4, 0, 0] }),
    createBrick([0, 0, 2], [4, 4, 2.2], primary, { front: [createStripe(yellow)] }),
    createTile([0, 0, 4.2], [4, 4, 2], primary, { front: [PANE, PANE], right: [PANE, PANE] }),
    createBrick([-0.5, -0.2, 6.2], [5, 4.4, 0.4], charcoal),
    ...[4, 6.3].flatMap((x) => [
      createCylinder('x', [x, 2, 3.6], [1.6, 2], primary),
      createCylinder('x', [x + 2, 2, 3.6], [1.6, 0.3], yellow),
    ]),
    createCylinder('x', [8.6, 2, 3.6], [1.6, 1.7], charcoal),
    createCylinder('x', [10.3, 2, 3.6], [1.15, 0.2], silver),
    createCylinder('x', [10.5, 2, 3.6], [0.5, 0.3], yellow),
    createDome([7.2, 2, 5.1], [0.65, 1], yellow),
    createRoundBrick([9.4, 2, 5.1], [0.48, 1.6, 0.8], charcoal),
    createRoundBrick([9.4, 2, 6.7], [0.84, 0.35], secondary),
  ];
}

function createMast(x: number, height: number, sailColor: string, flagColor: string): Part[] {
  const sailHeight = (height - 2) / 2;
  return [
    createRoundBrick([x, 4, 2.8], [0.2, height], darkBrown),
    createTile([x - 2.1, 4.3, 4.6], [4.2, 0.15, sailHeight], cream, {
      inset: [0.3, 0.3, 0, 0],
      front: [createRoundel(sailColor)],
    }),
    createTile([x - 1.7, 4.3, 4.9 + sailHeight], [3.4, 0.15, sailHeight - 0.6], cream, {
      inset: [0.5, 0.5, 0, 0],
      front: [createStripe(sailColor)],
    }),
    ...createFlag([x, 4, 2.2 + height], flagColor),
  ];
}

export function buildShip({ primary, secondary }: ModelColors): Part[] {
  return [
    createBrick([0, 0.5, 0], [15, 7, 0.4], water),
    createBrick([1, 2, 0.4], [10, 4, 2], brown, {
      front: [PORTHOLE, PORTHOLE, PORTHOLE, PORTHOLE, PORTHOLE],
    }),
    createWedge(
      [
        [11, 2],
        [13, 2.7],
        [14.4, 4],
        [13, 5.3],
        [11, 6],
      ],
      0.4,
      2,
      brown,
    ),
    createWedge(
      [
        [11, 1.8],
        [13.2, 2.5],
        [14.9, 4],
        [13.2, 5.5],
        [11, 6.2],
      ],
      2.4,
      0.6,
      primary,
    ),
    createTile([0.8, 1.8, 2.4], [10.2, 0.7, 0.6], primary),
    createBrick([0.8, 2.5, 2.4], [10.2, 3, 0.4], tan),
    createTile([0.8, 5.5, 2.4], [10.2, 0.7, 0.6], primary),
    createTile([0.8, 2, 3], [2.8, 4, 1.5], brown, { front: [LIT_WINDOW, LIT_WINDOW] }),
    createBrick([0.6, 1.8, 4.5], [3.1, 4.4, 0.4], primary),
    ...createMast(6.2, 9.4, primary, secondary),
    ...createMast(10.8, 8, primary, secondary),
  ];
}
