import { storedLastImport } from '@/db/repositories/importUndo';
import type { LastImport } from '@/domain/collection/lastImport';
import { useSqlQuery } from '@/runtime/useSqlQuery';

/** Null while loading, and if there is no import to undo. */
export function useLastImport(): LastImport | null {
  const { data } = useSqlQuery(['collection', 'lastImport'], storedLastImport.read, { gcTime: 0 });
  return data ?? null;
}
