/** Lengths are in studs. On screen, `x` runs to the lower right, `y` to the lower left, `z` up. */
export type Vector = readonly [x: number, y: number, z: number];
export type Point = readonly [x: number, y: number];
export type Face = { vertices: Vector[]; center: Vector; normal: Vector };
export type Bounds = { min: Vector; max: Vector };

export const AXES = [0, 1, 2] as const;

function mapAxes(getComponent: (axis: 0 | 1 | 2) => number): Vector {
  return [getComponent(0), getComponent(1), getComponent(2)];
}

/** Returns `vector + factor × offset`. */
export function addVectors(vector: Vector, offset: Vector, factor = 1): Vector {
  return mapAxes((axis) => vector[axis] + offset[axis] * factor);
}

export function subtractVectors(vector: Vector, offset: Vector): Vector {
  return addVectors(vector, offset, -1);
}

export function getDotProduct(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

function getCrossProduct(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

/** Returns the unit vector, or the zero vector for a `vector` without length. */
export function normalizeVector(vector: Vector): Vector {
  const length = Math.hypot(...vector);
  return mapAxes((axis) => (length < 1e-6 ? 0 : vector[axis] / length));
}

export function getCenter(vertices: Vector[]): Vector {
  return mapAxes(
    (axis) => vertices.reduce((sum, vertex) => sum + vertex[axis], 0) / vertices.length,
  );
}

export function getBounds(vertices: Vector[]): Bounds {
  return {
    min: mapAxes((axis) => Math.min(...vertices.map((vertex) => vertex[axis]))),
    max: mapAxes((axis) => Math.max(...vertices.map((vertex) => vertex[axis]))),
  };
}

/** Pairs each vertex of a closed polygon with the next. */
export function listEdges<Vertex>(vertices: readonly Vertex[]): [Vertex, Vertex][] {
  return vertices.map((vertex, index) => [vertex, vertices[(index + 1) % vertices.length]!]);
}

/** Creates a face of a convex solid, wound so that its normal points away from `solidCenter`. */
export function createFace(vertices: Vector[], solidCenter: Vector): Face {
  const center = getCenter(vertices);
  const normal = normalizeVector(
    getCenter(listEdges(vertices).map(([a, b]) => getCrossProduct(a, b))),
  );
  return getDotProduct(normal, subtractVectors(center, solidCenter)) < 0
    ? createFace([...vertices].reverse(), solidCenter)
    : { vertices, center, normal };
}

/** The distance from `point` to the nearest edge of `face`; negative outside the face. */
export function getEdgeDistance(point: Vector, { vertices, normal }: Face): number {
  return Math.min(
    ...listEdges(vertices).map(([start, end]) => {
      const inward = normalizeVector(getCrossProduct(normal, subtractVectors(end, start)));
      return getDotProduct(inward, subtractVectors(point, start));
    }),
  );
}

/** Projects the part of `caster` above the plane of `receiver` onto that plane, along `light`. */
export function castShadow(caster: Face, receiver: Face, light: Vector): Vector[] {
  const getHeight = (vertex: Vector): number =>
    getDotProduct(subtractVectors(vertex, receiver.center), receiver.normal) - 0.01;
  const clippedVertices = listEdges(caster.vertices).flatMap(([start, end]) => {
    const [startHeight, endHeight] = [getHeight(start), getHeight(end)];
    const vertices = startHeight > 0 ? [start] : [];
    if (startHeight * endHeight >= 0) return vertices;
    const ratio = startHeight / (startHeight - endHeight);
    return [...vertices, addVectors(start, subtractVectors(end, start), ratio)];
  });
  const incidence = getDotProduct(light, receiver.normal);
  return clippedVertices.map((vertex) => addVectors(vertex, light, -getHeight(vertex) / incidence));
}

/** The isometric projection. */
export function projectVector([x, y, z]: Vector): Point {
  return [(x - y) * Math.cos(Math.PI / 6), (x + y) / 2 - z];
}
