import { findSeriesName } from '@/db/repositories/setGroups';
import { useSqlQuery } from '@/runtime/useSqlQuery';

/** Undefined while loading, and null if the catalog lacks the series. */
export function useSeriesName(seriesNumber: string): string | null | undefined {
  return useSqlQuery(['catalog', 'seriesName', seriesNumber], (sql) =>
    findSeriesName(sql, seriesNumber),
  ).data;
}
