import type { ReactElement } from 'react';

// SLOT
export function DiscoverScreen(): ReactElement | null {
  return null;
}
