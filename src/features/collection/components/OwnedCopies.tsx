import type { ReactElement } from 'react';

import type { ItemRef } from '@/domain/catalog';

// SLOT
export function OwnedCopies(_props: { item: ItemRef }): ReactElement | null {
  return null;
}
