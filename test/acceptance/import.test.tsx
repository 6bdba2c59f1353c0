import { screen } from 'expo-router/testing-library';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import { createTestApp } from '@test/createTestApp';
import { buildSetListing } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressText } from '@test/userActions';

test('check 11: of 10 rows with 2 unknown, 8 are matched and added and 2 are skipped', async () => {
  const setNumbers = Array.from({ length: 10 }, (_, index) => String(60100 + index));
  const sets = setNumbers.slice(0, 8).map((setNumber) => buildSetListing({ setNumber }));
  const app = await createTestApp({ sets });
  const rows = setNumbers.map((number) => `${number}-1,1`);
  app.services.files.setPickedFile('export.csv', ['Number,QtyOwned', ...rows].join('\n'));
  await renderApp(app, '/import');

  await pressText('Choose file');
  expect(screen.getByText('8 matched')).toBeOnTheScreen();
  expect(screen.getByText('2 skipped')).toBeOnTheScreen();
  await pressText('Import 8 items');

  const ownedItems = await app.runtime.database.read(listOwnedItems);
  expect(ownedItems.map((item) => item.refId)).toEqual(setNumbers.slice(0, 8));
});
