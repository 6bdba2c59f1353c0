import { listMinifigCopies } from '@/db/repositories/ownedMinifigs';
import type { ItemRef } from '@/domain/catalog/catalog';
import { useSqlQuery } from '@/runtime/useSqlQuery';

/** The numbers of the unsold sets that hold the minifigure `item`. Empty for a set. */
export function useContainingSetNumbers({ kind, refId }: ItemRef): string[] {
  const { data: copies = [] } = useSqlQuery(
    ['collection', 'containingSets', refId],
    (sql) => listMinifigCopies(sql, refId),
    { enabled: kind === 'minifig' },
  );
  return [...new Set(copies.flatMap(({ setNumber }) => setNumber ?? []))];
}
