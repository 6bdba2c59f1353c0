import { COLORS, type ModelColors } from '../colors';
import {
  ARCHED_WINDOW,
  CLOCK,
  createDoor,
  LIT_WINDOW,
  PANE,
  PORTHOLE,
  WINDOW,
  WINDOW_COLUMN,
  type Decal,
} from '../decals';
import type { Vector } from '../geometry';
import { createBrick, createRoundBrick, createTile, type Part } from '../parts';
import { createAwning, createFlag, createPine, createShrub, createStreetLamp } from './assemblies';

const { brown, charcoal, cream, grass, navy, pink, silver, slate, stone, tan, white } = COLORS;

export function buildHouse({ primary, secondary, accent }: ModelColors): Part[] {
  return [
    createBrick([0, 0, 0], [11, 9, 0.4], grass),
    createBrick([1, 1, 0.4], [7, 5, 3.8], cream, {
      front: [WINDOW, createDoor(secondary, 1.4, 2.6), WINDOW],
      right: [WINDOW, WINDOW],
    }),
    createTile([0.5, 0.5, 4.2], [8, 1, 3], primary, { inset: [0, 0, 2.5, -2.5] }),
    createTile([1, 1, 4.2], [7, 5, 3], cream, { inset: [0, 0, 2.5, 2.5], right: [PORTHOLE] }),
    createBrick([0.5, 5.5, 4.2], [8, 1, 3], primary, { inset: [0, 0, -2.5, 2.5] }),
    createBrick([1.5, 3, 7.2], [1, 1, 1.1], stone),
    createBrick([3.5, 6, 4.8], [2, 0.01, 1.5], white, { inset: [0, 0, -1.25, 0], front: [PANE] }),
    createTile([3.5, 6, 0.4], [2, 3, 0.15], tan),
    ...createShrub([1.5, 7.5, 0.4], accent),
    ...createShrub([2.5, 7.5, 0.4], pink),
    ...createShrub([6.5, 7.5, 0.4], white),
    ...createShrub([7.5, 7.5, 0.4], accent),
    ...createPine([9.8, 1.5, 0.4]),
  ];
}

/** Creates a storey 2.5 high, cornice included, with `decal` in each bay of two studs. */
function createStorey(
  [x, y, z]: Vector,
  [width, depth]: [number, number],
  color: string,
  decal: Decal,
): Part[] {
  const listBays = (length: number): Decal[] => Array<Decal>(Math.floor(length / 2)).fill(decal);
  return [
    createBrick([x, y, z], [width, depth, 2.2], color, {
      front: listBays(width),
      right: listBays(depth),
    }),
    createBrick([x, y, z + 2.2], [width, depth + 0.2, 0.3], white),
  ];
}

export function buildStreet({ primary, secondary, accent }: ModelColors): Part[] {
  return [
    createTile([0, 0, 0], [13, 7, 0.4], silver),
    createBrick([0, 7, 0], [13, 1, 0.4], stone),
    createBrick([0, 0, 0.4], [4, 4, 3], white, { front: [LIT_WINDOW, LIT_WINDOW] }),
    ...createAwning([0.2, 4, 2.5], 3.6, accent),
    ...createStorey([0, 0, 3.4], [4, 4], secondary, WINDOW),
    ...createStorey([0, 0, 5.9], [4, 4], secondary, WINDOW),
    createBrick([1, 1, 8.4], [2, 2, 0.5], stone),
    createBrick([4, 0, 0.4], [4, 4, 3], tan, { front: [createDoor(navy), ARCHED_WINDOW] }),
    ...createStorey([4, 0, 3.4], [4, 4], cream, ARCHED_WINDOW),
    ...createStorey([4, 0, 5.9], [4, 4], cream, ARCHED_WINDOW),
    createBrick([4, 0, 8.4], [4, 4, 2], slate, { inset: [0.5, 0.5, 1, 1], front: [PORTHOLE] }),
    createBrick([8, 0, 0.4], [4, 4, 3], navy, {
      front: [LIT_WINDOW, LIT_WINDOW],
      right: [LIT_WINDOW, LIT_WINDOW],
    }),
    ...createAwning([8.2, 4, 2.5], 3.6, secondary),
    ...createStorey([8, 0, 3.4], [4, 4], primary, WINDOW),
    ...createStorey([8, 0, 5.9], [4, 4], primary, WINDOW),
    createBrick([9, 1, 8.4], [2, 2, 0.4], grass),
    ...createStreetLamp([0.5, 7.5, 0.4]),
    ...createShrub([7.5, 5.5, 0.4], pink),
    ...createShrub([12.4, 5.5, 0.4], accent),
  ];
}

