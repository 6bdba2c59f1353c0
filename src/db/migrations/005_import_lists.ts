export const importListsMigration = `
ALTER TABLE imported_copies RENAME TO imported_copies_1;

CREATE TABLE imported_copies (
  site TEXT NOT NULL,
  list_number INTEGER NOT NULL,
  list_name TEXT NOT NULL,
  kind TEXT NOT NULL,
  ref_id TEXT NOT NULL,
  quantity INTEGER NOT NULL,
  is_wished INTEGER NOT NULL,
  assumed_condition TEXT,
  checksum INTEGER,
  PRIMARY KEY (site, list_number, kind, ref_id)
) STRICT, WITHOUT ROWID;

-- Version 1 did not store the assumed condition, whose default was 'built'.
INSERT INTO imported_copies
SELECT site, 0, '', kind, ref_id, quantity, 0, 'built', NULL FROM imported_copies_1;
DROP TABLE imported_copies_1;

-- Version 1 put a site's wanted rows in the wishlist '<site> wanted'.
WITH sites (site) AS (VALUES ('brickset'), ('bricklink'), ('rebrickable'), ('brickeconomy'))
INSERT INTO imported_copies
SELECT site, 0, '', kind, ref_id, 0, 1, NULL, NULL
FROM sites
JOIN wishlists ON name_key = site || ' wanted'
JOIN wish_items ON wishlist_id = wishlists.id
WHERE true
ON CONFLICT DO UPDATE SET is_wished = 1;
`;
