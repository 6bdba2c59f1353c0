import type { ReactElement } from 'react';

// SLOT
export function DataSettings(): ReactElement | null {
  return null;
}
