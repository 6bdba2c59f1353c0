export function fillPath(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" fill-opacity="${opacity}" fill-rule="evenodd"/>`;
}

export function strokePath(path: string, stroke: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Returns `shape` and its mirror image across x = 0. */
export function mirrorShape(shape: string): string {
  return `${shape}<g transform="scale(-1 1)">${shape}</g>`;
}
