import { useSegments } from 'expo-router';
import type { ReactElement } from 'react';

import { BadgeCelebration } from './BadgeCelebration';
import { useAchievementUpdates } from '../hooks/useAchievementUpdates';

/** A celebration waits until the user has left a form or the camera. */
const DEFERRING_ROUTE_SEGMENTS = ['(modal)', 'scan'];

export function AchievementTracker(): ReactElement | null {
  const { newBadgeCodes, clearNewBadges } = useAchievementUpdates();
  const isDeferred = useSegments().some((segment) => DEFERRING_ROUTE_SEGMENTS.includes(segment));

  if (newBadgeCodes.length === 0 || isDeferred) return null;
  return <BadgeCelebration codes={newBadgeCodes} onEnd={clearNewBadges} />;
}
