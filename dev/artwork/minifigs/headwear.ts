import { darkenColor, lightenColor } from '@/components/artwork/mixColors';

import { COLORS } from '../colors';
import { fillPath, mirrorShape, strokePath } from '../shapes';
import type { Headwear } from './drawMinifig';

const { ink, silver, white, yellow } = COLORS;

const PARTED_HAIR = 'M-14.5 12Q-18-7 0-7T14.5 12L12 12Q10 5 2 1.5Q-4 7-12 7.5V12Z';
const CROWN = 'M-14.5 5Q-15-9 0-9T14.5 5Z';
const HELMET_SHELL = 'M-16.5 8Q-16.5-8 0-8T16.5 8V18Q16.5 26 8 26H-8Q-16.5 26-16.5 18Z';

function drawHighlight(color: string): string {
  return strokePath('M-10 -1Q-8-4-4-4.5', lightenColor(color, 0.35), 1.6);
}

export function drawShortHair(color: string): Headwear {
  const outline =
    'M-14.5 13Q-18-2-10-5Q-2-10 7-7L12-8L11.5-4Q17 0 14.5 13H12L11 4Q0 8-10 3.5L-12 13Z';
  return { front: fillPath(outline, color) + drawHighlight(color) };
}

export function drawLongHair(color: string): Headwear {
  return {
    back: fillPath('M-15 5H15L17 28H-17Z', darkenColor(color, 0.25)),
    front:
      fillPath(PARTED_HAIR, color) +
      mirrorShape(fillPath('M14.8 3Q17 12 18 24Q18 32 9 34Q13 24 11.5 6Z', color)) +
      drawHighlight(color),
  };
}

export function drawHairBun(color: string): Headwear {
  return {
    back: strokePath('M0-10.5v.01', darkenColor(color, 0.12), 13),
    front:
      fillPath(PARTED_HAIR, color) +
      drawHighlight(color) +
      strokePath('M-4.5-7h9', COLORS.pink, 2.2),
  };
}

export function drawCurlyHair(color: string): Headwear {
  const curls = 'M15 8v.01M13.5 1v.01M9-4v.01M3-6.5v.01M7 .5v.01M0 0v.01';
  return { front: mirrorShape(strokePath(curls, color, 9.5)) + drawHighlight(color) };
}

export function drawCap(color: string): Headwear {
  return {
    front:
      fillPath(CROWN, color) +
      drawHighlight(color) +
      strokePath('M-13 4.5H20', darkenColor(color, 0.2), 3.6) +
      strokePath('M3-2v.01', white, 4.5),
  };
}

export function drawHardHat(color: string): Headwear {
  return {
    front:
      fillPath(CROWN, color) +
      strokePath('M0-8.5V0', lightenColor(color, 0.35), 5) +
      strokePath('M-16.5 4.5h33', darkenColor(color, 0.15), 3.6),
  };
}

export function drawPeakedCap(color: string): Headwear {
  return {
    front:
      fillPath('M-13.5 3L-18-5Q0-14 18-5L13.5 3Z', color) +
      fillPath('M-13.8 1H13.8V5Q0 9.5-13.8 5Z', ink) +
      strokePath('M0-4v.5', yellow, 5),
  };
}

export function drawBrimmedHat(color: string): Headwear {
  return {
    front:
      fillPath('M-13 4L-11-9Q-10-12 0-9.5Q10-12 11-9L13 4Z', color) +
      fillPath('M-12.3-1.5H12.3L13 3H-13Z', darkenColor(color, 0.5)) +
      strokePath('M-21 2Q0 6 21 2', color, 3.8),
  };
}

export function drawVisorHelmet(color: string): Headwear {
  const visor = 'M-8 4H8Q12.5 4 12.5 9V14Q12.5 20.5 6 20.5H-6Q-12.5 20.5-12.5 14V9Q-12.5 4-8 4Z';
  return {
    front:
      fillPath(HELMET_SHELL + visor, color) +
      fillPath(HELMET_SHELL, 'url(#gloss)') +
      strokePath(visor, darkenColor(color, 0.35), 1.4) +
      drawHighlight(color),
  };
}

