import { BRICK_COLORS } from '@/theme/colors';

import type { Brick } from './brickGeometry';
import { darkenColor } from './mixColors';

const { blue, yellow, red, green, purple, orange, teal, slate, pink, charcoal, white } =
  BRICK_COLORS;

type Placement = readonly [x: number, y: number, level: number, width: number, depth: number];
type NonEmptyArray<Item> = readonly [Item, ...Item[]];

export type ArtworkColors = { base: string; top: string };

function placeBrick([x, y, level, width, depth]: Placement, color: string): Brick {
  return { x, y, level, width, depth, color };
}

/** The best-known themes get distinct colours. Any other theme gets one of these by its hash. */
const COLOR_PAIRS: NonEmptyArray<ArtworkColors & { themeName: string }> = [
  { themeName: 'Ideas', base: blue, top: yellow },
  { themeName: 'Icons', base: orange, top: teal },
  { themeName: 'Ninjago', base: green, top: yellow },
  { themeName: 'Star Wars', base: slate, top: red },
  { themeName: 'Harry Potter', base: purple, top: yellow },
  { themeName: 'Technic', base: red, top: charcoal },
  { themeName: 'Architecture', base: teal, top: orange },
  { themeName: 'City', base: yellow, top: blue },
  { themeName: 'Friends', base: pink, top: purple },
];

/** A base brick and the brick on top of it. */
const SMALL_STACKS: NonEmptyArray<readonly [Placement, Placement]> = [
  [
    [0, 0, 0, 4, 2],
    [0, 0, 1, 2, 2],
  ],
  [
    [0, 0, 0, 3, 2],
    [0, 0, 1, 3, 1],
  ],
  [
    [0, 0, 0, 2, 4],
    [0, 1, 1, 2, 2],
  ],
  [
    [0, 0, 0, 3, 3],
    [0, 0, 1, 2, 2],
  ],
  [
    [0, 0, 0, 2, 3],
    [0, 0, 1, 2, 1],
  ],
];

/** Two bricks and a cap, for a 4 × 4 base. */
const LARGE_STACKS: NonEmptyArray<readonly [Placement, Placement, Placement]> = [
  [
    [0, 0, 1, 3, 2],
    [0, 2, 1, 2, 2],
    [0, 0, 2, 2, 2],
  ],
  [
    [0, 0, 1, 4, 1],
    [0, 1, 1, 2, 2],
    [0, 0, 2, 2, 1],
  ],
  [
    [0, 0, 1, 2, 3],
    [2, 0, 1, 2, 1],
    [0, 0, 2, 1, 2],
  ],
];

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

/** Picks the same item for the same `key` on every device. */
function pickByHash<Item>(items: NonEmptyArray<Item>, key: string): Item {
  const hash = [...key].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0, 0);
  return items[hash % items.length] ?? items[0];
}

export function getArtworkColors(colorKey: string): ArtworkColors {
  return (
    COLOR_PAIRS.find(({ themeName }) => colorKey.includes(themeName)) ??
    pickByHash(COLOR_PAIRS, colorKey)
  );
}

export function buildSmallStack(setNumber: string, colors: ArtworkColors): Brick[] {
  const [base, top] = pickByHash(SMALL_STACKS, setNumber);
  return [placeBrick(base, colors.base), placeBrick(top, colors.top)];
}

export function buildLargeStack(setNumber: string, colors: ArtworkColors): Brick[] {
  const [back, side, cap] = pickByHash(LARGE_STACKS, setNumber);
  return [
    placeBrick([0, 0, 0, 4, 4], colors.base),
    placeBrick(back, colors.top),
    placeBrick(side, [colors.base, colors.top].includes(yellow) ? red : yellow),
    placeBrick(cap, white),
  ];
}
