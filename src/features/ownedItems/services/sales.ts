import { revertSale, sellCopies, type SoldCopies } from '@/domain/collection/purchaseParts';
import type { Runtime } from '@/runtime/runtime';

import { rewritePurchases } from './rewritePurchases';

/** Sells copies of the record `id`, or replaces the sale that it already has. */
export function saveSale(
  runtime: Runtime,
  { id, ...soldCopies }: SoldCopies & { id: string },
): Promise<void> {
  return rewritePurchases(runtime, [id], (parts) =>
    sellCopies(parts, id, soldCopies, runtime.services.createId),
  );
}

export function undoSale(runtime: Runtime, id: string): Promise<void> {
  return rewritePurchases(runtime, [id], (parts) => revertSale(parts, id));
}
