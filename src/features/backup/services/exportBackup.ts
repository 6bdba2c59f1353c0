import { readUserData, storedLastBackupDate } from '@/db/repositories/userData';
import { getToday } from '@/domain/calendar/dates';
import { commitChanges } from '@/runtime/commitChanges';
import type { Runtime } from '@/runtime/runtime';
import type { Files } from '@/services/types';

import { type Backup, serializeBackup } from '../backupFile';

export function shareBackup(files: Files, backup: Backup): Promise<void> {
  return files.shareFile({
    name: `studbook-backup-${backup.createdOn}.json`,
    mimeType: 'application/json',
    content: serializeBackup(backup),
  });
}

/** The share sheet does not report a cancellation, so the date is recorded whenever it closes. */
export async function exportBackup(runtime: Runtime): Promise<void> {
  const createdOn = getToday();
  const data = await runtime.database.read(readUserData);
  await shareBackup(runtime.services.files, { createdOn, data });
  await commitChanges(runtime, ['device'], (sql) => storedLastBackupDate.write(sql, createdOn));
}
