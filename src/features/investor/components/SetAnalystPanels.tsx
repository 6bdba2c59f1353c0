import type { ReactElement } from 'react';

import type { CatalogSet } from '@/domain/catalog';

// SLOT
export function SetAnalystPanels(_props: { set: CatalogSet }): ReactElement | null {
  return null;
}
