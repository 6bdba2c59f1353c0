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

/** How many copies of an item a site's exports have added so far. */
export interface ImportedCopies extends ItemRef {
  site: ImportSite;
  quantity: number;
}
