import { COLORS, type ModelColors } from '../colors';
import { ARCHED_WINDOW, ARROW_SLIT, createDoor, LIT_WINDOW } from '../decals';
import { createBrick, createDome, createRoundBrick, createTile, type Part } from '../parts';
import { createBattlement, createFlag, createShrub } from './assemblies';

const { brown, cream, darkBrown, grass, grey, pink, silver, stone, tan, water, white, yellow } =
  COLORS;

export function buildCastle({ primary, secondary, accent }: ModelColors): Part[] {
  return [
    createBrick([0, 0, 0], [12, 9, 0.5], grass),
    createBrick([0, 9, 0], [12, 2, 0.3], water),
    createBrick([2.5, 1, 0.5], [4, 4, 5.6], silver),
    createBrick([2.5, 1, 6.1], [4, 4, 2.4], cream, {
      front: [ARCHED_WINDOW, ARCHED_WINDOW],
      right: [ARCHED_WINDOW, ARCHED_WINDOW],
    }),
    createBrick([2.2, 0.7, 8.5], [4.6, 4.6, 3], primary, { inset: [2.1, 2.1, 2.1, 2.1] }),
    ...createFlag([4.5, 3, 11.5], accent),
    createBrick([6.5, 1.5, 0.5], [1.7, 1, 3.6], grey),
    createRoundBrick([9.5, 1.8, 0.5], [1.3, 6.2], silver),
    createRoundBrick([9.5, 1.8, 6.7], [1.65, 3.2, 0.06], primary),
    createBrick([9.4, 3, 0.5], [1, 2, 3.2], grey),
    ...[0.5, 8].flatMap((x) => [
      createBrick([x, 5, 0.5], [3, 3, 4.4], grey, { front: [ARROW_SLIT], right: [ARROW_SLIT] }),
      ...createBattlement([x, 5, 4.9], silver),
    ]),
    createBrick([3.5, 5.5, 0.5], [4.5, 2, 3.6], grey, { front: [createDoor(darkBrown, 2, 2.8)] }),
    createBrick([4.2, 6.5, 4.1], [1, 1, 0.7], secondary),
    createBrick([6.2, 6.5, 4.1], [1, 1, 0.7], secondary),
    createBrick([4.75, 7.5, 0.5], [2, 3.5, 0.25], brown),
    ...createShrub([11.5, 8.5, 0.5], accent),
  ];
}

/** Creates a square storey 2.5 high under a roof 1.1 high, centred on (5.5, 5.5). */
function createPagodaStorey(
  z: number,
  width: number,
  wallColor: string,
  roofColor: string,
): Part[] {
  const start = 5.5 - width / 2;
  const bays = Array.from({ length: Math.round(width / 1.5) }, () => LIT_WINDOW);
  const [eaveStart, eaveWidth] = [start - 0.9, width + 1.8];
  const corners = [eaveStart + 0.2, eaveStart + eaveWidth - 0.2];
  return [
    createTile([start, start, z], [width, width, 2.5], wallColor, { front: bays, right: bays }),
    createTile([eaveStart, eaveStart, z + 2.5], [eaveWidth, eaveWidth, 0.25], roofColor),
    createBrick([eaveStart, eaveStart, z + 2.75], [eaveWidth, eaveWidth, 0.85], roofColor, {
      inset: [1.5, 1.5, 1.5, 1.5],
    }),
    ...corners
      .flatMap((x) =>
        corners.map((y) => createRoundBrick([x, y, z + 2.75], [0.22, 0.7, 0.06], yellow)),
      )
      .slice(1),
  ];
}

export function buildTemple({ primary, secondary }: ModelColors): Part[] {
  return [
    createBrick([0, 0, 0], [11, 11, 0.4], grass),
    createTile([1.8, 1.8, 0.4], [7.4, 7.4, 0.7], silver),
    createTile([4, 9.2, 0.4], [3, 0.8, 0.45], silver),
    createTile([4, 10, 0.4], [3, 1, 0.2], silver),
    ...createPagodaStorey(1.1, 6, primary, secondary),
    ...createPagodaStorey(4.7, 4.4, primary, secondary),
    ...createPagodaStorey(8.3, 2.8, primary, secondary),
    createRoundBrick([5.5, 5.5, 11.9], [0.55, 0.4], yellow),
    createRoundBrick([5.5, 5.5, 12.3], [0.3, 1.7, 0.05], yellow),
    ...createShrub([1.5, 10.4, 0.4], pink),
    ...createShrub([10.4, 1.5, 0.4], pink),
    ...createShrub([9.5, 10.4, 0.4], white),
  ];
}

export function buildMonument({ primary, secondary }: ModelColors): Part[] {
  const columnOffsets = [2.1, 3.8, 5.5, 7.2];
  return [
    createBrick([-0.5, -0.5, 0], [12, 12, 0.4], stone),
    createTile([0.7, 0.7, 0.4], [9.6, 9.6, 0.4], tan),
    createTile([1.3, 1.3, 0.8], [8.4, 8.4, 0.4], cream),
    createBrick([2, 2, 1.2], [5.8, 5.8, 4], secondary),
    ...columnOffsets.flatMap((offset) => [
      createRoundBrick([offset, 8.9, 1.2], [0.46, 4, 0.38], white),
      createRoundBrick([8.9, offset, 1.2], [0.46, 4, 0.38], white),
    ]),
    createRoundBrick([8.9, 8.9, 1.2], [0.46, 4, 0.38], white),
    createTile([1.6, 1.6, 5.2], [7.8, 7.8, 0.6], tan),
    createBrick([1.4, 1.4, 5.8], [8.2, 8.2, 0.4], cream),
    createRoundBrick([5.5, 5.5, 6.2], [2.7, 1.2], white),
    createDome([5.5, 5.5, 7.4], [2.5, 3.1], primary),
    createRoundBrick([5.5, 5.5, 10.4], [0.45, 0.7], white),
    createRoundBrick([5.5, 5.5, 11.1], [0.55, 1.1, 0.04], yellow),
  ];
}
