import type { UseQueryResult } from '@tanstack/react-query';

import { findCatalogItem } from '@/db/repositories/catalog';
import { findOwnedItem } from '@/db/repositories/ownedItems';
import type { Holding } from '@/domain/portfolio/portfolio';
import { useSqlQuery } from '@/runtime/useSqlQuery';

/**
 * The record `id` as it was when its form opened, or null if there is none. The query is outside
 * the `collection` scope, so that a form does not change while it closes after its own save.
 */
export function useHoldingSnapshot(id: string): UseQueryResult<Holding | null> {
  return useSqlQuery(
    ['catalog', 'holdingSnapshot', id],
    async (sql): Promise<Holding | null> => {
      const ownedItem = await findOwnedItem(sql, id);
      if (!ownedItem) return null;
      const catalogItem = await findCatalogItem(sql, ownedItem.kind, ownedItem.refId);
      return { ownedItem, catalogItem };
    },
    { gcTime: 0 },
  );
}
