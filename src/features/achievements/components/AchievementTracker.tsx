import type { ReactElement } from 'react';

// SLOT
export function AchievementTracker(): ReactElement | null {
  return null;
}
