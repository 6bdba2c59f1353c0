import { deleteLeaderboardEntry, fetchBandCounts, postLeaderboardEntry } from '@/api/leaderboard';
import {
  type LeaderboardRegistration,
  storedLeaderboardRegistration,
} from '@/db/repositories/leaderboard';
import { listHoldings } from '@/db/repositories/ownedItems';
import { getLeaderboardScore, type LeaderboardStanding } from '@/domain/achievements/leaderboard';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';
import { serializeTask } from '@/runtime/serializeTask';

function saveRegistration(
  runtime: Runtime,
  registration: LeaderboardRegistration | null,
): Promise<void> {
  return commitChanges(runtime, ['device'], (sql) =>
    storedLeaderboardRegistration.write(sql, registration),
  );
}

async function postScore(runtime: Runtime, anonId: string): Promise<LeaderboardStanding> {
  const { database, services, syncStore } = runtime;
  if (syncStore.getState().version === null) {
    throw new Error('valueBand is unknown until the catalog has been downloaded.');
  }
  const score = getLeaderboardScore(await database.read(listHoldings));
  const {
    rank,
    tiedCount,
    of: entryCount,
  } = await postLeaderboardEntry(services.http, { anonId, ...score });
  const bandCounts = await fetchBandCounts(services.http).catch(() => null);
  return { ...score, receivedAt: Date.now(), rank, tiedCount, entryCount, bandCounts };
}

async function reconcileEntry(runtime: Runtime): Promise<void> {
  const registration = await runtime.database.read(storedLeaderboardRegistration.read);
  const { anonId } = runtime.settingsStore.getState();
  const postedId = registration?.anonId ?? null;

  if (postedId !== anonId) {
    if (postedId !== null) await deleteLeaderboardEntry(runtime.services.http, postedId);
    // Stored before the post, which can reach the server even if its response is lost.
    await saveRegistration(runtime, anonId === null ? null : { anonId, standing: null });
  }
  if (anonId !== null) {
    await saveRegistration(runtime, { anonId, standing: await postScore(runtime, anonId) });
  }
}

/**
 * Makes the server match the `anonId` setting: removes an entry posted under another id, then
 * posts the current score. Calls run in sequence, so a removal never overtakes a post. After a
 * rejection, the next call repeats the work.
 */
export const syncLeaderboard = serializeTask(reconcileEntry);
