import { storedLeaderboardRegistration } from '@/db/repositories/leaderboard';
import { DEFAULT_SETTINGS } from '@/domain/user/settings';
import { EMPTY_USER_DATA } from '@/domain/user/userData';
import { deleteAllData, restoreBackup } from '@/features/backup/services/replaceUserData';
import { createTestApp } from '@test/createTestApp';
import { buildOwnedItem } from '@test/factories';
import { FakeLeaderboard } from '@test/fakes/leaderboard';
import type { FakeResponse } from '@test/fakes/server';
import { renderApp } from '@test/renderApp';

import { joinLeaderboard, leaveLeaderboard } from './membership';
import { syncLeaderboard } from './syncLeaderboard';

const ANON_ID = '11111111-1111-4111-8111-111111111111';
const BACKUP_ANON_ID = '22222222-2222-4222-8222-222222222222';

/** The collection is three copies worth $750 in all. */
async function createLeaderboardApp(anonId: string | null = ANON_ID) {
  const app = await createTestApp({
    settings: { anonId },
    ownedItems: [buildOwnedItem({ quantity: 3 })],
  });
  const readStanding = async () =>
    (await app.runtime.database.read(storedLeaderboardRegistration.read))?.standing;
  return { ...app, leaderboard: new FakeLeaderboard(app.server), readStanding };
}

async function createRankedApp() {
  const app = await createLeaderboardApp();
  await syncLeaderboard(app.runtime);
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe('posting', () => {
  it('sends nothing before the user joins', async () => {
    const { runtime, server } = await createLeaderboardApp(null);
    server.requests = [];

    await syncLeaderboard(runtime);

    expect(server.requests).toEqual([]);
  });

  it('sends the id, the set count and the value band only', async () => {
    const { leaderboard } = await createRankedApp();

    expect(leaderboard.entries).toEqual([{ anonId: ANON_ID, setCount: 3, valueBand: 2 }]);
  });

  it('sends no value band before the catalog is downloaded', async () => {
    const { runtime, server } = await createTestApp({ isFreshInstall: true });
    await joinLeaderboard(runtime);

    await expect(syncLeaderboard(runtime)).rejects.toThrow('valueBand is unknown');
    expect(server.requests).toEqual([]);
  });

  it.each<[string, FakeResponse]>([
    ['a timeout', 'noResponse'],
    ['the rate limit', { status: 429 }],
    ["a proxy's own JSON", { status: 200, body: { message: 'Sign in' } }],
  ])('keeps the last rank after %s', async (_cause, response) => {
    const { runtime, server, readStanding } = await createRankedApp();
    server.setResponse('POST /leaderboard', response);

    await expect(syncLeaderboard(runtime)).rejects.toThrow();

    expect(await readStanding()).toMatchObject({ rank: 42, entryCount: 250 });
  });

  it('stores the rank if only the band counts fail', async () => {
    const { runtime, server, readStanding } = await createLeaderboardApp();
    server.setResponse('GET /leaderboard/bands', { status: 503 });

    await syncLeaderboard(runtime);

    expect(await readStanding()).toMatchObject({ rank: 42, bandCounts: null });
  });
});

describe('the entry is removed', () => {
  it('on leaving', async () => {
    const { runtime, leaderboard } = await createRankedApp();

    expect(await leaveLeaderboard(runtime)).toBe('removed');
    expect(leaderboard.entries).toEqual([]);
  });

  it('at the next sync after leaving offline', async () => {
    const { runtime, server, leaderboard } = await createRankedApp();
    server.isReachable = false;
    expect(await leaveLeaderboard(runtime)).toBe('pending');

    server.isReachable = true;
    await syncLeaderboard(runtime);

    expect(leaderboard.entries).toEqual([]);
  });

  it('if the response to its post was lost', async () => {
    const { runtime, leaderboard } = await createLeaderboardApp();
    leaderboard.dropsResponses = true;
    await expect(syncLeaderboard(runtime)).rejects.toThrow();
    expect(leaderboard.entries).toHaveLength(1);

    leaderboard.dropsResponses = false;
    await leaveLeaderboard(runtime);

    expect(leaderboard.entries).toEqual([]);
  });

  it('if the user leaves while its post is in flight', async () => {
    const { runtime, server, leaderboard } = await createLeaderboardApp();
    server.addHandler(async ({ method }) => {
      if (method === 'POST') await new Promise((resolve) => setTimeout(resolve, 5000));
      return undefined;
    });
    const post = syncLeaderboard(runtime);
    await jest.advanceTimersByTimeAsync(1000);

    await Promise.all([post, leaveLeaderboard(runtime), jest.advanceTimersByTimeAsync(5000)]);

    expect(leaderboard.entries).toEqual([]);
  });

  it('when a restored backup holds another id', async () => {
    const { runtime, leaderboard } = await createRankedApp();
    const data = { ...EMPTY_USER_DATA, settings: { ...DEFAULT_SETTINGS, anonId: BACKUP_ANON_ID } };

    await restoreBackup(runtime, { createdOn: '2027-01-01', data });
    await jest.advanceTimersByTimeAsync(0);

    expect(leaderboard.entries).toEqual([{ anonId: BACKUP_ANON_ID, setCount: 0, valueBand: 0 }]);
  });

  it('by "Delete all data", with the stored rank', async () => {
    const { runtime, leaderboard, readStanding } = await createRankedApp();

    await deleteAllData(runtime);
    await jest.advanceTimersByTimeAsync(0);

    expect(leaderboard.entries).toEqual([]);
    expect(await readStanding()).toBeUndefined();
  });

  it('at the next launch after "Delete all data" offline', async () => {
    const app = await createRankedApp();
    jest.spyOn(console, 'warn').mockImplementation();
    app.server.isReachable = false;
    await deleteAllData(app.runtime);
    await jest.advanceTimersByTimeAsync(0);
    expect(app.leaderboard.entries).toHaveLength(1);

    app.server.isReachable = true;
    await renderApp(app);

    expect(app.leaderboard.entries).toEqual([]);
  });
});
