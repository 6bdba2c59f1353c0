import type { ItemRef } from '@/domain/catalog/catalog';
import type { ImportSite } from '@/domain/collection/importSite';
import type { Condition, ItemSource } from '@/domain/collection/ownedItem';
import type { Cents } from '@/domain/money/money';

import type { CurrencyMark } from './amounts';
import type { DateReadings } from './dates';
import type { Destination } from './layouts';
import type { Column } from './sheetMapping';

/** Identifies a row to the user, in the file's own terms. */
export interface RowLabel {
  /** Empty unless several sheets of a workbook are imported. */
  sheetName: string;
  rowNumber: number;
  number: string;
  name: string;
}

export type SkipReason =
  | 'notOwned'
  | 'insideSets'
  | 'sold'
  | 'undatedSale'
  | 'futureSale'
  | 'deleted'
  | 'cancelledOrder'
  | 'alreadyFilled'
  | 'unknownStatus'
  | 'skippedStatus'
  | 'part'
  | 'instructions'
  | 'box'
  | 'otherItemType'
  | 'missingItemType'
  | 'missingNumber'
  | 'invalidNumber'
  | 'numberIsDate'
  | 'invalidQuantity'
  | 'extraCells'
  | 'totalRow'
  | 'noItem'
  | 'seriesMultipack'
  | 'unknownSet'
  | 'unknownMinifig';

export interface SkippedRow {
  label: RowLabel;
  reason: SkipReason;
}

/** A cell that could not be kept as the file has it. The rest of the row is imported. */
export interface RowWarning {
  code:
    | 'shortNumber'
    | 'quantityLimit'
    | 'invalidPrice'
    | 'ambiguousPrice'
    | 'unsupportedCurrency'
    | 'feesCurrency'
    | 'unusedSalePrice'
    | 'invalidDate'
    | 'futureDate'
    | 'saleDatedToday'
    | 'longNote'
    | 'longLocation';
  cellText: string;
}

/** `markedNew` is Brickset's default for every copy, and no evidence of a sealed box. */
export type FileCondition = Condition | 'markedNew' | 'unstated';

export interface FilePrice {
  cents: Cents;
  currencyMark: Exclude<CurrencyMark, 'unsupported'>;
}

/** The price and fees are totals for the entry's whole quantity. */
export interface FileSale {
  price: FilePrice | null;
  feesCents: Cents;
  date: DateReadings;
}

/** `refId` is the number in the file, which for BrickLink and minifigures is not the catalog's. */
export interface FileReference extends ItemRef {
  /** True if only the form of the number suggests `kind`, so that the catalog may correct it. */
  isKindInferred: boolean;
}

/** The copies of one item that a row describes. Ambiguous values are left for the preview to ask. */
export interface FileEntry extends FileReference {
  label: RowLabel;
  destination: Destination;
  quantity: number;
  condition: FileCondition;
  pricePaid: FilePrice | null;
  targetPrice: FilePrice | null;
  purchaseDate: DateReadings;
  /** Entries of one item with the same key are the parts of one purchase. */
  purchaseKey: string | null;
  source: ItemSource;
  location: string;
  ownValue: FilePrice | null;
  /** Null for copies that are still owned. */
  sale: FileSale | null;
  notes: string;
  warnings: RowWarning[];
}

export interface ImportFile {
  /** The site whose layout the file has, which may not be the one that the user picked. */
  site: ImportSite;
  /** Set where the file does not say whether its items are owned. Every entry then has it. */
  suggestedDestination: Destination | null;
  /** Excludes the header and blank rows. */
  rowCount: number;
  entries: FileEntry[];
  skippedRows: SkippedRow[];
  /** The entries of the skipped rows that lack only an item, which the user can pick. */
  unmatchedEntries: FileEntry[];
  /** The non-empty columns that no field reads, other than those that the site always writes. */
  unreadColumns: Column[];
}
