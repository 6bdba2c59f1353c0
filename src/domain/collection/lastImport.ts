import type { ImportedCopies, ImportList } from './importSite';
import type { OwnedItem } from './ownedItem';
import type { WishItem } from '../wishlists/wishlist';

/** Copies that an import added to a record. `previousQuantity` is 0 for a record that it created. */
export interface QuantityChange {
  id: string;
  previousQuantity: number;
  addedQuantity: number;
  /** True for a record that the import created as sold. */
  isSold: boolean;
}

/** The records of one purchase before and after an import filled in details or a sale. */
export interface PurchaseRewrite {
  oldParts: OwnedItem[];
  newParts: OwnedItem[];
}

/** What the latest import wrote, which is enough to undo it. */
export interface LastImport {
  fileName: string;
  /** An ISO 8601 instant. */
  committedAt: string;
  list: ImportList;
  /** The ledger of `list` before the import. */
  previousCopies: ImportedCopies[];
  quantityChanges: QuantityChange[];
  rewrites: PurchaseRewrite[];
  addedWishIds: string[];
  createdWishlistId: string | null;
  fulfilledWishes: WishItem[];
}
