import { COLORS } from '../colors';
import { fillPath, mirrorShape, strokePath } from '../shapes';

const { darkBrown, glass, ink, red, white, yellow } = COLORS;

const BELT = fillPath('M-18 50h36v4h-36Z', darkBrown) + fillPath('M-3 49.5h6v5h-6Z', yellow);

export function drawJacket(shirtColor: string): string {
  return (
    fillPath('M-6 25H6L4 55H-4Z', shirtColor) +
    mirrorShape(fillPath('M6 25h4L8.5 32L4.8 41ZM8 45h6v1.5H8Z', ink, 0.3))
  );
}

export function drawTie(color: string): string {
  return (
    fillPath('M-7.5 25h15L0 47Z', white) +
    fillPath('M-2 26h4L1 30L2.5 40L0 45L-2.5 40L-1 30Z', color) +
    strokePath('M8 36h3.5', yellow, 2)
  );
}

export function drawStripes(color: string): string {
  return strokePath('M-18 31h36M-18 37.5h36M-18 44h36M-18 50.5h36', color, 2.8);
}

export function drawOveralls(color: string): string {
  return (
    fillPath('M-10 25h4V36H6V25h4V47L18 50V55H-18V50L-10 47Z', color) +
    strokePath('M-7 38.5v.01M7 38.5v.01', yellow, 2.4) +
    fillPath('M-4 42h8v6h-8Z', ink, 0.2)
  );
}

export function drawStar(color: string): string {
  return fillPath('M0 29l2.5 5.5 6 .6-4.5 4 1.3 6L0 42l-5.3 3.1 1.3-6-4.5-4 6-.6Z', color) + BELT;
}

export function drawShield(color: string): string {
  return (
    fillPath('M-7.5 30h15V39Q7 45 0 48Q-7 45-7.5 39Z', color) +
    strokePath('M-4 40L0 35L4 40', white, 2.2) +
    BELT
  );
}

export function drawRobe(color: string): string {
  return strokePath('M8 25L-6 48M-8 25L0 38', color, 2.4) + fillPath('M-18 47h36v5h-36Z', color);
}

export function drawButtons(color: string): string {
  return (
    fillPath('M-8 25H8L0 32Z', red) +
    mirrorShape(strokePath('M5 36v.01M5 42v.01M5 48v.01', color, 2.6))
  );
}

export function drawSafetyBands(color: string): string {
  return (
    strokePath('M-18 46h36M-8 25V46M8 25V46', color, 3.6) + fillPath('M-.5 25h1V55h-1Z', ink, 0.4)
  );
}

export const CONTROL_PANEL =
  fillPath('M-7 33H7q2 0 2 2v10q0 2-2 2H-7q-2 0-2-2V35q0-2 2-2Z', COLORS.navy) +
  strokePath('M-5 37.5H5', glass, 3) +
  strokePath('M-4.5 43v.01', red, 3) +
  strokePath('M0 43v.01M4.5 43v.01', yellow, 3);
