import type { ReactElement } from 'react';

// SLOT
export function StreakPill(): ReactElement | null {
  return null;
}
