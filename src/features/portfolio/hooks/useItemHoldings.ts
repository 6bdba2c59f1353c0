import type { ItemRef } from '@/domain/catalog/catalog';
import type { ValuedHolding } from '@/domain/portfolio/portfolio';

import { usePortfolio } from './usePortfolio';

/** The user's records of one item, sold ones included. */
export function useItemHoldings({ kind, refId }: ItemRef): ValuedHolding[] {
  const holdings = usePortfolio().data?.holdings ?? [];
  return holdings.filter(({ ownedItem }) => ownedItem.kind === kind && ownedItem.refId === refId);
}
