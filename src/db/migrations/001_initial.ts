const USER_TABLES = `
CREATE TABLE owned_items (
  id TEXT PRIMARY KEY NOT NULL,
  kind TEXT NOT NULL,
  ref_id TEXT NOT NULL,
  quantity INTEGER NOT NULL CHECK (quantity BETWEEN 1 AND 999),
  purchase_cents INTEGER CHECK (purchase_cents >= 0),
  purchase_currency TEXT,
  purchase_date TEXT,
  condition TEXT NOT NULL,
  source TEXT NOT NULL,
  notes TEXT NOT NULL,
  sale_cents INTEGER CHECK (sale_cents >= 0),
  sale_fees_cents INTEGER CHECK (sale_fees_cents >= 0),
  sale_currency TEXT,
  sale_date TEXT,
  created_at TEXT NOT NULL
) STRICT;

-- Copies already imported per site and item, so that an updated export adds only the new ones.
CREATE TABLE imported_copies (
  site TEXT NOT NULL,
  kind TEXT NOT NULL,
  ref_id TEXT NOT NULL,
  quantity INTEGER NOT NULL,
  PRIMARY KEY (site, kind, ref_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE wishlists (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  name_key TEXT NOT NULL UNIQUE,
  sort_order INTEGER NOT NULL
) STRICT;

CREATE TABLE wish_items (
  id TEXT PRIMARY KEY NOT NULL,
  wishlist_id TEXT NOT NULL REFERENCES wishlists (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  ref_id TEXT NOT NULL,
  price_type TEXT NOT NULL,
  target_cents INTEGER CHECK (target_cents >= 0),
  target_currency TEXT,
  alerted INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  UNIQUE (wishlist_id, kind, ref_id)
) STRICT;

CREATE TABLE portfolio_points (
  date TEXT PRIMARY KEY,
  value_usd_cents INTEGER NOT NULL,
  invested_usd_cents INTEGER NOT NULL,
  copy_count INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE badges (
  code TEXT PRIMARY KEY,
  earned_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE stored_values (
  key TEXT PRIMARY KEY NOT NULL,
  document TEXT NOT NULL
) STRICT;
`;

// A "document" column holds JSON. The price tables are read only by the exact id of a catalog item.
const CATALOG_TABLES = `
CREATE TABLE catalog_items (
  kind TEXT NOT NULL,
  ref_id TEXT NOT NULL COLLATE NOCASE,
  search_text TEXT NOT NULL,
  search_rank INTEGER NOT NULL,
  document TEXT NOT NULL,
  PRIMARY KEY (kind, ref_id)
) STRICT, WITHOUT ROWID;

-- Covers the search, so that its scan reads no document and fits SQLite's page cache.
CREATE INDEX catalog_items_search ON catalog_items (kind, search_rank DESC, search_text, ref_id);

CREATE TABLE current_prices (
  kind TEXT NOT NULL,
  ref_id TEXT NOT NULL,
  document TEXT NOT NULL,
  valuation_document TEXT,
  PRIMARY KEY (ref_id, kind)
) STRICT, WITHOUT ROWID;

CREATE TABLE price_snapshots (
  kind TEXT NOT NULL,
  ref_id TEXT NOT NULL,
  source TEXT NOT NULL,
  date TEXT NOT NULL,
  is_asking INTEGER NOT NULL,
  new_usd_cents INTEGER,
  used_usd_cents INTEGER,
  sold_count INTEGER,
  PRIMARY KEY (ref_id, kind, source)
) STRICT, WITHOUT ROWID;

CREATE TABLE price_histories (
  set_number TEXT PRIMARY KEY,
  document TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE set_barcodes (
  set_number TEXT NOT NULL COLLATE NOCASE,
  barcode TEXT NOT NULL,
  PRIMARY KEY (set_number, barcode)
) STRICT, WITHOUT ROWID;
CREATE INDEX set_barcodes_by_barcode ON set_barcodes (barcode);

CREATE TABLE set_minifigs (
  set_number TEXT NOT NULL COLLATE NOCASE,
  fig_id TEXT NOT NULL COLLATE NOCASE,
  quantity INTEGER NOT NULL,
  PRIMARY KEY (set_number, fig_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX set_minifigs_by_fig_id ON set_minifigs (fig_id);

CREATE TABLE bag_codes (
  code TEXT PRIMARY KEY,
  series TEXT NOT NULL,
  name TEXT NOT NULL,
  set_number TEXT,
  fig_id TEXT,
  is_withdrawn INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE fx_rates (
  currency TEXT NOT NULL,
  date TEXT NOT NULL,
  micros_per_usd INTEGER NOT NULL,
  PRIMARY KEY (currency, date)
) STRICT, WITHOUT ROWID;

CREATE TABLE highlights (
  sort_order INTEGER PRIMARY KEY,
  list_name TEXT NOT NULL,
  set_number TEXT NOT NULL COLLATE NOCASE,
  gain_document TEXT
) STRICT;
`;

export const initialMigration = USER_TABLES + CATALOG_TABLES;
