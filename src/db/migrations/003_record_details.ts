/**
 * Adds the location, own value and purchase id of each record. Version 1 split a record by copying
 * every column but the id, quantity and sale, so records that agree in the rest are one purchase.
 */
export const recordDetailsMigration = `
ALTER TABLE owned_items ADD COLUMN location TEXT NOT NULL DEFAULT '';
ALTER TABLE owned_items ADD COLUMN own_value_cents INTEGER CHECK (own_value_cents >= 0);
ALTER TABLE owned_items ADD COLUMN own_value_currency TEXT;
ALTER TABLE owned_items ADD COLUMN purchase_id TEXT NOT NULL DEFAULT '';

UPDATE owned_items SET purchase_id = purchases.first_id
FROM (
  SELECT id, first_value(id) OVER (
    PARTITION BY kind, ref_id, created_at, purchase_cents, purchase_currency, purchase_date,
      condition, source, notes
    ORDER BY rowid
  ) AS first_id
  FROM owned_items
) AS purchases
WHERE purchases.id = owned_items.id;
`;
