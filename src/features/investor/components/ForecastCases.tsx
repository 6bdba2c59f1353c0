import type { ReactElement } from 'react';

import type { CatalogSet, PriceType } from '@/domain/catalog';

// SLOT
export function ForecastCases(_props: {
  set: CatalogSet;
  priceType: PriceType;
  getMargin?: (salePriceCents: number) => number;
}): ReactElement | null {
  return null;
}
