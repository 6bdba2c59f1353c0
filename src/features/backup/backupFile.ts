import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';

import type { CalendarDate } from '@/domain/calendar/dates';
import type { UserData } from '@/domain/user/userData';

import { userDataSchema } from './schemas/userDataSchema';

const FORMAT_NAME = 'studbook-backup';
/** Raise it when the format gains anything that an older release would drop or misread. */
const FORMAT_VERSION = 1;

export interface Backup {
  createdOn: CalendarDate;
  data: UserData;
}

export class BackupFileError extends Error {
  constructor(readonly code: 'notBackup' | 'damaged' | 'newerVersion') {
    super(`Backup file rejected: ${code}`);
    this.name = 'BackupFileError';
  }
}

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });
const backupSchema = z.object({ createdOn: z.iso.date(), data: userDataSchema });

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...backup });
}

/** Throws `BackupFileError` unless every record is valid. */
export function parseBackup(bytes: Uint8Array): Backup {
  const text = legacyHookDecode(bytes);
  if (!text.includes(`"${FORMAT_NAME}"`)) throw new BackupFileError('notBackup');
  const document = parseJson(text);
  if (parseSection(headerSchema, document).version > FORMAT_VERSION) {
    throw new BackupFileError('newerVersion');
  }
  return parseSection(backupSchema, document);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupFileError('damaged');
  }
}

function parseSection<Section>(schema: z.ZodType<Section>, document: unknown): Section {
  const result = schema.safeParse(document);
  if (!result.success) throw new BackupFileError('damaged');
  return result.data;
}
