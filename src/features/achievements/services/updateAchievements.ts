import { readAchievements, saveBadges, storedStreak } from '@/db/repositories/achievements';
import { type BadgeCode, isBadgeDue } from '@/domain/achievements/badges';
import { advanceStreak } from '@/domain/achievements/streak';
import { toCalendarDate } from '@/domain/calendar/dates';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

/** Counts today in the streak and awards the badges that are due. Resolves to the new badges. */
export function updateAchievements(runtime: Runtime): Promise<BadgeCode[]> {
  const now = new Date();
  const appOpen = { date: toCalendarDate(now), utcOffsetMinutes: -now.getTimezoneOffset() };

  return commitChanges(runtime, ['achievements'], async (sql) => {
    await storedStreak.write(sql, advanceStreak(await storedStreak.read(sql), appOpen));
    const { badges } = await readAchievements(sql);
    const dueCodes = badges.filter(isBadgeDue).map(({ code }) => code);
    await saveBadges(
      sql,
      dueCodes.map((code) => ({ code, earnedAt: now.toISOString() })),
    );
    return dueCodes;
  });
}
