import type { LeaderboardStanding } from '@/domain/achievements/leaderboard';

import { defineStoredValue } from '../storedValue';

/** The leaderboard entry that the server may hold for this device. */
export interface LeaderboardRegistration {
  anonId: string;
  /** Null until the server has answered a post of `anonId`. */
  standing: LeaderboardStanding | null;
}

export const storedLeaderboardRegistration = defineStoredValue<LeaderboardRegistration | null>(
  'leaderboardRegistration',
  null,
);
