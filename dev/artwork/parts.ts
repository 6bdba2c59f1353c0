import type { Decal } from './decals';
import {
  addVectors,
  createFace,
  getBounds,
  getCenter,
  listEdges,
  type Bounds,
  type Face,
  type Point,
  type Vector,
} from './geometry';

const CIRCLE_SEGMENT_COUNT = 40;

/** `corners` are the bottom left, bottom right and top left of the face as the viewer sees it. */
export type Wall = { corners: [Vector, Vector, Vector]; decals: Decal[] };

/** A convex solid of one colour. */
export type Part = Bounds & {
  faces: (Face & { wall?: Wall })[];
  top: Face;
  color: string;
  isRound?: boolean;
  hasStuds?: boolean;
};

type BoxOptions = {
  /** The decals of the face towards +y, one for each equal bay. */
  front?: Decal[];
  /** The decals of the face towards +x. */
  right?: Decal[];
  /** The offset of each top edge towards the centre, which makes a slope. */
  inset?: readonly [left: number, right: number, back: number, front: number];
};

/** Joins `rings`, which are polygons with equal vertex counts, into a solid. */
function createSolid(rings: Vector[][], color: string): Part {
  const center = getCenter(rings.flat());
  const sides = rings.slice(1).flatMap((ring, ringIndex) => {
    const lowerEdges = listEdges(rings[ringIndex]!);
    return listEdges(ring).map(([start, end], index) =>
      createFace([...lowerEdges[index]!, end, start], center),
    );
  });
  const top = createFace(rings.at(-1)!, center);
  return {
    ...getBounds(rings.flat()),
    faces: [...sides, createFace(rings[0]!, center), top],
    top,
    color,
  };
}

/** Creates a box without studs. */
export function createTile(
  [x, y, z]: Vector,
  [width, depth, height]: Vector,
  color: string,
  { front = [], right = [], inset = [0, 0, 0, 0] }: BoxOptions = {},
): Part {
  const listCorners = (ratio: 0 | 1): [Vector, Vector, Vector, Vector] => {
    const [minX, maxX] = [x + inset[0] * ratio, x + width - inset[1] * ratio];
    const [minY, maxY] = [y + inset[2] * ratio, y + depth - inset[3] * ratio];
    const level = z + height * ratio;
    return [
      [minX, maxY, level],
      [maxX, maxY, level],
      [maxX, minY, level],
      [minX, minY, level],
    ];
  };
  const [bottom, top] = [listCorners(0), listCorners(1)];
  const walls: Wall[] = [
    { corners: [bottom[0], bottom[1], top[0]], decals: front },
    { corners: [bottom[1], bottom[2], top[1]], decals: right },
  ];
  const solid = createSolid([bottom, top], color);
  return { ...solid, faces: solid.faces.map((face, index) => ({ ...face, wall: walls[index] })) };
}

export function createBrick(
  origin: Vector,
  size: Vector,
  color: string,
  options?: BoxOptions,
): Part {
  return { ...createTile(origin, size, color, options), hasStuds: true };
}

/** Creates a studded plate with a convex `outline`. */
export function createWedge(outline: Point[], z: number, height: number, color: string): Part {
  const rings = [z, z + height].map((level) => outline.map(([x, y]): Vector => [x, y, level]));
  return { ...createSolid(rings, color), hasStuds: true };
}

/** Revolves a convex `profile` around the line through `origin` along `axis`. */
export function revolveProfile(
  axis: 'x' | 'y' | 'z',
  origin: Vector,
  profile: (readonly [offset: number, radius: number])[],
  color: string,
): Part {
  const rings = profile.map(([offset, radius]) =>
    listCirclePoints([0, 0], radius, CIRCLE_SEGMENT_COUNT).map(([u, v]) =>
      addVectors(
        origin,
        ({ x: [offset, u, v], y: [u, offset, v], z: [u, v, offset] } as const)[axis],
      ),
    ),
  );
  return { ...createSolid(rings, color), isRound: true };
}

export function listCirclePoints([x, y]: Point, radius: number, count: number): Point[] {
  return Array.from({ length: count }, (_, index) => {
    const angle = ((index + 0.5) / count) * 2 * Math.PI;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
}

type CylinderSize = readonly [radius: number, length: number, endRadius?: number];

export function createCylinder(
  axis: 'x' | 'y' | 'z',
  origin: Vector,
  [radius, length, endRadius = radius]: CylinderSize,
  color: string,
): Part {
  return revolveProfile(
    axis,
    origin,
    [
      [0, radius],
      [length, endRadius],
    ],
    color,
  );
}

export function createRoundBrick(origin: Vector, size: CylinderSize, color: string): Part {
  return { ...createCylinder('z', origin, size, color), hasStuds: true };
}

export function createDome(origin: Vector, [radius, height]: CylinderSize, color: string): Part {
  const profile = Array.from({ length: 13 }, (_, index) => {
    const angle = (index / 12) * (Math.PI / 2);
    return [height * Math.sin(angle), radius * Math.cos(angle)] as const;
  });
  return revolveProfile('z', origin, profile, color);
}
