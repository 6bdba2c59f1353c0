import { lightenColor, mixColors } from '@/components/artwork/mixColors';

import {
  addVectors,
  castShadow,
  getDotProduct,
  getEdgeDistance,
  normalizeVector,
  projectVector,
  subtractVectors,
  type Face,
  type Vector,
} from './geometry';
import type { Part, Wall } from './parts';
import { sortParts } from './sortParts';

const TO_VIEWER: Vector = [1, 1, 1];
const TO_LIGHT = normalizeVector([-0.35, 0.65, 1]);
const SHADE_COLOR = '#1A1F4A';
const BRICK_HEIGHT = 1.2;
const STUD = { radius: 0.3, radiusX: 0.367, radiusY: 0.212, height: 0.2 };
const MARGIN = 0.45;

function tracePolygon(vertices: Vector[]): string {
  const points = vertices.map((vertex) => projectVector(vertex).map((value) => value.toFixed(3)));
  return points.length > 0 ? `M${points.join('L')}Z` : '';
}

/** A face towards +y has the plain `color`. */
function shadeColor(color: string, normal: Vector): string {
  const exposure = getDotProduct(normal, TO_LIGHT) - TO_LIGHT[1];
  return exposure > 0
    ? lightenColor(color, Math.min(exposure * 0.6, 0.2))
    : mixColors(color, SHADE_COLOR, -exposure * 0.28);
}

/** Traces the joints of a running bond of bricks two studs long. */
function traceJoints(width: number, height: number): string {
  let path = '';
  for (let row = 0; row * BRICK_HEIGHT < height; row += 1) {
    path += `M0 ${row * BRICK_HEIGHT}h${width}`;
    for (let x = 2 - (row % 2); x < width; x += 2)
      path += `M${x} ${row * BRICK_HEIGHT}v${BRICK_HEIGHT}`;
  }
  return path;
}

function drawWall(
  { corners: [origin, bottomRight, topLeft], decals }: Wall,
  hasJoints = false,
): string {
  const bottomEdge = subtractVectors(bottomRight, origin);
  const leftEdge = subtractVectors(topLeft, origin);
  const xAxis = normalizeVector(bottomEdge);
  const rise = addVectors(leftEdge, xAxis, -getDotProduct(leftEdge, xAxis));
  const [width, height] = [Math.hypot(...bottomEdge), Math.hypot(...rise)];
  const bayWidth = width / decals.length;
  const matrix = [xAxis, normalizeVector(rise), origin].flatMap(projectVector);
  const joints = hasJoints && height >= BRICK_HEIGHT ? traceJoints(width, height) : '';
  const bays = decals.map(
    (decal, index) =>
      `<g transform="translate(${(index + 0.5) * bayWidth})">${decal(bayWidth, height)}</g>`,
  );
  return `<g transform="matrix(${matrix.join(' ')})">
    <path d="${joints}" fill="none" stroke="${SHADE_COLOR}" stroke-opacity="0.14" stroke-width="0.04"/>
    ${bays.join('')}</g>`;
}

/** Lists the stud positions that fit on the top of `part` and that none of `otherParts` covers. */
function listStuds({ top, max }: Part, otherParts: Part[]): Vector[] {
  const listCoordinates = (axis: 0 | 1): number[] => {
    const coordinates = top.vertices.map((vertex) => vertex[axis]);
    const [start, end] = [Math.min(...coordinates), Math.max(...coordinates)];
    const count = Math.floor(end - start + 0.3);
    return Array.from({ length: count }, (_, index) => (start + end - count + 1) / 2 + index);
  };
  const coveringParts = otherParts.filter(
    (other) => other.min[2] < max[2] + STUD.height && other.max[2] > max[2] + 0.01,
  );
  const isCovered = (stud: Vector): boolean =>
    coveringParts.some((other) =>
      ([0, 1] as const).every(
        (axis) => stud[axis] > other.min[axis] - 0.2 && stud[axis] < other.max[axis] + 0.2,
      ),
    );
  return listCoordinates(0)
    .flatMap((x) => listCoordinates(1).map((y): Vector => [x, y, max[2]]))
    .filter((stud) => getEdgeDistance(stud, top) > STUD.radius && !isCovered(stud));
}

