import type { EarnedBadge } from '@/domain/badges';
import { INITIAL_STREAK } from '@/domain/streak';

import { upsertRows } from '../bulkInsert';
import type { SqlConnection } from '../database';
import { defineStoredValue } from '../storedValue';

export const storedStreak = defineStoredValue('streak', INITIAL_STREAK);

export function listBadges(sql: SqlConnection): Promise<EarnedBadge[]> {
  return sql.getAllAsync('SELECT code, earned_at AS earnedAt FROM badges', []);
}

export function saveBadges(sql: SqlConnection, badges: EarnedBadge[]): Promise<void> {
  const rows = badges.map(({ code, earnedAt }) => ({ code, earned_at: earnedAt }));
  return upsertRows(sql, 'badges', rows);
}
