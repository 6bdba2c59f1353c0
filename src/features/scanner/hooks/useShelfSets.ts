import type { UseQueryResult } from '@tanstack/react-query';

import { listShelfSets } from '@/db/repositories/shelf';
import type { ShelfSet } from '@/domain/scanning/shelf';
import { useSqlQuery } from '@/runtime/useSqlQuery';

/** The scanned sets, newest first. */
export function useShelfSets(): UseQueryResult<ShelfSet[]> {
  return useSqlQuery(['device', 'shelf'], listShelfSets);
}

/** The shelf as it was on mount, so that the purchase form keeps its rows while it closes. */
export function useShelfSnapshot(): UseQueryResult<ShelfSet[]> {
  return useSqlQuery(['snapshot', 'shelf'], listShelfSets, { gcTime: 0 });
}
