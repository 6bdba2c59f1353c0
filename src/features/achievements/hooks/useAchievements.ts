import type { UseQueryResult } from '@tanstack/react-query';

import { type Achievements, readAchievements } from '@/db/repositories/achievements';
import { useSqlQuery } from '@/runtime/useSqlQuery';

export function useAchievements(): UseQueryResult<Achievements> {
  return useSqlQuery(['achievements'], readAchievements);
}
