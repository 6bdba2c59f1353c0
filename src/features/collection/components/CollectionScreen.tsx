import type { ReactElement } from 'react';

// SLOT
export function CollectionScreen(): ReactElement | null {
  return null;
}
