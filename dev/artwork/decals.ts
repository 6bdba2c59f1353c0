import { COLORS } from './colors';
import { strokePath } from './shapes';

const { glass, ink, white, yellow } = COLORS;

/** Returns SVG for one bay of a face. The origin is the bay's bottom centre, and `y` runs up. */
export type Decal = (width: number, height: number) => string;

function drawRectangle(bottom: number, width: number, height: number, fill: string): string {
  return `<rect x="${-width / 2}" y="${bottom}" width="${width}" height="${height}" rx="0.06" fill="${fill}"/>`;
}

function drawArch(bottom: number, width: number, height: number, fill: string): string {
  const radius = width / 2;
  return `<path d="M${-radius} ${bottom}v${height - radius}a${radius} ${radius} 0 0 0 ${width} 0V${bottom}Z" fill="${fill}"/>`;
}

function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export const BLANK: Decal = () => '';

export const WINDOW: Decal = (_, height) =>
  drawRectangle(height / 2 - 0.75, 1.25, 1.55, white) +
  drawRectangle(height / 2 - 0.6, 0.95, 1.25, '#5FA9E0') +
  drawRectangle(height / 2 - 0.6, 0.95, 0.75, glass) +
  strokePath(`M0 ${height / 2 - 0.6}v1.25M-0.48 ${height / 2 + 0.15}h0.96`, white, 0.09);

export const ARCHED_WINDOW: Decal = (_, height) =>
  drawArch(height / 2 - 0.85, 1.25, 1.75, white) +
  drawArch(height / 2 - 0.7, 0.95, 1.45, '#7DBDEA') +
  strokePath(`M0 ${height / 2 - 0.7}v1.45`, white, 0.09);

export const LIT_WINDOW: Decal = (width, height) =>
  drawRectangle(height * 0.14, width * 0.7, height * 0.56, '#FFE9A8') +
  strokePath(
    `M0 ${height * 0.14}v${height * 0.56}M${-width * 0.35} ${height * 0.42}h${width * 0.7}`,
    COLORS.darkBrown,
    0.07,
  );

export const PANE: Decal = (width, height) =>
  drawRectangle(0.22, width - 0.4, height - 0.44, glass) +
  strokePath(`M${-width * 0.2} ${height * 0.35}l0.3 ${height * 0.3}`, white, 0.13);

export const WINDOW_COLUMN: Decal = (width, height) =>
  Array.from({ length: Math.floor(height / 1.2) }, (_, row) =>
    drawRectangle(row * 1.2 + 0.25, width * 0.66, 0.75, '#D5EEFC'),
  ).join('');

export const ARROW_SLIT: Decal = (_, height) => drawArch(height - 2.2, 0.6, 1.3, ink);

export const PORTHOLE: Decal = (_, height) =>
  drawCircle(0, height * 0.45, 0.42, white) + drawCircle(0, height * 0.45, 0.28, COLORS.navy);

export const LAMP: Decal = (_, height) =>
  drawCircle(0, height / 2, 0.4, white) + drawCircle(0, height / 2, 0.27, yellow);

export const GRILLE: Decal = (width, height) =>
  drawRectangle(height * 0.2, width, height * 0.6, ink) +
  [0.4, 0.6]
    .map((ratio) =>
      strokePath(`M${-width * 0.4} ${height * ratio}h${width * 0.8}`, COLORS.silver, 0.07),
    )
    .join('');

export const CLOCK: Decal = (_, height) =>
  drawCircle(0, height / 2, 1.05, ink) +
  drawCircle(0, height / 2, 0.9, white) +
  strokePath(`M0 ${height / 2 + 0.62}v-0.62l0.4 -0.2`, ink, 0.13);

export const EYE: Decal = (_, height) =>
  drawCircle(0, height * 0.62, 0.56, '#FFFFFF') +
  drawCircle(0.06, height * 0.62, 0.33, ink) +
  drawCircle(-0.05, height * 0.62 + 0.13, 0.11, '#FFFFFF');

export const SMILE: Decal = (width, height) =>
  strokePath(
    `M${-width * 0.22} ${height * 0.65}Q0 ${height * 0.1} ${width * 0.22} ${height * 0.65}`,
    ink,
    0.15,
  );

export const PAGE_EDGES: Decal = (width, height) =>
  [0.25, 0.5, 0.75]
    .map((ratio) => strokePath(`M${-width / 2} ${height * ratio}h${width}`, COLORS.tan, 0.05))
    .join('');

export function createDoor(color: string, width = 1.3, height = 2.1): Decal {
  return () =>
    drawArch(0, width + 0.3, height + 0.15, white) +
    drawArch(0, width, height, color) +
    drawCircle(width * 0.28, height * 0.42, 0.1, yellow);
}

export function createStripe(color: string): Decal {
  return (width, height) => drawRectangle(height * 0.42, width, height * 0.2, color);
}

export function createRoundel(color: string): Decal {
  return (_, height) =>
    drawCircle(0, height / 2, height * 0.3, color) +
    drawCircle(0, height / 2, height * 0.14, white);
}
