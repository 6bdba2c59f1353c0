import { storedShelf } from '@/db/repositories/shelf';
import { storedLastBackupDate, writeUserData } from '@/db/repositories/userData';
import type { CalendarDate } from '@/domain/calendar/dates';
import { EMPTY_USER_DATA, type UserData } from '@/domain/user/userData';
import { syncLeaderboard } from '@/features/leaderboard/services/syncLeaderboard';
import { syncPushToken } from '@/features/notifications/services/syncPushToken';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';

import type { Backup } from '../backupFile';

async function replaceUserData(
  runtime: Runtime,
  userData: UserData,
  lastBackupDate: CalendarDate | null,
): Promise<void> {
  await commitChanges(
    runtime,
    ['collection', 'wishlists', 'achievements', 'device'],
    async (sql) => {
      await writeUserData(sql, userData);
      await storedLastBackupDate.write(sql, lastBackupDate);
      await storedShelf.write(sql, []);
    },
  );
  runtime.settingsStore.setState(userData.settings);
  // `anonId` and `notifyNewSets` may have changed. Not awaited: the next open retries a failure.
  syncLeaderboard(runtime).catch(console.warn);
  syncPushToken(runtime).catch(console.warn);
}

export function restoreBackup(runtime: Runtime, { createdOn, data }: Backup): Promise<void> {
  return replaceUserData(runtime, data, createdOn);
}

export async function deleteAllData(runtime: Runtime): Promise<void> {
  runtime.services.files.deleteCachedDocuments();
  await replaceUserData(runtime, EMPTY_USER_DATA, null);
}
