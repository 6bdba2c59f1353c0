import { countCatalogSets } from '@/db/repositories/catalog';
import { useSqlQuery } from '@/runtime/useSqlQuery';

/** Undefined while loading. */
export function useCatalogSetCount(): number | undefined {
  return useSqlQuery(['catalog', 'setCount'], countCatalogSets).data;
}
