import { darkenColor, lightenColor } from './mixColors';

/** Lengths are in studs; `x` runs to the lower right, `y` to the lower left, `level` upwards. */
export type Brick = {
  x: number;
  y: number;
  level: number;
  width: number;
  depth: number;
  color: string;
};

type Drawing = { viewBox: string; paths: { d: string; fill: string }[] };

type Point = readonly [x: number, y: number];

const STUD_PITCH = 20;
const STEP_X = STUD_PITCH * Math.cos(Math.PI / 6);
const STEP_Y = STUD_PITCH / 2;
const BRICK_HEIGHT = 22;
const STUD_RADIUS_X = 7.5;
const STUD_RADIUS_Y = 4.3;
const STUD_HEIGHT = 4;

function projectPoint(x: number, y: number, level: number): Point {
  return [(x - y) * STEP_X, (x + y) * STEP_Y - level * BRICK_HEIGHT];
}

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function tracePolygon(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}Z`;
}

function traceHalfEllipse(direction: 1 | -1): string {
  return `a${STUD_RADIUS_X} ${STUD_RADIUS_Y} 0 0 0 ${direction * 2 * STUD_RADIUS_X} 0`;
}

function getCorners(
  { x, y, width, depth }: Brick,
  level: number,
): Record<'back' | 'right' | 'front' | 'left', Point> {
  return {
    back: projectPoint(x, y, level),
    right: projectPoint(x + width, y, level),
    front: projectPoint(x + width, y + depth, level),
    left: projectPoint(x, y + depth, level),
  };
}

function getOutline(brick: Brick): Point[] {
  const top = getCorners(brick, brick.level + 1);
  const bottom = getCorners(brick, brick.level);
  return [top.back, top.right, bottom.right, bottom.front, bottom.left, top.left];
}

/** Returns five paths per brick, independent of its stud count. */
function drawBrick(brick: Brick): Drawing['paths'] {
  const { x, y, level, width, depth, color } = brick;
  const top = getCorners(brick, level + 1);
  const bottom = getCorners(brick, level);
  const studStarts = Array.from({ length: width * depth }, (_, index) => {
    const center = projectPoint(
      x + (index % width) + 0.5,
      y + Math.floor(index / width) + 0.5,
      level + 1,
    );
    return `M${formatPoint([center[0] - STUD_RADIUS_X, center[1] - STUD_HEIGHT])}`;
  });
  const traceStuds = (shape: string): string =>
    studStarts.map((start) => `${start}${shape}Z`).join('');

  // The left face is the whole outline, so no background shows through the seams between faces.
  return [
    { d: tracePolygon(getOutline(brick)), fill: color },
    {
      d: tracePolygon([top.front, top.right, bottom.right, bottom.front]),
      fill: darkenColor(color, 0.2),
    },
    { d: tracePolygon([top.back, top.right, top.front, top.left]), fill: lightenColor(color, 0.2) },
    {
      d: traceStuds(`v${STUD_HEIGHT}${traceHalfEllipse(1)}v${-STUD_HEIGHT}`),
      fill: darkenColor(color, 0.1),
    },
    { d: traceStuds(traceHalfEllipse(1) + traceHalfEllipse(-1)), fill: lightenColor(color, 0.38) },
  ];
}

/** Draws `bricks` in isometric view, in the given order: list them back to front, bottom to top. */
export function drawBricks(bricks: readonly Brick[]): Drawing {
  const points = bricks.flatMap(getOutline);
  const left = Math.floor(Math.min(...points.map(([x]) => x)));
  const right = Math.ceil(Math.max(...points.map(([x]) => x)));
  const top = Math.floor(Math.min(...points.map(([, y]) => y)));
  const bottom = Math.ceil(Math.max(...points.map(([, y]) => y)));
  return {
    viewBox: `${left} ${top} ${right - left} ${bottom - top}`,
    paths: bricks.flatMap(drawBrick),
  };
}