export function buildCafe({ primary, secondary, accent }: ModelColors): Part[] {
  return [
    createTile([0, 0, 0], [10, 9, 0.4], silver),
    createBrick([0, 9, 0], [11, 1, 0.4], stone),
    createBrick([10, 0, 0], [1, 9, 0.4], stone),
    createBrick([0, 0, 0.4], [8, 6, 3], cream, {
      front: [LIT_WINDOW, LIT_WINDOW, LIT_WINDOW, createDoor(secondary)],
      right: [ARCHED_WINDOW, ARCHED_WINDOW, ARCHED_WINDOW],
    }),
    ...createAwning([0.2, 6, 2.5], 5.6, secondary),
    ...createStorey([0, 0, 3.4], [8, 6], primary, WINDOW),
    ...createStorey([0, 0, 5.9], [4, 6], primary, ARCHED_WINDOW),
    createBrick([0, 0, 8.4], [4, 6, 1.4], navy, { inset: [1, 1, 1, 1] }),
    createTile([4, 0.4, 5.9], [3.6, 5.4, 0.15], tan),
    createRoundBrick([6.1, 2.4, 6.05], [0.1, 2], brown),
    createRoundBrick([6.1, 2.4, 8.05], [1.6, 0.8, 0.1], accent),
    ...createShrub([5, 5.1, 6.05], pink),
    ...createShrub([7, 5.1, 6.05], accent),
    createRoundBrick([2.5, 8.2, 0.4], [0.15, 0.8], charcoal),
    createRoundBrick([2.5, 8.2, 1.2], [0.7, 0.2], white),
    ...createStreetLamp([10.5, 0.5, 0.4]),
    ...createShrub([8.8, 5, 0.4], pink),
  ];
}

export function buildHall({ primary, secondary, accent }: ModelColors): Part[] {
  return [
    createTile([0, 0, 0], [13, 7, 0.4], silver),
    createBrick([0, 7, 0], [13, 1, 0.4], stone),
    ...[1, 8].flatMap((x) => [
      ...createStorey([x, 1, 0.4], [4, 4], tan, ARCHED_WINDOW),
      ...createStorey([x, 1, 2.9], [4, 4], primary, WINDOW),
      createBrick([x, 1, 5.4], [4, 4, 1.3], slate, { inset: [0, 0, 1, 1] }),
      ...createShrub([x + 1, 6, 0.4], accent),
      ...createShrub([x + 3, 6, 0.4], pink),
    ]),
    createBrick([5, 1, 0.4], [3, 4.6, 3], cream, { front: [createDoor(secondary, 1.6, 2.4)] }),
    createBrick([5, 1, 3.4], [3, 4.6, 3.4], cream, { front: [ARCHED_WINDOW] }),
    createBrick([5, 2.6, 6.8], [3, 3, 2.8], cream, { front: [CLOCK], right: [CLOCK] }),
    createTile([4.8, 2.4, 9.6], [3.4, 3.4, 0.3], white),
    createTile([5, 2.6, 9.9], [3, 3, 2.4], secondary, { inset: [1.4, 1.4, 1.4, 1.4] }),
    ...createFlag([6.5, 4.1, 12.3], accent),
    createTile([5, 5.6, 0.4], [3, 1, 0.2], white),
  ];
}

function createOfficeBlock(
  [x, y, z]: Vector,
  [width, depth, height]: Vector,
  color: string,
): Part[] {
  const listBays = (length: number): Decal[] => Array<Decal>(length).fill(WINDOW_COLUMN);
  return [
    createTile([x, y, z], [width, depth, height], color, {
      front: listBays(width),
      right: listBays(depth),
    }),
    createBrick([x, y, z + height], [width, depth, 0.3], white),
  ];
}

export function buildTower({ primary, secondary, accent }: ModelColors): Part[] {
  return [
    createBrick([0, 0, 0], [10, 10, 0.5], stone),
    ...createOfficeBlock([2, 2, 0.5], [4, 4, 7.3], primary),
    ...createOfficeBlock([2.5, 2.5, 8.1], [3, 3, 2.5], primary),
    createTile([3, 3, 10.9], [2, 2, 1.2], silver, { inset: [0.6, 0.6, 0.6, 0.6] }),
    createRoundBrick([4, 4, 12.1], [0.22, 1.8, 0.05], accent),
    ...createOfficeBlock([1, 6.5, 0.5], [3, 3, 4.9], secondary),
    ...createOfficeBlock([6.5, 1, 0.5], [3, 3, 6.1], navy),
    createBrick([5, 6, 0.5], [3, 2, 2.4], cream, { front: [createDoor(navy, 1.1, 1.7)] }),
    ...createShrub([8.5, 5.5, 0.5], accent),
    ...createShrub([9.5, 8.5, 0.5], grass),
  ];
}
