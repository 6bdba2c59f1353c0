import { getDetailsKey, MAX_QUANTITY, type OwnedItem, type Sale } from './ownedItem';

export interface SoldCopies {
  quantity: number;
  sale: Sale;
}

/** The records that replace `ownedItem`. A partial sale moves the sold copies to `splitId`. */
export function applySale(
  ownedItem: OwnedItem,
  { quantity, sale }: SoldCopies,
  splitId: string,
): OwnedItem[] {
  if (quantity < 1 || quantity > ownedItem.quantity) {
    throw new RangeError(`quantity must be from 1 to ${ownedItem.quantity}, got ${quantity}.`);
  }
  if (quantity === ownedItem.quantity) return [{ ...ownedItem, sale }];
  return [
    { ...ownedItem, quantity: ownedItem.quantity - quantity, sale: null },
    { ...ownedItem, id: splitId, quantity, sale },
  ];
}

/**
 * The unsold record that holds the copies of `soldItem` again: the one of `ownedItems` that they
 * were split from, if it still describes them and has room, otherwise their own.
 */
export function revertSale(soldItem: OwnedItem, ownedItems: OwnedItem[]): OwnedItem {
  const originalItem = ownedItems.find(
    (ownedItem) =>
      ownedItem.id !== soldItem.id &&
      ownedItem.sale === null &&
      ownedItem.quantity + soldItem.quantity <= MAX_QUANTITY &&
      ownedItem.purchaseId === soldItem.purchaseId &&
      getDetailsKey(ownedItem) === getDetailsKey(soldItem),
  );
  if (!originalItem) return { ...soldItem, sale: null };
  return { ...originalItem, quantity: originalItem.quantity + soldItem.quantity };
}
