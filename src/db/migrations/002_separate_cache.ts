/**
 * Removes the cache, which has its own file from this version on. DROP TABLE visits every page of
 * its table, so a damaged cache would fail it, and every launch with it. Deleting the schema entries
 * reads none of those pages, and the VACUUM requested here reclaims them.
 */
export const separateCacheMigration = `
PRAGMA writable_schema = ON;
DELETE FROM sqlite_schema WHERE tbl_name IN (
  'catalog_items', 'current_prices', 'price_snapshots', 'price_histories', 'set_barcodes',
  'set_minifigs', 'bag_codes', 'fx_rates', 'highlights'
);
PRAGMA writable_schema = RESET;

DELETE FROM stored_values WHERE key = 'catalogVersion';
INSERT INTO stored_values (key, document) VALUES ('isVacuumPending', 'true');
`;
