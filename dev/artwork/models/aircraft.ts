import { COLORS, type ModelColors } from '../colors';
import { createStripe, GRILLE, LAMP, PANE, PORTHOLE } from '../decals';
import type { Point } from '../geometry';
import {
  createBrick,
  createCylinder,
  createDome,
  createRoundBrick,
  createTile,
  createWedge,
  listCirclePoints,
  revolveProfile,
  type Part,
} from '../parts';

const { charcoal, grey, navy, silver, slate, stone, water, white } = COLORS;

/** Creates a plate with `outline` and its mirror image across y = 0. */
function createWings(outline: Point[], z: number, color: string): Part[] {
  return [-1, 1].map((side) =>
    createWedge(
      outline.map(([x, y]) => [x, y * side]),
      z,
      0.4,
      color,
    ),
  );
}

export function buildSpaceship({ primary, accent }: ModelColors): Part[] {
  return [
    ...createWings(
      [
        [0, 1.5],
        [8, 1.5],
        [3, 6.5],
        [0, 6.5],
      ],
      1.8,
      slate,
    ),
    ...[-7.5, 6.5].flatMap((y) => [
      createBrick([-0.5, y, 1.8], [4, 1, 0.8], primary),
      createCylinder('x', [3.5, y + 0.5, 2.2], [0.18, 2], stone),
      createCylinder('x', [5.5, y + 0.5, 2.2], [0.3, 0.8, 0.1], accent),
    ]),
    ...[-2.5, 2.5].flatMap((y) => [
      createCylinder('x', [-2.2, y, 3.1], [0.1, 1.7, 0.7], water),
      createCylinder('x', [-0.5, y, 3.1], [0.9, 3], white),
      createCylinder('x', [2.5, y, 3.1], [0.9, 0.7], primary),
      createCylinder('x', [3.2, y, 3.1], [0.62, 0.08], charcoal),
    ]),
    createBrick([0, -1.5, 1.6], [8, 3, 1.7], white, { front: [createStripe(primary)] }),
    createWedge(
      [
        [8, -1.5],
        [13, -0.6],
        [13, 0.6],
        [8, 1.5],
      ],
      1.6,
      0.9,
      white,
    ),
    createWedge(
      [
        [8, -1.5],
        [12, -0.78],
        [12, 0.78],
        [8, 1.5],
      ],
      2.5,
      0.5,
      primary,
    ),
    createBrick([0, -1, 3.3], [4, 2, 1], primary),
    createTile([4, -1.1, 3.3], [4, 2.2, 1.1], water, { inset: [0, 2, 0.3, 0.3], right: [PANE] }),
    createTile([0, -0.2, 4.3], [2.6, 0.4, 2], white, {
      inset: [-0.6, 2.2, 0, 0],
      front: [createStripe(primary)],
    }),
  ];
}

export function buildCruiser({ primary, accent }: ModelColors): Part[] {
  return [
    ...createWings(
      [
        [1, 2],
        [6, 2],
        [4, 4],
        [1, 4],
      ],
      2.2,
      slate,
    ),
    ...[-5, 5].flatMap((y) => [
      createCylinder('x', [-2.4, y, 2.5], [0.1, 1.9, 0.8], water),
      createCylinder('x', [-0.5, y, 2.5], [1, 5], grey),
      createCylinder('x', [4.5, y, 2.5], [1, 0.8], primary),
      createCylinder('x', [5.3, y, 2.5], [1, 1.2, 0.45], slate),
    ]),
    createBrick([0, -2, 1.6], [9, 4, 2], stone, {
      front: Array.from({ length: 7 }, () => PORTHOLE),
    }),
    createWedge(
      [
        [9, -3],
        [12, -3],
        [14, -1],
        [14, 1],
        [12, 3],
        [9, 3],
      ],
      1.6,
      0.7,
      slate,
    ),
    createWedge(
      [
        [9, -3],
        [12, -3],
        [14, -1],
        [14, 1],
        [12, 3],
        [9, 3],
      ],
      2.3,
      0.8,
      grey,
    ),
    createBrick([9, -1, 3.1], [4, 2, 0.5], primary, { inset: [0, 1, 0, 0] }),
    createBrick([0, -1.5, 3.6], [6, 3, 1.1], silver, {
      inset: [0, 1, 0, 0],
      front: [createStripe(primary)],
      right: [GRILLE],
    }),
    createTile([1, -1, 4.7], [2.4, 2, 1.1], navy, { front: [PANE, PANE], right: [PANE] }),
    createBrick([0.7, -1.5, 5.8], [3, 3, 0.4], primary),
    createRoundBrick([1.2, -1, 6.2], [0.1, 1.6], stone),
    createDome([7.5, 0, 3.6], [0.8, 0.8], accent),
  ];
}

