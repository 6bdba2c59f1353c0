import type { UseQueryResult } from '@tanstack/react-query';

import { readOwnedSetValuations } from '@/db/repositories/prices';
import type { Valuation } from '@/domain/catalog/catalog';
import { useSqlQuery } from '@/runtime/useSqlQuery';

import { useAnalystAccess } from './useAnalystAccess';

/** The owned sets' valuations by set number, in analyst mode. All callers share one read. */
export function useOwnedValuations(): UseQueryResult<Map<string, Valuation>> {
  const enabled = useAnalystAccess() === 'enabled';
  return useSqlQuery(['collection', 'valuations'], readOwnedSetValuations, { enabled });
}
