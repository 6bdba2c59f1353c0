import type { UseQueryResult } from '@tanstack/react-query';

import { findCatalogItem, type ItemOfKind } from '@/db/repositories/catalog';
import { type ItemKind, normalizeSetNumber } from '@/domain/catalog/catalog';
import { useSqlQuery } from '@/runtime/useSqlQuery';

/** The data is null if the cached catalog lacks the item. Accepts `75192` and `75192-1`. */
export function useCatalogItem<Kind extends ItemKind>(
  kind: Kind,
  refId: string,
): UseQueryResult<ItemOfKind<Kind> | null> {
  return useSqlQuery(['catalog', 'item', kind, refId], (sql) =>
    findCatalogItem(sql, kind, normalizeSetNumber(refId)),
  );
}
