import type { ReactElement } from 'react';

import { AchievementTracker } from '@/features/achievements/components/AchievementTracker';
import { usePortfolioPointRecording } from '@/features/collection/hooks/usePortfolioPointRecording';
import { useSubscriptionCheck } from '@/features/investor/hooks/useSubscriptionCheck';
import { useLeaderboardSync } from '@/features/leaderboard/hooks/useLeaderboardSync';
import { useNotificationHandling } from '@/features/notifications/hooks/useNotificationHandling';

/** The work that goes on whichever screen is open. */
export function AppEffects(): ReactElement {
  usePortfolioPointRecording();
  useSubscriptionCheck();
  useLeaderboardSync();
  useNotificationHandling();
  return <AchievementTracker />;
}
