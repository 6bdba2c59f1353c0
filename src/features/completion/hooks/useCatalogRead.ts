import { useHasCatalog } from '@/runtime/useSyncState';

export interface ReadStatus {
  isError: boolean;
  refetch: () => unknown;
}

export interface CatalogRead<Data> extends ReadStatus {
  /** Undefined while loading, after a failed first read, and until the catalog is downloaded. */
  data: Data | undefined;
}

/** Combines the status of the `queries` that `data` is computed from. */
export function useCatalogRead<Data>(
  data: Data | undefined,
  queries: ReadStatus[],
): CatalogRead<Data> {
  return {
    data: useHasCatalog() ? data : undefined,
    isError: queries.some(({ isError }) => isError),
    refetch: () => queries.map((query) => query.refetch()),
  };
}
