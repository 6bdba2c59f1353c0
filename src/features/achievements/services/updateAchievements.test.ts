import { listBadges } from '@/db/repositories/achievements';
import { deleteOwnedItems } from '@/db/repositories/ownedItems';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem, buildSale } from '@test/factories';
import { seedStreak } from '@test/seedStreak';

import { updateAchievements } from './updateAchievements';

describe('updateAchievements', () => {
  it.each([
    [1, 'sets1'],
    [9, 'sets1'],
    [10, 'sets10'],
    [50, 'sets50'],
    [100, 'sets100'],
    [499, 'sets100'],
    [500, 'sets500'],
  ])('awards %i copies the badges up to %s', async (quantity, expectedCode) => {
    const { runtime } = await createTestApp({ ownedItems: [buildOwnedItem({ quantity })] });

    expect((await updateAchievements(runtime)).at(-1)).toBe(expectedCode);
  });

  it.each([
    [6, []],
    [7, ['streak7']],
    [30, ['streak7', 'streak30']],
  ])('awards day %i of a streak the badges %j', async (dayCount, expectedCodes) => {
    const app = await createTestApp();
    await seedStreak(app, { current: dayCount - 1, lastOpenDate: '2027-01-07' });

    expect(await updateAchievements(app.runtime)).toEqual(expectedCodes);
  });

  it('counts a sold set as a sale only', async () => {
    const { runtime } = await createTestApp({
      ownedItems: [buildOwnedItem({ sale: buildSale() })],
    });

    expect(await updateAchievements(runtime)).toEqual(['firstSale']);
  });

  it('does not count a minifigure as a set', async () => {
    const { runtime } = await createTestApp({ ownedItems: [buildOwnedItem({ kind: 'minifig' })] });

    expect(await updateAchievements(runtime)).toEqual([]);
  });

  it('awards a badge once', async () => {
    const { runtime } = await createTestApp({ ownedItems: [buildOwnedItem()] });
    await updateAchievements(runtime);

    expect(await updateAchievements(runtime)).toEqual([]);
  });

  it('keeps a badge after the collection shrinks', async () => {
    const ownedItem = buildOwnedItem();
    const { runtime } = await createTestApp({ ownedItems: [ownedItem] });
    await updateAchievements(runtime);
    await runtime.database.write((sql) => deleteOwnedItems(sql, [ownedItem.id]));

    await updateAchievements(runtime);

    expect(await runtime.database.read(listBadges)).toMatchObject([{ code: 'sets1' }]);
  });
});
