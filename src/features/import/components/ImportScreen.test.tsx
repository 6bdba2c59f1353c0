import { act, fireEvent, screen } from 'expo-router/testing-library';

import { listOwnedItems } from '@/db/repositories/ownedItems';
import VERSION_1_BACKUP from '@/features/backup/fixtures/backupVersion1.json';
import { syncCatalog } from '@/features/sync/services/syncCatalog';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem } from '@test/factories';
import { importFile } from '@test/importActions';
import { readMixedFile } from '@test/importFiles';
import { renderApp } from '@test/renderApp';
import { seedWishlists } from '@test/seedWishlists';
import { pressText } from '@test/userActions';
import { waitUntilIdle } from '@test/waitUntilIdle';

const BRICKSET_FILE = 'Number,QtyOwned\n10255-1,1';

async function openImportFile(app, text) {
  app.services.files.setPickedFile('export.csv', text);
  await renderApp(app, '/import');
  await pressText('Choose file');
}

it('gives the reason for a skipped row', async () => {
  await openImportFile(await createTestApp(), `${BRICKSET_FILE}\n99999-1,1`);

  expect(screen.getByText('Not in the catalogue')).toBeOnTheScreen();
});

it('counts harmless rows apart from the skipped ones', async () => {
  await openImportFile(await createTestApp(), `${BRICKSET_FILE}\n99999-1,1\n10264-1,0\n10270-1,0`);

  expect(screen.getByText('1 skipped')).toBeOnTheScreen();
  expect(screen.getByText('2 ignored')).toBeOnTheScreen();
});

it.each([
  ['an unknown', '99999-1'],
  ['a missing', ''],
])('imports a row with %s number as the set that the user picks', async (_, number) => {
  const app = await createTestApp();
  await openImportFile(
    app,
    `Number,SetName,QtyOwned\n10264-1,Garage,0\n${number},Assembly Square,2`,
  );

  await pressText('Find');
  fireEvent.press(await screen.findByText(/^10255/));
  await pressText('Import 2 items');

  expect(await app.runtime.database.read(listOwnedItems)).toMatchObject([
    { refId: '10255', quantity: 2 },
  ]);
});

it('commits nothing until the question about owned sets is answered', async () => {
  await openImportFile(await createTestApp({ ownedItems: [buildOwnedItem()] }), BRICKSET_FILE);

  expect(screen.getByRole('button', { name: 'Choose an answer to continue' })).toBeDisabled();
});

it('opens the wishlist that received the wanted rows', async () => {
  const app = await createTestApp();
  await seedWishlists(app, { Birthday: [] });
  await openImportFile(app, 'Number,QtyOwned,Want\n10255-1,0,X');
  await pressText('Import 1 item');

  await pressText('Brickset wanted');

  expect(screen.getByText('Assembly Square')).toBeOnTheScreen();
});

it('offers Undo of the last import on a later visit', async () => {
  const app = await createTestApp();
  await importFile(app, readMixedFile());
  await renderApp(app, '/import');

  await pressText('Undo');
  await pressText('Undo import');

  expect(await app.runtime.database.read(listOwnedItems)).toEqual([]);
});

it('shows the quantity and price of a record that a row raises', async () => {
  const app = await createTestApp({ ownedItems: [buildOwnedItem({ condition: 'built' })] });

  await openImportFile(app, BRICKSET_FILE);
  await pressText('More copies');

  expect(screen.getByText('1 → 2 copies, at the $50.00 you paid')).toBeOnTheScreen();
});

it('stores the answer to a question', async () => {
  const app = await createTestApp();
  await openImportFile(app, BRICKSET_FILE);

  await pressText('Sealed');
  await pressText('Import 1 item');

  expect(await app.runtime.database.read(listOwnedItems)).toMatchObject([{ condition: 'sealed' }]);
});

it('commits once on a double tap, so that Undo removes everything', async () => {
  const app = await createTestApp();
  await openImportFile(app, BRICKSET_FILE);

  fireEvent.press(screen.getByText('Import 1 item'));
  await pressText('Import 1 item');
  await pressText('Undo this import');
  await pressText('Undo import');

  expect(await app.runtime.database.read(listOwnedItems)).toEqual([]);
});

it('removes the imported items on Undo', async () => {
  const app = await createTestApp();
  await openImportFile(app, BRICKSET_FILE);
  await pressText('Import 1 item');

  await pressText('Undo this import');
  await pressText('Undo import');

  expect(await app.runtime.database.read(listOwnedItems)).toEqual([]);
});

