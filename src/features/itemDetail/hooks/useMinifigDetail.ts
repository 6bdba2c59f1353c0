import type { UseQueryResult } from '@tanstack/react-query';

import { findCatalogItem, listSetsWithMinifig } from '@/db/repositories/catalog';
import { listMinifigCopies } from '@/db/repositories/ownedMinifigs';
import type { CatalogSet, Minifig } from '@/domain/catalog/catalog';
import type { MinifigCopies } from '@/domain/collection/ownedMinifigs';
import { useSqlQuery } from '@/runtime/useSqlQuery';

export interface MinifigDetailData {
  minifig: Minifig;
  /** Every catalog set that holds the figure. */
  sets: CatalogSet[];
  copies: MinifigCopies[];
}

/** The data is null if the cached catalog lacks the figure. */
export function useMinifigDetail(figId: string): UseQueryResult<MinifigDetailData | null> {
  return useSqlQuery(['collection', 'minifig', figId], async (sql) => {
    const minifig = await findCatalogItem(sql, 'minifig', figId);
    if (!minifig) return null;
    const sets = await listSetsWithMinifig(sql, minifig.refId);
    return { minifig, sets, copies: await listMinifigCopies(sql, minifig.refId) };
  });
}
