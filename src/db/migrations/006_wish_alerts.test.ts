import { openMemoryConnection } from '@test/fakes/sqlConnection';

import { initialMigration } from './001_initial';
import { wishAlertsMigration } from './006_wish_alerts';
import { listWishItems } from '../repositories/wishlists';

const VERSION_1_RECORDS = `
INSERT INTO wishlists VALUES ('list', 'Birthday', 'birthday', 0);
INSERT INTO wish_items VALUES
  ('wish', 'list', 'set', '75192', 'new', 60000, 'GBP', 1, '2026-06-03T12:00:00.000Z');
`;

it('keeps a fired price alert visible, and arms the retirement alert', async () => {
  const connection = await openMemoryConnection();
  await connection.execAsync(initialMigration + VERSION_1_RECORDS);

  await connection.execAsync(wishAlertsMigration);

  expect(await listWishItems(connection)).toMatchObject([
    { alerted: true, isAlertDismissed: false, retirementAlert: 'armed' },
  ]);
});