function drawStud(position: Vector, color: string): string {
  const { radiusX, radiusY, height } = STUD;
  const radii = `rx="${radiusX}" ry="${radiusY}"`;
  const side = `M${-radiusX} ${-height}V0a${radiusX} ${radiusY} 0 0 0 ${2 * radiusX} 0V${-height}Z`;
  return `<g transform="translate(${projectVector(position).join(' ')})">
    <ellipse cx="0.1" cy="0.02" ${radii} fill="${SHADE_COLOR}" fill-opacity="0.13"/>
    <path d="${side}" fill="${color}"/><path d="${side}" fill="url(#studShade)"/>
    <ellipse cy="${-height}" ${radii} fill="${lightenColor(color, 0.3)}"/></g>`;
}

function drawPart(part: Part, partIndex: number, parts: Part[]): string {
  const otherParts = parts.filter((other) => other !== part);
  const casters = otherParts.flatMap(({ faces }) => faces).filter(isLit);
  const faces = part.faces
    .filter(({ normal }) => getDotProduct(normal, TO_VIEWER) > 0)
    .map((face, faceIndex) => {
      const outline = tracePolygon(face.vertices);
      const fill = shadeColor(part.color, face.normal);
      // The stroke covers the anti-aliasing gaps between adjacent faces.
      const surface = `<path d="${outline}" fill="${fill}" stroke="${fill}" stroke-width="0.04"/>`;
      if (part.isRound && face.vertices.length === 4) return surface;

      const id = `face-${partIndex}-${faceIndex}`;
      const shadows = isLit(face)
        ? casters.map((caster) => castShadow(caster, face, TO_LIGHT))
        : [];
      return `${surface}<clipPath id="${id}"><path d="${outline}"/></clipPath>
        <g clip-path="url(#${id})">${face.wall ? drawWall(face.wall, part.hasStuds) : ''}
          <path d="${outline}" fill="none" stroke="white" stroke-opacity="${isLit(face) ? 0.22 : 0}" stroke-width="0.09"/>
          <path d="${shadows.map(tracePolygon).join('')}" fill="${SHADE_COLOR}" fill-opacity="0.15"/>
        </g>`;
    });
  const studs = part.hasStuds ? listStuds(part, otherParts) : [];
  return [...faces, ...studs.map((stud) => drawStud(stud, part.color))].join('');
}

function isLit({ normal }: Face): boolean {
  return getDotProduct(normal, TO_LIGHT) > 0.01;
}

/** Returns an SVG document of `parts` in isometric view, `pixelSize` long on its longer side. */
export function drawModel(parts: Part[], pixelSize: number): string {
  const faces = parts.flatMap((part) => part.faces);
  const footprints = faces
    .filter(({ normal, center }) => normal[2] < 0 && center[2] < 3)
    .map(({ vertices }) => vertices.map(([x, y]): Vector => [x, y, -0.1]));
  const points = [...faces.flatMap(({ vertices }) => vertices), ...footprints.flat()].map(
    projectVector,
  );
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [left, top] = [Math.min(...xs) - MARGIN, Math.min(...ys) - MARGIN];
  const [width, height] = [Math.max(...xs) + MARGIN - left, Math.max(...ys) + MARGIN - top];
  const scale = pixelSize / Math.max(width, height);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}"
      viewBox="${left} ${top} ${width} ${height}" stroke-linejoin="round">
    <filter id="blur"><feGaussianBlur stdDeviation="0.18"/></filter>
    <linearGradient id="studShade">
      <stop stop-color="${SHADE_COLOR}" stop-opacity="0.02"/>
      <stop offset="1" stop-color="${SHADE_COLOR}" stop-opacity="0.3"/>
    </linearGradient>
    <path d="${footprints.map(tracePolygon).join('')}" fill="#10162B" fill-opacity="0.18" filter="url(#blur)"/>
    ${sortParts(parts).map(drawPart).join('')}</svg>`;
}
