import { countOwnedMinifigs } from '@/db/repositories/ownedMinifigs';
import { useSqlQuery } from '@/runtime/useSqlQuery';

/** The copies inside unsold sets plus the standalone ones. Undefined while loading. */
export function useOwnedMinifigCount(): number | undefined {
  return useSqlQuery(['collection', 'minifigCount'], countOwnedMinifigs).data;
}
