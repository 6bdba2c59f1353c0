import type { UseQueryResult } from '@tanstack/react-query';

import { findCatalogItem } from '@/db/repositories/catalog';
import { listPurchaseParts } from '@/db/repositories/ownedItems';
import type { OwnedItem } from '@/domain/collection/ownedItem';
import type { Holding } from '@/domain/portfolio/portfolio';
import { useSqlQuery } from '@/runtime/useSqlQuery';

export interface HoldingSnapshot extends Holding {
  /** Every record of the same purchase, `ownedItem` included. */
  parts: OwnedItem[];
}

/**
 * The record `id` as it was when its form opened, or null if there is none. The query is outside
 * the `collection` scope, so that a form does not change while it closes after its own save.
 */
export function useHoldingSnapshot(id: string): UseQueryResult<HoldingSnapshot | null> {
  return useSqlQuery(
    ['snapshot', 'holdingSnapshot', id],
    async (sql): Promise<HoldingSnapshot | null> => {
      const parts = await listPurchaseParts(sql, [id]);
      const ownedItem = parts.find((part) => part.id === id);
      if (!ownedItem) return null;
      const catalogItem = await findCatalogItem(sql, ownedItem.kind, ownedItem.refId);
      return { ownedItem, catalogItem, parts };
    },
    { gcTime: 0 },
  );
}
