import {
  type BadgeMetrics,
  type BadgeProgress,
  type EarnedBadge,
  listBadgeProgress,
} from '@/domain/achievements/badges';
import { INITIAL_STREAK, type Streak } from '@/domain/achievements/streak';

import { upsertRows } from '../bulkInsert';
import type { SqlConnection } from '../database';
import { defineStoredValue } from '../storedValue';

export interface Achievements {
  streak: Streak;
  badges: BadgeProgress[];
}

export const storedStreak = defineStoredValue('streak', INITIAL_STREAK);

export function listBadges(sql: SqlConnection): Promise<EarnedBadge[]> {
  return sql.getAllAsync('SELECT code, earned_at AS earnedAt FROM badges', []);
}

export function saveBadges(sql: SqlConnection, badges: EarnedBadge[]): Promise<void> {
  const rows = badges.map(({ code, earnedAt }) => ({ code, earned_at: earnedAt }));
  return upsertRows(sql, 'badges', rows);
}

export async function countSetsAndSales(
  sql: SqlConnection,
): Promise<Pick<BadgeMetrics, 'setCount' | 'saleCount'>> {
  const [row] = await sql.getAllAsync<{ set_count: number | null; sale_count: number }>(
    `SELECT sum(quantity) FILTER (WHERE kind = 'set' AND sale_cents IS NULL) AS set_count,
       count(sale_cents) AS sale_count
     FROM owned_items`,
    [],
  );
  return { setCount: row?.set_count ?? 0, saleCount: row?.sale_count ?? 0 };
}

export async function readAchievements(sql: SqlConnection): Promise<Achievements> {
  const streak = await storedStreak.read(sql);
  const metrics = { ...(await countSetsAndSales(sql)), streakDayCount: streak.current };
  return { streak, badges: listBadgeProgress(metrics, await listBadges(sql)) };
}
