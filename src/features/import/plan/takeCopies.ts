import type { OwnedItem } from '@/domain/collection/ownedItem';

/** A number of copies and, if they are sold, their sale. */
export type Copies = Pick<OwnedItem, 'quantity' | 'sale'>;

/** Removes `quantity` copies from `remainder`, and returns them with their share of its sale. */
export function takeCopies(remainder: Copies, quantity: number): Copies {
  const { sale } = remainder;
  const share = quantity / remainder.quantity;
  remainder.quantity -= quantity;
  if (sale === null) return { quantity, sale };

  const priceCents = Math.round(sale.priceCents * share);
  const feesCents = Math.round(sale.feesCents * share);
  remainder.sale = {
    ...sale,
    priceCents: sale.priceCents - priceCents,
    feesCents: sale.feesCents - feesCents,
  };
  return { quantity, sale: { ...sale, priceCents, feesCents } };
}
