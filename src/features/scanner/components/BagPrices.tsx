import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import type { CatalogItem } from '@/domain/catalog/catalog';
import { MarketPriceStats } from '@/features/catalog/components/MarketPriceStats';
import { useCatalogItem } from '@/features/catalog/hooks/useCatalogItem';

export function BagPrices({ matchedItem }: { matchedItem: CatalogItem }): ReactElement {
  const item = useCatalogItem(matchedItem.kind, matchedItem.refId).data ?? matchedItem;
  return (
    <Card variant="outlined">
      <MarketPriceStats item={item} size="large" />
    </Card>
  );
}
