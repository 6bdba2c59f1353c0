import type { CatalogItem, CatalogSet, Valuation } from '@/domain/catalog/catalog';
import { getReliableValuation } from '@/domain/valuation/confidence';

import { usePriceSnapshots } from './usePriceSnapshots';

export type InvestorSubject = {
  item: CatalogItem;
  /** The set whose prices a minifigure took. */
  pricingSet?: CatalogSet;
};

type InvestorContent = {
  /** Null without a forecast. */
  valuation: Valuation | null;
  /** Zero if only the model has a price, because every user sees that estimate. */
  sourceCount: number;
  isEmpty: boolean;
};

/** What the investor tier adds to the detail screen of `item`. */
export function useInvestorContent({ item, pricingSet }: InvestorSubject): InvestorContent {
  const { data: snapshots = [] } = usePriceSnapshots(pricingSet ?? item);
  const valuation = item.kind === 'set' ? getReliableValuation(item) : null;
  const sourceCount = snapshots.some(({ source }) => source !== 'model') ? snapshots.length : 0;
  return { valuation, sourceCount, isEmpty: !valuation && sourceCount === 0 };
}
