import { findCatalogItem } from '@/db/repositories/catalog';
import { parseProductCode, type ProductCode } from '@/domain/scanning/productCode';
import { useRuntime } from '@/runtime/context';
import { useSqlQuery } from '@/runtime/useSqlQuery';

import { chooseSet } from '../services/feedback';
import { lookUpCode } from '../services/scanCode';

interface TypedCode {
  /** Null for a set number, which can have seven digits as a bag code has. */
  code: ProductCode | null;
  /** Opens the sheet for the code, or for the set with that number. */
  submitCode: () => void;
}

/** The barcode or bag code that `query` is, if any. */
export function useTypedCode(query: string): TypedCode {
  const runtime = useRuntime();
  const code = parseProductCode(query);
  const digits = code?.digits ?? '';
  const { data: set, isPending } = useSqlQuery(
    ['catalog', 'numberedSet', digits],
    (sql) => findCatalogItem(sql, 'set', digits),
    { enabled: code !== null },
  );

  function submitCode(): void {
    if (set) chooseSet(runtime, set);
    else if (code) void lookUpCode(runtime, code);
  }

  return { code: isPending || set ? null : code, submitCode };
}
