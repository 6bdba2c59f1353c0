import { revertSale, sellCopies, type SoldCopies } from '@/domain/collection/purchaseParts';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

import { rewritePurchases } from './rewritePurchases';

/** Sells copies of the record `id`, or replaces the sale that it already has. */
export async function saveSale(
  runtime: Runtime,
  { id, ...soldCopies }: SoldCopies & { id: string },
): Promise<void> {
  const { createId } = runtime.services;
  await commitChanges(runtime, ['collection'], (sql) =>
    rewritePurchases(sql, [id], (parts) => sellCopies(parts, id, soldCopies, createId)),
  );
}

export async function undoSale(runtime: Runtime, id: string): Promise<void> {
  await commitChanges(runtime, ['collection'], (sql) =>
    rewritePurchases(sql, [id], (parts) => revertSale(parts, id)),
  );
}
