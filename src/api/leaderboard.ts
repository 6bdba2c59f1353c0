import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from './types';

export async function postLeaderboardEntry(
  http: AxiosInstance,
  { anonId, setCount, valueBand }: ApiSchemas['LeaderboardEntry'],
): Promise<ApiSchemas['LeaderboardRank']> {
  const { data } = await http.post<ApiSchemas['LeaderboardRank']>('/leaderboard', {
    anonId,
    setCount,
    valueBand,
  });
  // A proxy's own JSON would otherwise replace the stored rank.
  if (typeof data.rank !== 'number') throw new Error('POST /leaderboard returned no rank.');
  return data;
}

export async function fetchBandCounts(http: AxiosInstance): Promise<number[]> {
  return (await http.get<ApiSchemas['LeaderboardBands']>('/leaderboard/bands')).data.bandCounts;
}

export async function deleteLeaderboardEntry(http: AxiosInstance, anonId: string): Promise<void> {
  await http.delete(`/leaderboard/${encodeURIComponent(anonId)}`);
}
