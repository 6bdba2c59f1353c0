import { storedStreak } from '@/db/repositories/achievements';
import { INITIAL_STREAK, type Streak } from '@/domain/achievements/streak';
import type { TestApp } from '@test/createTestApp';

export function seedStreak({ runtime }: TestApp, streak: Partial<Streak>) {
  return runtime.database.write((sql) => storedStreak.write(sql, { ...INITIAL_STREAK, ...streak }));
}
