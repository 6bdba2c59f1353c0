import type { ReactElement } from 'react';

import { AchievementTracker } from '@/features/achievements/components/AchievementTracker';
import { useSubscriptionCheck } from '@/features/investor/hooks/useSubscriptionCheck';
import { useLeaderboardSync } from '@/features/leaderboard/hooks/useLeaderboardSync';
import { useNotificationHandling } from '@/features/notifications/hooks/useNotificationHandling';
import { usePortfolioPointRecording } from '@/features/portfolio/hooks/usePortfolioPointRecording';
import { useWishAlertCheck } from '@/features/wishlists/hooks/useWishAlertCheck';

/** Mounts the app-wide effects that run after onboarding, on every screen. */
export function AppEffects(): ReactElement {
  usePortfolioPointRecording();
  useWishAlertCheck();
  useSubscriptionCheck();
  useLeaderboardSync();
  useNotificationHandling();
  return <AchievementTracker />;
}
