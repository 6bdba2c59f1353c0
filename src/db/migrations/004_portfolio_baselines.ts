export const portfolioBaselinesMigration = `
ALTER TABLE portfolio_points ADD COLUMN checksum INTEGER;

-- The prices behind the two newest points.
CREATE TABLE baselines (
  date TEXT PRIMARY KEY,
  catalog_date TEXT NOT NULL,
  rate_date TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE baseline_prices (
  date TEXT NOT NULL REFERENCES baselines (date) ON DELETE CASCADE,
  item_key TEXT NOT NULL,
  new_usd_cents INTEGER,
  new_basis TEXT,
  new_source TEXT,
  used_usd_cents INTEGER,
  used_basis TEXT,
  used_source TEXT,
  PRIMARY KEY (date, item_key)
) STRICT, WITHOUT ROWID;

CREATE TABLE own_value_changes (
  id INTEGER PRIMARY KEY,
  purchase_id TEXT NOT NULL,
  condition TEXT NOT NULL,
  quantity INTEGER NOT NULL,
  date TEXT NOT NULL,
  previous_cents INTEGER,
  previous_currency TEXT,
  value_cents INTEGER,
  value_currency TEXT
) STRICT;
`;
