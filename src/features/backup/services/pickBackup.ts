import { readUserData } from '@/db/repositories/userData';
import type { UserData } from '@/domain/user/userData';
import type { Runtime } from '@/runtime/runtime';

import { type Backup, BackupFileError, parseBackup } from '../backupFile';

/** Far above any real backup. It keeps a video picked by mistake out of memory. */
const MAX_BACKUP_BYTE_COUNT = 100 * 1024 * 1024;

export interface RestorePreview {
  backup: Backup;
  /** What the restore would replace. */
  currentData: UserData;
}

/** Resolves to null if the user cancels. Rejects with `BackupFileError` for a refused file. */
export async function pickBackup({ database, services }: Runtime): Promise<RestorePreview | null> {
  const pickedFile = await services.files.pickFile();
  if (pickedFile === null) return null;
  if (pickedFile.byteCount > MAX_BACKUP_BYTE_COUNT) throw new BackupFileError('notBackup');
  const backup = parseBackup(await pickedFile.readBytes());
  return { backup, currentData: await database.read(readUserData) };
}
