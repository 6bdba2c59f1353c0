import type { ReactElement } from 'react';

// SLOT
export function TodayScreen(): ReactElement | null {
  return null;
}
