import type { AxiosInstance } from 'axios';

import { leaderboardBandsSchema, leaderboardRankSchema } from './responseSchemas';
import type { ApiSchemas } from './types';

export async function postLeaderboardEntry(
  http: AxiosInstance,
  { anonId, setCount, valueBand }: ApiSchemas['LeaderboardEntry'],
): Promise<ApiSchemas['LeaderboardRank']> {
  const { data } = await http.post('/leaderboard', { anonId, setCount, valueBand });
  return leaderboardRankSchema.parse(data);
}

export async function fetchBandCounts(http: AxiosInstance): Promise<number[]> {
  const { data } = await http.get('/leaderboard/bands');
  return leaderboardBandsSchema.parse(data).bandCounts;
}

export async function deleteLeaderboardEntry(http: AxiosInstance, anonId: string): Promise<void> {
  await http.delete(`/leaderboard/${encodeURIComponent(anonId)}`);
}
