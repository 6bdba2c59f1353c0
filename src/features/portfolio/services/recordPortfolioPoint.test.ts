import { saveOwnedItems } from '@/db/repositories/ownedItems';
import { listPortfolioPoints, savePortfolioPoints } from '@/db/repositories/portfolioPoints';
import { syncCatalog } from '@/features/sync/services/syncCatalog';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem } from '@test/factories';

import { recordPortfolioPoint } from './recordPortfolioPoint';

test('no point is saved while the catalog is missing', async () => {
  const { connection, runtime } = await createTestApp({ isFreshInstall: true });
  await saveOwnedItems(connection, [buildOwnedItem()]);

  await recordPortfolioPoint(runtime);

  expect(await listPortfolioPoints(connection)).toEqual([]);
});

test("no point is saved before the day's first sync", async () => {
  const { connection, runtime } = await createTestApp({ ownedItems: [buildOwnedItem()] });
  jest.setSystemTime(new Date(2027, 0, 9, 12));

  await recordPortfolioPoint(runtime);

  expect(await listPortfolioPoints(connection)).toEqual([]);
});

test('only the two newest points keep their prices', async () => {
  const { connection, runtime } = await createTestApp({ ownedItems: [buildOwnedItem()] });

  for (const dayOfMonth of [8, 9, 12, 12]) {
    jest.setSystemTime(new Date(2027, 0, dayOfMonth, 12));
    await syncCatalog(runtime);
    await recordPortfolioPoint(runtime);
  }

  expect(await connection.getAllAsync('SELECT date FROM baseline_prices', [])).toEqual([
    { date: '2027-01-09' },
    { date: '2027-01-12' },
  ]);
});

test('a point without a checksum takes that of the present records, and keeps its amounts', async () => {
  const { connection, runtime } = await createTestApp({ ownedItems: [buildOwnedItem()] });
  const point = { date: '2026-12-01', valueUsdCents: 21_000, investedUsdCents: 5000, copyCount: 1 };
  await savePortfolioPoints(connection, [{ ...point, checksum: null }]);

  await recordPortfolioPoint(runtime);

  const [oldPoint, newPoint] = await listPortfolioPoints(connection);
  expect(oldPoint).toEqual({ ...point, checksum: newPoint.checksum });
});
