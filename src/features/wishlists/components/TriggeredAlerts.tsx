import type { ReactElement } from 'react';

// SLOT
export function TriggeredAlerts(): ReactElement | null {
  return null;
}
