type Position = { x: number; y: number };
export type Interval = readonly [start: number, end: number];
export type Scale = (value: number) => number;

export function getExtent(values: readonly number[]): Interval {
  return [Math.min(...values), Math.max(...values)];
}

/** Maps `domain` linearly onto `range`. A domain of one value maps to the middle of the range. */
export function createScale(domain: Interval, range: Interval): Scale {
  const domainLength = domain[1] - domain[0];
  return (value) => {
    const ratio = domainLength === 0 ? 0.5 : (value - domain[0]) / domainLength;
    return range[0] + ratio * (range[1] - range[0]);
  };
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** The SVG path through `positions`. */
export function traceLine(positions: readonly Position[]): string {
  return positions
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** The closed SVG path between two lines that both run from left to right. */
export function traceArea(upper: readonly Position[], lower: readonly Position[]): string {
  return `${traceLine([...upper, ...[...lower].reverse()])}Z`;
}

/** The element of `values`, which must not be empty, that is closest to `target`. */
export function findNearest(values: readonly number[], target: number): number {
  return values.reduce((nearest, value) =>
    Math.abs(value - target) < Math.abs(nearest - target) ? value : nearest,
  );
}

/** Divides `totalLength` among `items` in proportion to their values. */
export function partitionLength<Item extends { value: number }>(
  items: readonly Item[],
  totalLength: number,
): (Item & { offset: number; length: number })[] {
  const totalValue = items.reduce((sum, { value }) => sum + value, 0);
  let nextOffset = 0;
  return items.map((item) => {
    const offset = nextOffset;
    const length = totalValue === 0 ? 0 : (item.value / totalValue) * totalLength;
    nextOffset += length;
    return { ...item, offset, length };
  });
}
