import { useCallback, useState } from 'react';

import { countSetsAndSales } from '@/db/repositories/achievements';
import type { BadgeCode } from '@/domain/achievements/badges';
import type { Runtime } from '@/runtime/runtime';
import { useForegroundTask } from '@/runtime/useForegroundTask';
import { useSqlQuery } from '@/runtime/useSqlQuery';

import { updateAchievements } from '../services/updateAchievements';

interface AchievementUpdates {
  /** The badges awarded since the last `clearNewBadges`. */
  newBadgeCodes: BadgeCode[];
  clearNewBadges: () => void;
}

/** Updates the streak and badges on each open, on a new day, and after each collection change. */
export function useAchievementUpdates(): AchievementUpdates {
  const [newBadgeCodes, setNewBadgeCodes] = useState<BadgeCode[]>([]);
  const { data: collectionCounts } = useSqlQuery(['collection', 'setsAndSales'], countSetsAndSales);

  const collectNewBadges = useCallback(async (runtime: Runtime) => {
    const awardedCodes = await updateAchievements(runtime);
    if (awardedCodes.length === 0) return;
    setNewBadgeCodes((codes) => [...new Set([...codes, ...awardedCodes])]);
  }, []);
  useForegroundTask(collectNewBadges, collectionCounts);

  return { newBadgeCodes, clearNewBadges: useCallback(() => setNewBadgeCodes([]), []) };
}