export function drawKnightHelmet(plumeColor: string): Headwear {
  const outline = 'M-16 24V8Q-16-5 0-9Q16-5 16 8V24L10 21V7H1.6V13H-1.6V7H-10V21Z';
  return {
    back: fillPath('M-2-7Q-5-19 7-18Q16-17 17-7Q10-13 3-7Z', plumeColor),
    front:
      fillPath(outline, COLORS.stone) +
      fillPath(outline, 'url(#gloss)') +
      strokePath('M-14 4H14M0-7V4', silver, 2),
  };
}

export function drawHood(color: string): Headwear {
  return {
    front:
      fillPath(`${HELMET_SHELL}M-11 6.5H11V13Q0 16-11 13Z`, color) +
      fillPath(HELMET_SHELL, 'url(#gloss)') +
      strokePath('M-14.5 3.5h29M-9 19q9 4 18 0', darkenColor(color, 0.25), 1.8),
  };
}

export function drawMask(color: string): Headwear {
  const mask =
    fillPath('M0 8.5Q6 5.5 13 7V13Q6 16 0 13Z', color) + strokePath('M4.3 10.8h1.6', white, 2.8);
  return {
    back: fillPath('M-13 25H13L27 82Q0 87-27 82Z', darkenColor(color, 0.1)),
    front: mirrorShape(mask) + drawShortHair(COLORS.charcoal).front,
  };
}

export function drawWizardHat(color: string): Headwear {
  return {
    back: fillPath('M-14 4H14L17 26H-17Z', COLORS.grey),
    front:
      fillPath('M-13 3L-3-16Q1-21 11-15L5-13L13 3Z', color) +
      strokePath('M-10.5-.5h21', yellow, 2.6) +
      strokePath('M-20 4.5Q0 1.5 20 4.5', darkenColor(color, 0.15), 4),
  };
}

export const PIRATE_HAT: Headwear = {
  front:
    strokePath('M-12.5 14L12 6', ink, 1) +
    strokePath('M-4.6 11v.5', ink, 6) +
    fillPath('M-24 5Q-23-4-14-5Q0-21 14-5Q23-4 24 5Z', COLORS.charcoal) +
    strokePath('M-24 5Q-23-4-14-5Q0-21 14-5Q23-4 24 5', yellow, 1.5) +
    strokePath('M-3.5-6l7 7m0-7l-7 7', white, 1.8),
};

export const CHEF_HAT: Headwear = {
  front:
    strokePath('M-10-8v.01M0-11v.01M10-8v.01', white, 14) +
    fillPath('M-13.5-6h27V5h-27Z', white) +
    fillPath('M-13.5 0h27V5h-27Z', silver),
};

export function drawAnimalHood(color: string): Headwear {
  const opening = 'M0 4Q12 4 12 13T0 21.5T-12 13T0 4Z';
  return {
    back: mirrorShape(
      strokePath('M12-6v.01', color, 12) + strokePath('M12.5-6.5v.01', COLORS.cream, 6),
    ),
    front: fillPath(HELMET_SHELL + opening, color) + fillPath(HELMET_SHELL, 'url(#gloss)'),
  };
}

export const ROBOT_HEAD: Headwear = {
  back:
    strokePath('M0-10V0M-15 11H15', COLORS.stone, 2) +
    strokePath('M0-11v.01M-15 11H15', COLORS.red, 6),
  front:
    fillPath('M-11-3H11q3 0 3 3V20q0 3-3 3H-11q-3 0-3-3V0q0-3 3-3Z', COLORS.grey) +
    strokePath('M-7 8H7', ink, 8) +
    mirrorShape(
      strokePath('M5.5 8v.01', COLORS.glass, 4) + strokePath('M1.5 16v3M4.5 16v3', ink, 1.3),
    ),
};

export function drawPigtails(color: string): Headwear {
  return {
    back: mirrorShape(
      fillPath('M13 2Q25 0 24 14Q23 20 19 23Q20 12 13 9Z', darkenColor(color, 0.12)),
    ),
    front:
      fillPath(PARTED_HAIR, color) +
      drawHighlight(color) +
      mirrorShape(strokePath('M16 2.5v5', COLORS.red, 2.4)),
  };
}

export function drawHeadphones(hairColor: string): Headwear {
  const band = strokePath('M-15 8Q-17-8 0-8T15 8', COLORS.lime, 2.6);
  return {
    front:
      fillPath(PARTED_HAIR, hairColor) + band + mirrorShape(strokePath('M15 8v5', COLORS.lime, 6)),
  };
}
