import { COLORS, type ModelColors } from '../colors';
import { BLANK, createRoundel, EYE, GRILLE, LAMP, SMILE } from '../decals';
import {
  createBrick,
  createCylinder,
  createDome,
  createRoundBrick,
  createTile,
  type Part,
} from '../parts';
import { createShrub } from './assemblies';

const { brown, charcoal, cream, grass, ink, pink, silver, stone, tan, white } = COLORS;

export function buildRobot({ primary, secondary, accent }: ModelColors): Part[] {
  return [
    ...[0, 3].flatMap((x) => [
      createBrick([x, 0, 0], [2, 4, 1], primary, { inset: [0, 0, 0, 1] }),
      createBrick([x + 0.25, 0.5, 1], [1.5, 1.5, 2.2], silver),
    ]),
    createTile([0.2, 0, 3.2], [4.6, 3, 1], charcoal, { front: [LAMP, LAMP, LAMP] }),
    createBrick([-0.5, -0.3, 4.2], [6, 3.6, 3.4], primary, { front: [createRoundel(accent)] }),
    ...[-2.3, 5.5].flatMap((x) => [
      createBrick([x, 0.5, 6.2], [1.8, 2, 1.3], secondary),
      createTile([x + 0.3, 0.9, 5.2], [1.2, 1.2, 1], stone),
      createBrick([x + 0.15, 0.7, 4], [1.5, 3.2, 1.2], silver),
      createCylinder('y', [x + 0.9, 3.9, 4.6], [0.75, 0.9], secondary),
      createCylinder('y', [x + 0.9, 4.8, 4.6], [0.4, 0.05], charcoal),
    ]),
    createRoundBrick([2.5, 1.5, 7.6], [0.9, 0.5], charcoal),
    createTile([0.5, 0, 8.1], [4, 3, 1], silver, { front: [BLANK, GRILLE, BLANK] }),
    createBrick([0.5, 0, 9.1], [4, 3, 1.8], silver, { front: [EYE, EYE] }),
    createCylinder('x', [4.5, 1.5, 9.5], [0.7, 0.4], secondary),
    createRoundBrick([2.5, 1.5, 10.9], [0.12, 1.3], charcoal),
    createDome([2.5, 1.5, 12.2], [0.42, 0.6], accent),
  ];
}

export function buildDinosaur({ primary, accent }: ModelColors): Part[] {
  return [
    createBrick([0, -1.5, 0], [11, 7, 0.4], grass),
    ...[3, 7].flatMap((x) =>
      [0, 2.6].map((y) => createBrick([x, y, 0.4], [1.8, 1.4, 1.8], primary)),
    ),
    createTile([3, 0, 2.2], [6, 4, 0.5], cream),
    createBrick([3, 0, 2.7], [6, 4, 2.4], primary, { inset: [0.8, 0, 0, 0] }),
    createTile([1.6, 1, 2.4], [1.4, 2, 1.2], primary, { inset: [-1.6, 0, 0, 0] }),
    createTile([0, 1.4, 3.6], [1.4, 1.2, 1.5], primary, { inset: [-0.9, 2, 0.3, 0.3] }),
    ...[3.9, 5.4].map((x) =>
      createTile([x, 1.7, 5.1], [1.4, 0.6, 1.3], accent, { inset: [0.65, 0.65, 0, 0] }),
    ),
    createBrick([7, 1, 5.1], [2, 2, 3], primary),
    createTile([6.6, 0.5, 8.1], [4.8, 3, 0.6], cream),
    createBrick([6.6, 0.5, 8.7], [3, 3, 2.2], primary, { front: [EYE] }),
    createBrick([9.6, 0.5, 8.7], [2, 3, 1.15], primary),
    createTile([6.9, 1.7, 10.9], [1.4, 0.6, 1.1], accent, { inset: [0.65, 0.65, 0, 0] }),
    ...createShrub([10.5, 4, 0.4], white),
    ...createShrub([0.5, 5, 0.4], pink),
  ];
}

export function buildDog({ primary, secondary, accent }: ModelColors): Part[] {
  return [
    createBrick([-2, -2, 0], [8, 10, 0.4], primary),
    ...[0, 4.6].flatMap((y) =>
      [0, 2.6].flatMap((x) => [
        createTile([x, y, 0.4], [1.4, 1.8, 0.6], white),
        createTile([x, y, 1], [1.4, 1.4, 1.2], tan),
      ]),
    ),
    createBrick([0, 0, 2.2], [4, 1, 2.4], tan),
    createBrick([0, 1, 2.2], [4, 2, 2.4], brown),
    createBrick([0, 3, 2.2], [4, 3, 2.4], tan),
    createBrick([1.5, 0, 4.6], [1, 1, 2], white, { inset: [0, 0, -1, 1] }),
    createTile([0.3, 3.3, 4.6], [3.4, 3, 0.6], secondary),
    createBrick([0, 3.5, 5.2], [4, 3, 1.4], tan),
    createBrick([0, 3.5, 6.6], [4, 3, 2], tan, { front: [EYE, EYE] }),
    createTile([0.8, 6.5, 5.2], [2.4, 1.2, 1.4], white, { front: [SMILE] }),
    createTile([1.5, 7.2, 6.3], [1, 0.65, 0.5], ink),
    ...[-0.8, 4].map((x) => createBrick([x, 4, 6.2], [0.8, 2, 2.7], brown)),
    createRoundBrick([5.3, 6.5, 0.4], [0.6, 0.5], accent),
  ];
}
