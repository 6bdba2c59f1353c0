import type { Condition } from './ownedItem';
import type { ItemRef } from '../catalog/catalog';

/** The sources of an import: four sites, and the collector's own spreadsheet. */
export const IMPORT_SITES = [
  'brickset',
  'bricklink',
  'rebrickable',
  'brickeconomy',
  'spreadsheet',
] as const;
export type ImportSite = (typeof IMPORT_SITES)[number];
export type ExportSite = Exclude<ImportSite, 'spreadsheet'>;

/** A list that is imported again as it grows, such as a site's collection or one spreadsheet. */
export interface ImportList {
  site: ImportSite;
  listNumber: number;
  /** A spreadsheet's file name in lower case, without its extension. Empty for a site. */
  listName: string;
}

/** One entry of a list's ledger: the state of one item after all imports of that list. */
export interface ImportedCopies extends ImportList, ItemRef {
  /** The most copies, sold ones included, that any version of the list has had. */
  quantity: number;
  /** True once any version of the list has had the item as a wishlist row. */
  isWished: boolean;
  /** The condition given to added copies whose rows stated none. */
  assumedCondition: Condition | null;
  /** Of the item's rows at the latest import; null if unknown. */
  checksum: number | null;
}

/** The item that the user picked by search for a row that the catalog did not match. */
export interface PickedMatch extends ItemRef {
  /** The row's number and name in lower case, which identify it in a later file. */
  rowText: string;
}
