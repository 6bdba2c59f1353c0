import { BRICK_COLORS } from '@/theme/colors';

import type { Brick } from './brickGeometry';

const { blue, yellow, red, green, purple, orange, teal, slate, pink, charcoal, white } =
  BRICK_COLORS;

type Placement = readonly [x: number, y: number, level: number, width: number, depth: number];
type NonEmptyArray<Item> = readonly [Item, ...Item[]];

export type ArtworkColors = { base: string; top: string };

function placeBrick([x, y, level, width, depth]: Placement, color: string): Brick {
  return { x, y, level, width, depth, color };
}

const COLOR_PAIRS: NonEmptyArray<ArtworkColors> = [
  { base: blue, top: yellow },
  { base: orange, top: teal },
  { base: green, top: yellow },
  { base: slate, top: red },
  { base: purple, top: yellow },
  { base: red, top: charcoal },
  { base: teal, top: pink },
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
    [white],
    [red, red],
    [green, teal, green],
    [yellow, orange, yellow, orange, yellow],
  ].flatMap((colors, index) =>
    colors.map((color, level) =>
      placeBrick([index * TOWER_PITCH, -index * TOWER_PITCH, level, 2, 2], color),
    ),
  ),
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
  return pickByHash(COLOR_PAIRS, colorKey);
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
    placeBrick(side, colors.top === yellow ? red : yellow),
    placeBrick(cap, white),
  ];
}
