import type { ItemRef } from '../catalog/catalog';

export const IMPORT_SITES = ['brickset', 'bricklink', 'rebrickable', 'brickeconomy'] as const;
export type ImportSite = (typeof IMPORT_SITES)[number];

/** How many copies of an item a site's exports have added so far. */
export interface ImportedCopies extends ItemRef {
  site: ImportSite;
  quantity: number;
}
