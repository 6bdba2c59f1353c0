import type { ReactElement } from 'react';

// SLOT
export function MinifigList(): ReactElement | null {
  return null;
}