it('stops asking for prices paid once every imported item has one', async () => {
  await openImportFile(await createTestApp(), BRICKSET_FILE);
  await pressText('Import 1 item');
  await pressText('Add prices paid');

  await pressText(/^Retail /);
  await pressText('Save 1 price');
  await pressText('Done');

  expect(screen.getByText('Import complete')).toBeOnTheScreen();
  expect(screen.queryByText('Add prices paid')).toBeNull();
});

it('leads to Restore when the file is a backup', async () => {
  await openImportFile(await createTestApp(), JSON.stringify(VERSION_1_BACKUP));

  await pressText('Restore a backup');

  expect(screen.getByText('Choose backup file')).toBeOnTheScreen();
});

it("offers to read another site's export as that site's", async () => {
  await openImportFile(await createTestApp(), 'Set Number,Quantity\n10255-1,1');

  await pressText('Read it as Rebrickable');

  expect(screen.getByText('1 matched')).toBeOnTheScreen();
});

it('names the cause when the file is refused', async () => {
  await openImportFile(await createTestApp(), 'Part,Color,Quantity\n3001,4,12');

  expect(screen.getByText(/This is a parts list/)).toBeOnTheScreen();
});

it('opens the preview once the first catalog download completes', async () => {
  const app = await createTestApp({ isFreshInstall: true });
  app.server.isReachable = false;
  await openImportFile(app, BRICKSET_FILE);
  expect(screen.getByText('Your file is ready')).toBeOnTheScreen();

  app.server.isReachable = true;
  await act(() => syncCatalog(app.runtime));
  await waitUntilIdle();

  expect(screen.getByText('1 matched')).toBeOnTheScreen();
});

describe('column mapping', () => {
  async function openSpreadsheet(app, text) {
    app.services.files.setPickedFile('list.csv', text);
    await renderApp(app, '/import');
    await pressText('My own spreadsheet');
    await pressText('Choose file');
  }

  async function finishImport(app) {
    await pressText('Continue · 1 matched');
    await pressText(/^Import \d items?$/);
    return app.runtime.database.read(listOwnedItems);
  }

  it('imports the column that the user assigns to a field', async () => {
    const app = await createTestApp();
    await openSpreadsheet(app, 'Set,Outlay\n10255,180');

    await pressText('Price paid');
    fireEvent.press(screen.getByRole('radio', { name: /Outlay/ }));

    expect(await finishImport(app)).toMatchObject([{ purchasePrice: { cents: 18000 } }]);
  });

  it('applies the meaning that the user gives an unknown word', async () => {
    const app = await createTestApp();
    await openSpreadsheet(app, 'Set,Condition\n10255,Pristine');

    await pressText('“Pristine”');
    await pressText('Sealed');

    expect(await finishImport(app)).toMatchObject([{ condition: 'sealed' }]);
  });

  it('divides a price that the user declares a total', async () => {
    const app = await createTestApp();
    await openSpreadsheet(app, 'Set,Qty,Paid\n10255,2,400');

    await pressText('In total');

    expect(await finishImport(app)).toMatchObject([{ purchasePrice: { cents: 20000 } }]);
  });

  it('shows a sold row without a sale price among the skipped rows', async () => {
    await openSpreadsheet(await createTestApp(), 'Set,Status\n10255,Owned\n10255,Sold');

    await pressText('Continue · 2 matched');

    expect(screen.getByText(/^Sold, but has no sale price/)).toBeOnTheScreen();
  });

  it('offers to date a sale when every row is an undated sale', async () => {
    await openSpreadsheet(await createTestApp(), 'Set,Sold for\n10255,310');
    await pressText('Continue · 1 matched');

    await pressText('Use today');

    expect(screen.getByText('Import 1 item')).toBeOnTheScreen();
  });

  it('asks for the set number column when none is found', async () => {
    await openSpreadsheet(await createTestApp(), 'Title,Author\nDune,Herbert');

    expect(screen.getByText('Which column has the set numbers?')).toBeOnTheScreen();
  });

  it("is offered for a file without the site's columns", async () => {
    await openImportFile(await createTestApp(), 'Setnummer;Anzahl\n10255;1');

    await pressText('Match the columns myself');

    expect(screen.getByText('Continue · 1 matched')).toBeOnTheScreen();
  });

  it('is offered by the preview for a column that is not read', async () => {
    await openImportFile(await createTestApp(), 'Number,QtyOwned,Outlay\n10255-1,1,180');

    await pressText('1 column won’t be imported');

    expect(screen.getByText('Match your columns')).toBeOnTheScreen();
  });
});
