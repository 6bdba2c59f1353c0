/**
 * The cache has no migrations: a file of another version is replaced and downloaded again. Raise
 * this with any change to the tables or to what the row mappers store, such as a new enum value.
 */
export const CACHE_SCHEMA_VERSION = 1;

/** Queries name these tables without `catalog.`, so no user table may share a name with one. */
export const CACHE_SCHEMA = `
CREATE TABLE catalog.catalog_version (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  catalog_id TEXT NOT NULL,
  published_at TEXT NOT NULL CHECK (datetime(published_at) IS NOT NULL),
  synced_on TEXT NOT NULL,
  credits TEXT NOT NULL CHECK (json_type(credits) = 'array')
) STRICT;

CREATE TABLE catalog.catalog_items (
  kind TEXT NOT NULL CHECK (kind IN ('set', 'minifig')),
  ref_id TEXT NOT NULL COLLATE NOCASE,
  name TEXT NOT NULL,
  image_url TEXT,
  is_withdrawn INTEGER NOT NULL,
  search_text TEXT NOT NULL,
  -- The length of the start of search_text that holds the number and the name.
  search_name_length INTEGER NOT NULL,
  search_rank INTEGER NOT NULL,

  -- Sets only.
  theme TEXT CHECK (kind != 'set' OR theme IS NOT NULL),
  subtheme TEXT,
  category TEXT,
  year INTEGER CHECK (kind != 'set' OR year IS NOT NULL),
  pieces INTEGER CHECK (kind != 'set' OR pieces IS NOT NULL),
  status TEXT,
  launch_date TEXT CHECK (launch_date IS date(launch_date)),
  exit_date TEXT CHECK (exit_date IS date(exit_date)),
  retail_gbp_cents INTEGER,
  retail_usd_cents INTEGER,
  retail_eur_cents INTEGER,
  retail_cad_cents INTEGER,
  retail_aud_cents INTEGER,
  retail_ils_cents INTEGER,
  series_number TEXT,
  series_name TEXT,
  collectible_kind TEXT,
  is_collectible_figure INTEGER,
  bricklink_number TEXT COLLATE NOCASE,

  -- Minifigures only.
  bricklink_id TEXT COLLATE NOCASE,
  series TEXT,
  is_exclusive INTEGER,

  PRIMARY KEY (kind, ref_id)
) STRICT, WITHOUT ROWID;

-- Covers the search by box text, so that its scan reads no other column.
CREATE INDEX catalog.catalog_items_search
ON catalog_items (kind, search_rank DESC, search_text, ref_id);

CREATE INDEX catalog.catalog_items_by_series
ON catalog_items (series_number) WHERE series_number IS NOT NULL;

-- The search index, derived from the other tables. An id is a rank by popularity, from 0.
CREATE TABLE catalog.search_items (
  kind TEXT NOT NULL,
  id INTEGER NOT NULL,
  ref_id TEXT NOT NULL,
  PRIMARY KEY (kind, id)
) STRICT, WITHOUT ROWID;

-- name_ids and context_ids are JSON arrays of search_items ids.
CREATE TABLE catalog.search_words (
  kind TEXT NOT NULL,
  word TEXT NOT NULL,
  name_ids TEXT NOT NULL,
  context_ids TEXT NOT NULL,
  PRIMARY KEY (kind, word)
) STRICT;
CREATE INDEX catalog.search_words_without_digits
ON search_words (kind, word) WHERE word NOT GLOB '*[0-9]*';

CREATE TABLE catalog.current_prices (
  kind TEXT NOT NULL,
  ref_id TEXT NOT NULL,
  new_usd_cents INTEGER CHECK (new_usd_cents >= 0),
  new_basis TEXT,
  new_source TEXT,
  new_date TEXT CHECK (new_date IS date(new_date)),
  new_previous_usd_cents INTEGER CHECK (new_previous_usd_cents >= 0),
  used_usd_cents INTEGER CHECK (used_usd_cents >= 0),
  used_basis TEXT,
  used_source TEXT,
  used_date TEXT CHECK (used_date IS date(used_date)),
  used_previous_usd_cents INTEGER CHECK (used_previous_usd_cents >= 0),
  changed_on TEXT CHECK (changed_on IS date(changed_on)),
  PRIMARY KEY (ref_id, kind)
) STRICT, WITHOUT ROWID;

CREATE TABLE catalog.valuations (
  ref_id TEXT PRIMARY KEY,
  brick_score INTEGER NOT NULL CHECK (brick_score BETWEEN 0 AND 100),
  retirement_factor INTEGER,
  growth_factor INTEGER,
  demand_factor INTEGER,
  supply_factor INTEGER,
  theme_factor INTEGER,
  piece_value_factor INTEGER,
  confidence INTEGER NOT NULL CHECK (confidence BETWEEN 0 AND 100),
  trend_90 REAL,
  volatility REAL,
  tier TEXT,
  new_growth REAL NOT NULL,
  used_growth REAL NOT NULL,
  low_ratios TEXT NOT NULL CHECK (json_type(low_ratios) = 'array'),
  high_ratios TEXT NOT NULL CHECK (json_type(high_ratios) = 'array'),
  low_ratio_12 REAL NOT NULL,
  high_ratio_12 REAL NOT NULL,
  low_ratio_24 REAL NOT NULL,
  high_ratio_24 REAL NOT NULL,
  new_prediction_usd_cents INTEGER,
  used_prediction_usd_cents INTEGER,
  comparables TEXT NOT NULL CHECK (json_type(comparables) = 'array')
) STRICT, WITHOUT ROWID;

CREATE TABLE catalog.price_snapshots (
  kind TEXT NOT NULL,
  ref_id TEXT NOT NULL,
  source TEXT NOT NULL,
  date TEXT NOT NULL CHECK (date IS date(date)),
  is_asking INTEGER NOT NULL,
  new_usd_cents INTEGER CHECK (new_usd_cents >= 0),
  used_usd_cents INTEGER CHECK (used_usd_cents >= 0),
  is_new_set_aside INTEGER NOT NULL,
  is_used_set_aside INTEGER NOT NULL,
  sold_count INTEGER,
  PRIMARY KEY (ref_id, kind, source)
) STRICT, WITHOUT ROWID;

CREATE TABLE catalog.price_histories (
  set_number TEXT PRIMARY KEY,
  days TEXT NOT NULL,
  new_usd_cents TEXT NOT NULL CHECK (json_array_length(new_usd_cents) = json_array_length(days)),
  used_usd_cents TEXT NOT NULL CHECK (json_array_length(used_usd_cents) = json_array_length(days))
) STRICT, WITHOUT ROWID;

CREATE TABLE catalog.set_barcodes (
  set_number TEXT NOT NULL COLLATE NOCASE,
  barcode TEXT NOT NULL,
  PRIMARY KEY (set_number, barcode)
) STRICT, WITHOUT ROWID;
CREATE INDEX catalog.set_barcodes_by_barcode ON set_barcodes (barcode);

CREATE TABLE catalog.set_minifigs (
  set_number TEXT NOT NULL COLLATE NOCASE,
  fig_id TEXT NOT NULL COLLATE NOCASE,
  quantity INTEGER NOT NULL,
  PRIMARY KEY (set_number, fig_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX catalog.set_minifigs_by_fig_id ON set_minifigs (fig_id);

CREATE TABLE catalog.bag_codes (
  code TEXT PRIMARY KEY,
  series TEXT NOT NULL,
  name TEXT NOT NULL,
  set_number TEXT,
  fig_id TEXT,
  is_withdrawn INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX catalog.bag_codes_by_set_number ON bag_codes (set_number);
CREATE INDEX catalog.bag_codes_by_fig_id ON bag_codes (fig_id);

CREATE TABLE catalog.fx_rates (
  currency TEXT NOT NULL,
  date TEXT NOT NULL CHECK (date IS date(date)),
  micros_per_usd INTEGER NOT NULL CHECK (micros_per_usd > 0),
  PRIMARY KEY (currency, date)
) STRICT, WITHOUT ROWID;

CREATE TABLE catalog.highlights (
  sort_order INTEGER PRIMARY KEY,
  list_name TEXT NOT NULL,
  set_number TEXT NOT NULL COLLATE NOCASE,
  gain_percent REAL,
  gain_start_date TEXT,
  gain_end_date TEXT
) STRICT;

PRAGMA catalog.user_version = ${CACHE_SCHEMA_VERSION};
`;
