export const wishAlertsMigration = `
ALTER TABLE wish_items ADD COLUMN is_alert_dismissed INTEGER NOT NULL DEFAULT 0;
ALTER TABLE wish_items ADD COLUMN retirement_alert TEXT NOT NULL DEFAULT 'armed';
`;
