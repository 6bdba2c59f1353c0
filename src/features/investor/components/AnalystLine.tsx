import type { ReactElement } from 'react';

import type { CatalogSet, PriceType } from '@/domain/catalog';

// SLOT
export function AnalystLine(_props: {
  set: CatalogSet;
  priceType?: PriceType;
}): ReactElement | null {
  return null;
}
