import type { ReactElement } from 'react';

import type { CatalogItem } from '@/domain/catalog';

// SLOT
export function SourcePricePanel(_props: { item: CatalogItem }): ReactElement | null {
  return null;
}
