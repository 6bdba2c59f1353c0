// Draws the images in assets/images from the app's own bricks: `npx tsx dev/generateIcons.ts`.
import path from 'node:path';
import sharp from 'sharp';

import { drawBricks } from '@/components/artwork/brickGeometry';
import { BRICK_SCENES } from '@/components/artwork/brickScenes';
import { PALETTES } from '@/theme/colors';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const CANVAS_SIZE = 1024;

const BACKGROUND = `
  <linearGradient id="gradient" x2="0.8" y2="1">
    <stop stop-color="${PALETTES.light.accent}"/>
    <stop offset="1" stop-color="${PALETTES.valueCard.background}"/>
  </linearGradient>
  <pattern id="studs" width="128" height="128" patternUnits="userSpaceOnUse">
    <circle cx="64" cy="64" r="38" fill="white" fill-opacity="0.05"/>
  </pattern>
  <rect width="100%" height="100%" fill="url(#gradient)"/>
  <rect width="100%" height="100%" fill="url(#studs)"/>`;

/** `scale` is the share of the canvas that the logo spans. */
function drawLogo(scale: number, bricks = BRICK_SCENES.logo): string {
  const { viewBox, paths } = drawBricks(bricks);
  const size = CANVAS_SIZE * scale;
  const offset = (CANVAS_SIZE - size) / 2;
  const elements = paths.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('');
  return `<svg x="${offset}" y="${offset}" width="${size}" height="${size}" viewBox="${viewBox}">${elements}</svg>`;
}

/** Android reads only the alpha channel of these icons, so the faces differ in opacity. */
function drawSilhouette(scale: number): string {
  const grayBricks = BRICK_SCENES.logo.map((brick) => ({ ...brick, color: '#D8D8D8' }));
  return `<mask id="logo">${drawLogo(scale, grayBricks)}</mask>
    <rect width="100%" height="100%" fill="white" mask="url(#logo)"/>`;
}

const IMAGES = [
  // The App Store rejects an icon that has an alpha channel.
  { name: 'icon', size: 1024, content: BACKGROUND + drawLogo(0.66), isOpaque: true },
  { name: 'adaptive-icon', size: 1024, content: drawLogo(0.46) },
  { name: 'monochrome-icon', size: 1024, content: drawSilhouette(0.46) },
  { name: 'splash-icon', size: 1024, content: drawLogo(0.66) },
  { name: 'notification-icon', size: 96, content: drawSilhouette(0.92) },
  { name: 'favicon', size: 64, content: BACKGROUND + drawLogo(0.8) },
];

async function writeImages(): Promise<void> {
  for (const { name, size, content, isOpaque = false } of IMAGES) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${content}</svg>`;
    await sharp(Buffer.from(svg))
      .resize(size)
      .flatten(isOpaque)
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

void writeImages();
