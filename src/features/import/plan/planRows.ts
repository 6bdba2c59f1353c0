import type { CatalogItem, PriceType } from '@/domain/catalog/catalog';
import type { NewOwnedItem, OwnedItem, Sale } from '@/domain/collection/ownedItem';
import type { Money } from '@/domain/money/money';

import type { MatchedEntry } from './matching';
import type { RowLabel, RowWarning } from '../readers/types';

interface PlannedRow {
  label: RowLabel;
  catalogItem: CatalogItem;
}

/** A file entry with the user's answers applied. */
export interface PlannedPurchase extends PlannedRow {
  entry: MatchedEntry;
  purchase: NewOwnedItem;
  sale: Sale | null;
  warnings: RowWarning[];
}

export interface AddedRow extends PlannedPurchase {
  /** The record whose quantity this row raises, as it is before this row; null for a new record. */
  mergeTarget: OwnedItem | null;
}

export type RecordChanges = Partial<
  Pick<
    OwnedItem,
    'purchasePrice' | 'purchaseDate' | 'condition' | 'notes' | 'location' | 'ownValue' | 'sale'
  >
>;

/** A row that adds details or a sale to `quantity` copies of `record`. */
export interface UpdatedRow extends PlannedRow {
  record: OwnedItem;
  quantity: number;
  changes: RecordChanges;
}

/** A row, or part of one, that changes nothing. */
export interface RepeatedRow extends PlannedRow {
  cause: 'recorded' | 'sold' | 'deleted' | 'wished' | 'wishRemoved' | 'wishBought';
  copyCount: number;
}

export interface WishRow extends PlannedRow {
  priceType: PriceType;
  targetPrice: Money | null;
}
