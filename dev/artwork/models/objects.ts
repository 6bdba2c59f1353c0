import { COLORS, type ModelColors } from '../colors';
import { createRoundel, createStripe, LAMP, PAGE_EDGES, PANE } from '../decals';
import type { Vector } from '../geometry';
import {
  createBrick,
  createCylinder,
  createDome,
  createRoundBrick,
  createTile,
  type Part,
} from '../parts';

const { brown, cream, glass, lime, navy, stone, tan, white, yellow } = COLORS;

export function buildBricks({ primary, secondary, accent }: ModelColors): Part[] {
  return [
    createBrick([0, 0, 0], [4, 4, 1.15], primary),
    createBrick([0, 0, 1.15], [3, 2, 1.15], accent),
    createBrick([0, 0, 2.3], [2, 2, 1.15], secondary),
    createBrick([1, 5, 0], [2, 2, 0.4], lime),
    createBrick([5, 0.5, 0], [1, 2, 1.15], white),
    createRoundBrick([5.2, 4.8, 0], [0.5, 0.4], accent),
  ];
}

export function buildGift({ primary, accent }: ModelColors): Part[] {
  const segments = [
    [0, 3],
    [3, 1],
    [4, 3],
  ] as const;
  return [
    createBrick([0.3, 0.3, 0], [6.4, 6.4, 3.6], primary),
    createTile([3, 6.7, 0], [1, 0.08, 3.6], accent),
    createTile([6.7, 3, 0], [0.08, 1, 3.6], accent),
    ...segments.flatMap(([x, width]) =>
      segments.map(([y, depth]) =>
        width === 1 || depth === 1
          ? createTile([x, y, 3.6], [width, depth, 1.1], accent)
          : createBrick([x, y, 3.6], [width, depth, 1.1], primary),
      ),
    ),
    createTile([2.2, 3, 4.7], [0.8, 1, 1.6], accent, { inset: [-1.2, 0.6, -0.3, -0.3] }),
    createTile([3, 2.2, 4.7], [1, 0.8, 1.6], accent, { inset: [-0.3, -0.3, -1.2, 0.6] }),
    createRoundBrick([3.5, 3.5, 4.7], [0.7, 1], accent),
  ];
}

function createBook([x, y, z]: Vector, [width, depth]: [number, number], color: string): Part[] {
  return [
    createTile([x, y, z], [width, depth, 0.3], color),
    createTile([x + 0.3, y + 0.3, z + 0.3], [width - 0.55, depth - 0.7, 1.1], white, {
      right: [PAGE_EDGES],
    }),
    createTile([x, y + depth - 0.4, z + 0.3], [width, 0.4, 1.1], color, {
      front: [color, cream, cream, color].map(createStripe),
    }),
    createBrick([x, y, z + 1.4], [width, depth, 0.3], color),
  ];
}

export function buildBooks({ primary, secondary, accent }: ModelColors): Part[] {
  return [
    ...createBook([0, 0, 0], [9, 7], secondary),
    ...createBook([0.8, 0.2, 1.7], [8, 6], accent),
    ...createBook([0.5, 0.6, 3.4], [7, 5], primary),
  ];
}

/** A sun over two hills, top row first. Each character is the colour of one stud. */
const MOSAIC_ROWS = [
  '.........',
  '.ww...oo.',
  '......oo.',
  '...a.....',
  '..aaa..b.',
  '.aaaaabbb',
  'aaaaabbbb',
];

export function buildMosaic({ primary, secondary }: ModelColors): Part[] {
  const studColors: Record<string, string> = { a: primary, b: secondary, o: yellow, w: white };
  return [
    ...[1, 8].map((x) => createBrick([x, -2, 0], [1, 5, 0.8], brown)),
    createBrick([0, 0, 0.8], [10, 1, 8], tan),
    createTile([0.5, 1, 1.3], [9, 0.05, 7], '#7DBDEA'),
    ...MOSAIC_ROWS.flatMap((row, rowIndex) =>
      [...row].map((character, index) =>
        createCylinder(
          'y',
          [index + 1, 1.05, 7.8 - rowIndex],
          [0.49, 0.2],
          studColors[character] ?? glass,
        ),
      ),
    ),
  ];
}

export function buildArcade({ primary, secondary, accent }: ModelColors): Part[] {
  return [
    createBrick([-1.5, -1, 0], [8, 8, 0.4], stone),
    createBrick([0, 0, 0.4], [5, 4, 3.4], primary, {
      front: [createRoundel(accent)],
      right: [createStripe(white)],
    }),
    createTile([0, 0, 3.8], [5, 5, 0.6], white),
    createBrick([0, 0, 4.4], [5, 2.8, 3.6], primary),
    createTile([0.3, 2.8, 4.7], [4.4, 0.1, 3], navy, { front: [PANE] }),
    createBrick([0, 0, 8], [5, 3.3, 1.1], secondary, { front: [LAMP, LAMP, LAMP, LAMP] }),
    createRoundBrick([1.2, 4, 4.4], [0.12, 0.8], navy),
    createDome([1.2, 4, 5.2], [0.42, 0.55], secondary),
    ...[2.9, 4.1].map((x) => createRoundBrick([x, 4, 4.4], [0.42, 0.25], accent)),
  ];
}
