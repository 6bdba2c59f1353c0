import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { storedLeaderboardRegistration } from '@/db/repositories/leaderboard';
import type { LeaderboardStanding } from '@/domain/achievements/leaderboard';
import { useRuntime } from '@/runtime/context';
import { useSqlQuery } from '@/runtime/useSqlQuery';

import { syncLeaderboard } from '../services/syncLeaderboard';

interface StandingQuery {
  /** The last known standing; null if there is none yet. */
  standing: LeaderboardStanding | null;
  hasFailed: boolean;
  isPosting: boolean;
  retry: () => void;
}

/** Posts the entry of `anonId` on mount, and reads its stored standing. */
export function useStanding(anonId: string): StandingQuery {
  const runtime = useRuntime();
  const { data: registration } = useSqlQuery(
    ['device', 'leaderboard'],
    storedLeaderboardRegistration.read,
  );
  const { mutate, isError, isPending, submittedAt } = useMutation({
    mutationFn: () => syncLeaderboard(runtime),
  });

  useEffect(() => mutate(), [mutate, anonId]);

  const standing = registration?.anonId === anonId ? registration.standing : null;
  // A return to the foreground also posts, and its success supersedes this failure.
  const isSuperseded = standing !== null && standing.receivedAt > submittedAt;
  return {
    standing,
    hasFailed: isError && !isSuperseded,
    isPosting: isPending,
    retry: () => mutate(),
  };
}
