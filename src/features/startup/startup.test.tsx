import { fireEvent, screen } from '@testing-library/react-native';

import { listPortfolioPoints } from '@/db/repositories/portfolioPoints';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem } from '@test/factories';
import { relaunchApp, renderApp } from '@test/renderApp';
import { waitUntilIdle } from '@test/waitUntilIdle';

async function renderAppWithFailingDatabase() {
  const { services, connection } = await createTestApp();
  const openConnection = jest
    .fn()
    .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'))
    .mockResolvedValue(connection);
  await renderApp({ services: { ...services, openConnection } });
}

async function renderAppWithNewerDatabase() {
  const { services, connection } = await createTestApp();
  await connection.execAsync('PRAGMA user_version = 999');
  await relaunchApp({ services });
  return connection;
}

/** Launches an app whose collection holds set 10255, with `overrides` among its services. */
async function relaunchWithServices(overrides) {
  const { services } = await createTestApp({ ownedItems: [buildOwnedItem()] });
  await relaunchApp({ services: { ...services, ...overrides } });
  return services;
}

function throwError() {
  throw new Error('Injected failure.');
}

async function exportBackupFromScreen({ files }) {
  const shareFile = jest.spyOn(files, 'shareFile');
  fireEvent.press(screen.getByText('Export a backup'));
  await waitUntilIdle();
  return shareFile.mock.lastCall[0].content;
}

it('offers a backup when the cache cannot be created', async () => {
  const { services, connection } = await createTestApp({ ownedItems: [buildOwnedItem()] });
  await connection.execAsync('DETACH catalog');

  await relaunchApp({
    services: { ...services, cacheFile: { path: ':memory:', deleteFile: throwError } },
  });

  expect(await exportBackupFromScreen(services)).toContain('"10255"');
});

describe('after a render failure', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('offers a backup', async () => {
    const services = await relaunchWithServices({ setNativeAppearance: throwError });

    expect(await exportBackupFromScreen(services)).toContain('"10255"');
  });

  it('reports a backup that could not be exported', async () => {
    const services = await relaunchWithServices({ setNativeAppearance: throwError });
    jest.spyOn(services.files, 'shareFile').mockRejectedValue(new Error('disk full'));

    await exportBackupFromScreen(services);

    expect(screen.getByText(/The file couldn’t be exported/)).toBeOnTheScreen();
  });
});

it('offers no backup when the records cannot be read', async () => {
  await relaunchWithServices({ openConnection: async () => throwError() });

  expect(screen.queryByText('Export a backup')).toBeNull();
});

it('offers a backup of a database from a newer release', async () => {
  await renderAppWithNewerDatabase();

  expect(screen.getByText('Export a backup')).toBeOnTheScreen();
});

it('explains a database that does not open', async () => {
  await renderAppWithFailingDatabase();

  expect(screen.getByText('Your collection couldn’t be opened')).toBeOnTheScreen();
});

it('opens the database on a retry', async () => {
  await renderAppWithFailingDatabase();

  fireEvent.press(screen.getByText('Try again'));
  await waitUntilIdle();

  expect(screen.getByText('Wishlists')).toBeOnTheScreen();
});

it('asks for an update if the database is from a newer release', async () => {
  await renderAppWithNewerDatabase();

  expect(screen.getByText('Update Studbook to continue')).toBeOnTheScreen();
});

it('leaves the version of a newer database unchanged', async () => {
  const connection = await renderAppWithNewerDatabase();

  expect(await connection.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: 999 }]);
});

it('saves the portfolio point of the day', async () => {
  const app = await createTestApp({ ownedItems: [buildOwnedItem({ quantity: 2 })] });

  await renderApp(app);
  await waitUntilIdle();

  expect(await listPortfolioPoints(app.connection)).toMatchObject([
    { date: '2027-01-08', valueUsdCents: 50000, investedUsdCents: 10000, copyCount: 2 },
  ]);
});

it('explains a link to a route that does not exist', async () => {
  await renderApp(await createTestApp(), '/no-such-page');

  expect(screen.getByText('This page doesn’t exist')).toBeOnTheScreen();
});
