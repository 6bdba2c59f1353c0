import { darkenColor } from '@/components/artwork/mixColors';

import { COLORS } from '../colors';
import { fillPath, mirrorShape, strokePath } from '../shapes';

const SKIN = '#FFCB2E';

/** SVG in the minifigure's coordinates: x = 0 is its centre line, and its head spans y 0 to 22. */
export type Headwear = { front: string; back?: string };

export type Outfit = {
  headwear: Headwear;
  torsoColor: string;
  armColor?: string;
  legColor: string;
  /** SVG on the torso, which spans y 25 to 55. */
  print: string;
};

const HEAD = 'M-7 0H7q6 0 6 6v10q0 6-6 6H-7q-6 0-6-6V6q0-6 6-6Z';
const TORSO = 'M-11 25h22q2.6 0 3 3l3.5 27h-35L-14 28q.4-3 3-3Z';
const LEG = 'M1.2 60H16.5v26H1.2Z';

/** Returns an SVG document of a minifigure from the front, `pixelHeight` high. */
export function drawMinifig(
  { headwear, torsoColor, armColor = torsoColor, legColor, print }: Outfit,
  pixelHeight: number,
): string {
  const layers = [
    '<ellipse cy="91" rx="24" ry="3" fill="#10162B" fill-opacity="0.14"/>',
    headwear.back ?? '',
    mirrorShape(
      strokePath('M22 46l1 6', darkenColor(SKIN, 0.1), 4.4) +
        strokePath('M21.2 60a4.3 4.3 0 1 1 5.6-.6', SKIN, 3.4) +
        fillPath('M12 26.5q7-.5 10 7q3 7 4.5 14l-9 2L12 36Z', darkenColor(armColor, 0.1)) +
        fillPath(LEG, legColor) +
        fillPath('M1.2 63H16.5v5H1.2Z', '#FFFFFF', 0.12) +
        fillPath('M1.2 73H16.5v10H1.2Z', COLORS.ink, 0.14) +
        fillPath('M2.2 83H16q1 0 1 1v7H1.2v-7q0-1 1-1Z', legColor) +
        fillPath('M1.5 83H16.7v1.5H1.5Z', '#FFFFFF', 0.22),
    ),
    fillPath('M-16.5 55h33v5.4H2v11h-4v-11h-14.5Z', darkenColor(legColor, 0.2)),
    fillPath('M-7.5 21h15v5h-15Z', darkenColor(SKIN, 0.18)),
    fillPath(TORSO, torsoColor),
    `<g clip-path="url(#torso)">${print}</g>`,
    fillPath(TORSO, 'url(#gloss)'),
    fillPath(HEAD, SKIN),
    fillPath(HEAD, 'url(#gloss)'),
    mirrorShape(
      strokePath('M4.6 10.4v.6', COLORS.ink, 3.1) + strokePath('M4.6 10.1v.01', '#FFFFFF', 0.9),
    ),
    strokePath('M-4.6 15.6q4.6 4 9.2 0', COLORS.ink, 1.4),
    headwear.front,
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelHeight * (64 / 114)}" height="${pixelHeight}" viewBox="-32 -19 64 114">
    <clipPath id="torso"><path d="${TORSO}"/></clipPath>
    <linearGradient id="gloss">
      <stop stop-color="white" stop-opacity="0.22"/>
      <stop offset="0.45" stop-color="white" stop-opacity="0"/>
      <stop offset="0.6" stop-opacity="0"/>
      <stop offset="1" stop-opacity="0.12"/>
    </linearGradient>
    <!-- The shadow keeps the edge of white clothes visible on a white card. -->
    <filter id="edge"><feDropShadow dx="0" dy="0" stdDeviation="0.5" flood-opacity="0.4"/></filter>
    <g filter="url(#edge)">${layers.join('')}</g></svg>`;
}
