import { openMemoryConnection } from '@test/fakes/sqlConnection';

import { initialMigration } from './001_initial';
import { recordDetailsMigration } from './003_record_details';

const VERSION_1_RECORDS = `
INSERT INTO owned_items VALUES
  ('kept', 'set', '10255', 2, 5000, 'USD', NULL, 'sealed', 'purchase', '',
   NULL, NULL, NULL, NULL, '2026-06-01T12:00:00.000Z'),
  ('dearer', 'set', '10255', 1, 9000, 'USD', NULL, 'sealed', 'purchase', '',
   NULL, NULL, NULL, NULL, '2026-06-01T12:00:00.000Z'),
  ('sold', 'set', '10255', 1, 5000, 'USD', NULL, 'sealed', 'purchase', '',
   12000, 0, 'USD', '2026-07-01', '2026-06-01T12:00:00.000Z');
`;

it('joins the parts of a split record, and no other record, into one purchase', async () => {
  const connection = await openMemoryConnection();
  await connection.execAsync(initialMigration + VERSION_1_RECORDS);

  await connection.execAsync(recordDetailsMigration);

  const query = 'SELECT id, purchase_id FROM owned_items ORDER BY rowid';
  expect(await connection.getAllAsync(query, [])).toEqual([
    { id: 'kept', purchase_id: 'kept' },
    { id: 'dearer', purchase_id: 'dearer' },
    { id: 'sold', purchase_id: 'kept' },
  ]);
});