export function buildSaucer({ primary, accent }: ModelColors): Part[] {
  return [
    createWedge(listCirclePoints([0, 0], 5.4, 8), 1.6, 0.8, slate),
    createWedge(listCirclePoints([0, 0], 5.4, 8), 2.4, 0.6, stone),
    createWedge(listCirclePoints([0, 0], 3.3, 8), 3, 0.5, primary),
    createWedge(listCirclePoints([0, 0], 3.3, 8), 3.5, 0.5, grey),
    createRoundBrick([0, 0, 4], [1.5, 0.4], slate),
    createDome([0, 0, 4.4], [1.3, 1.4], water),
    createBrick([5, -1.5, 1.6], [3.6, 3, 0.9], primary, { right: [LAMP, LAMP] }),
    createTile([5, -1.3, 2.5], [3.3, 2.6, 1], navy, {
      inset: [0, 1.3, 0.3, 0.3],
      front: [PANE],
      right: [PANE],
    }),
    createBrick([3.1, -1, 3], [1.9, 2, 0.5], slate),
    createBrick([3.1, -1, 3.5], [3.9, 2, 0.3], white),
    ...[-6, 6].flatMap((y) => [
      createCylinder('x', [-5.2, y, 2.5], [0.1, 2, 0.8], water),
      createCylinder('x', [-3.2, y, 2.5], [1, 4.4], white),
      createCylinder('x', [1.2, y, 2.5], [1, 0.9], primary),
      createCylinder('x', [2.1, y, 2.5], [0.7, 0.6, 0.3], accent),
    ]),
  ];
}

export function buildRocket({ primary, secondary, accent }: ModelColors): Part[] {
  return [
    createBrick([0, 0, 0], [9, 9, 0.5], stone),
    ...[0.5, 2.5, 4.5, 6.5].flatMap((z) => [
      createTile([0.2, 6.2, z], [1.6, 1.6, 1.7], secondary, { front: [PANE], right: [PANE] }),
      createBrick([0, 6, z + 1.7], [2, 2, 0.3], silver),
    ]),
    createRoundBrick([5, 4, 0.5], [1.4, 1, 1], charcoal),
    createTile([1.8, 3.8, 0.5], [1.6, 0.4, 4], primary, { inset: [1.5, 0, 0, 0] }),
    createTile([4.8, 0.8, 0.5], [0.4, 1.6, 4], primary, { inset: [0, 0, 1.5, 0] }),
    createRoundBrick([5, 4, 1.5], [1.6, 3], white),
    createRoundBrick([5, 4, 4.5], [1.6, 0.9], primary),
    createRoundBrick([5, 4, 5.4], [1.6, 4], white),
    revolveProfile(
      'z',
      [5, 4, 9.4],
      [
        [0, 1.6],
        [0.9, 1.45],
        [1.8, 1.1],
        [2.7, 0.6],
        [3.4, 0.08],
      ],
      primary,
    ),
    createCylinder('y', [5, 5.5, 7.6], [0.8, 0.25], accent),
    createCylinder('y', [5, 5.75, 7.6], [0.55, 0.04], navy),
    createTile([6.6, 3.8, 0.5], [1.6, 0.4, 4], primary, { inset: [0, 1.5, 0, 0] }),
    createTile([4.8, 5.6, 0.5], [0.4, 1.6, 4], primary, { inset: [0, 0, 0, 1.5] }),
  ];
}

export function buildPlane({ primary, accent }: ModelColors): Part[] {
  return [
    ...createWings(
      [
        [5, 1.5],
        [9, 1.5],
        [8, 6.5],
        [5, 6.5],
      ],
      2,
      primary,
    ),
    ...createWings(
      [
        [5, 6.5],
        [8, 6.5],
        [7.8, 7.5],
        [5, 7.5],
      ],
      2,
      white,
    ),
    ...createWings(
      [
        [-1, 0.7],
        [1.4, 0.7],
        [0.6, 3.2],
        [-1, 3.2],
      ],
      2.9,
      primary,
    ),
    createBrick([-1, -0.7, 2.4], [5, 1.4, 1.3], white),
    createTile([-1, -0.2, 3.7], [2.6, 0.4, 2.4], primary, {
      inset: [-0.3, 1.7, 0, 0],
      front: [createStripe(white)],
    }),
    createBrick([4, -1.5, 1.8], [7, 3, 2], white, { front: [createStripe(accent)] }),
    createTile([4.6, -1.3, 3.8], [4.2, 2.6, 1.2], navy, {
      inset: [0.9, 1.3, 0.3, 0.3],
      front: [PANE, PANE],
      right: [PANE],
    }),
    createBrick([5.5, -1, 5], [2, 2, 0.3], primary),
    createCylinder('x', [11, 0, 2.8], [1.25, 1, 1], primary),
    createTile([12, -2, 0.9], [0.12, 0.7, 3.8], charcoal, { inset: [0, 0, 3.3, -3.3] }),
    createTile([12, 1.3, 0.9], [0.12, 0.7, 3.8], charcoal, { inset: [0, 0, -3.3, 3.3] }),
    createCylinder('x', [12.12, 0, 2.8], [0.5, 0.8, 0.1], accent),
  ];
}
