import type { ReactElement } from 'react';

// SLOT
export function WishlistsScreen(): ReactElement | null {
  return null;
}
