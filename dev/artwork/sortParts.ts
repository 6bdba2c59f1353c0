import { AXES, listEdges } from './geometry';
import type { Part } from './parts';

const TOLERANCE = 0.001;

/** A bounding box projects to a hexagon, whose three extents are the differences of two axes. */
function isOverlappingOnScreen(a: Part, b: Part): boolean {
  return listEdges(AXES).every(
    ([first, second]) =>
      a.min[first] - a.max[second] < b.max[first] - b.min[second] - TOLERANCE &&
      b.min[first] - b.max[second] < a.max[first] - a.min[second] - TOLERANCE,
  );
}

function isBehind(a: Part, b: Part): boolean {
  return AXES.some((axis) => a.max[axis] <= b.min[axis] + TOLERANCE);
}

/** Sorts `parts` back to front. Parts whose bounding boxes intersect keep their given order. */
export function sortParts(parts: Part[]): Part[] {
  const visitedParts = new Set<Part>();
  const sortedParts: Part[] = [];
  const visitPart = (part: Part, index: number): void => {
    if (visitedParts.has(part)) return;
    visitedParts.add(part);
    parts.forEach((other, otherIndex) => {
      const isEarlier = isBehind(other, part) || (otherIndex < index && !isBehind(part, other));
      if (isEarlier && isOverlappingOnScreen(part, other)) visitPart(other, otherIndex);
    });
    sortedParts.push(part);
  };
  parts.forEach(visitPart);
  return sortedParts;
}
