import type { ReactElement } from 'react';

// SLOT
export function NotificationSettings(): ReactElement | null {
  return null;
}
