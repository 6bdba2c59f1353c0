import type { ItemRef } from '@/domain/catalog/catalog';
import type { ImportSite } from '@/domain/collection/importSite';
import type { Condition } from '@/domain/collection/ownedItem';
import type { Cents } from '@/domain/money/money';

import type { CurrencyMark } from './amounts';
import type { DateReadings } from './dates';
import type { Destination } from './layouts';

/** Identifies a row to the user, in the file's own terms. */
export interface RowLabel {
  rowNumber: number;
  number: string;
  name: string;
}

export type SkipReason =
  | 'notOwned'
  | 'insideSets'
  | 'sold'
  | 'deleted'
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
  | 'seriesMultipack'
  | 'unknownSet'
  | 'unknownMinifig'
  | 'alreadyOwned';

export interface SkippedRow {
  label: RowLabel;
  reason: SkipReason;
}

/** A cell that could not be kept as the file has it. The rest of the row is imported. */
export interface RowWarning {
  code: 'quantityLimit' | 'invalidPrice' | 'unsupportedCurrency' | 'invalidDate' | 'futureDate';
  cellText: string;
}

/** `markedNew` is Brickset's default for every copy, and no evidence of a sealed box. */
export type FileCondition = Condition | 'markedNew' | 'unstated';

export interface FilePrice {
  cents: Cents;
  currencyMark: Exclude<CurrencyMark, 'unsupported'>;
}

/**
 * What one row says about copies of one item, with whatever it leaves open. `refId` is the
 * catalog's set number, or the site's own id of a figure.
 */
export interface FileEntry extends ItemRef {
  label: RowLabel;
  destination: Destination;
  quantity: number;
  condition: FileCondition;
  pricePaid: FilePrice | null;
  targetPrice: FilePrice | null;
  purchaseDate: DateReadings;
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
}
