import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';

import type { CalendarDate } from '@/domain/calendar/dates';
import { hashText } from '@/domain/hashText';
import type { UserData } from '@/domain/user/userData';

import { userDataSchema } from './schemas/userDataSchema';

const FORMAT_NAME = 'studbook-backup';
/** Raise it when the format gains anything that an older release would drop or misread. */
const FORMAT_VERSION = 2;

export interface Backup {
  createdOn: CalendarDate;
  data: UserData;
}

export class BackupFileError extends Error {
  constructor(readonly code: 'notBackup' | 'damaged' | 'altered' | 'newerVersion') {
    super(`Backup file rejected: ${code}`);
    this.name = 'BackupFileError';
  }
}

/** A record keeps the file's key order, on which the checksum depends. */
const documentSchema = z.record(z.string(), z.unknown());
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });
const backupSchema = z.object({ createdOn: z.iso.date(), data: userDataSchema });

/** Detects an edit or corruption, but not a forgery. It ignores the file's indentation. */
function computeChecksum(content: object): string {
  return hashText(JSON.stringify(content)).toString(16).padStart(8, '0');
}

export function serializeBackup(backup: Backup): string {
  const content = { format: FORMAT_NAME, version: FORMAT_VERSION, ...backup };
  return JSON.stringify({ ...content, checksum: computeChecksum(content) });
}

/** Throws `BackupFileError` unless the checksum matches and every record is valid. */
export function parseBackup(bytes: Uint8Array): Backup {
  const text = legacyHookDecode(bytes);
  if (!text.includes(`"${FORMAT_NAME}"`)) throw new BackupFileError('notBackup');
  const { checksum, ...content } = parseSection(documentSchema, parseJson(text));
  const { version } = parseSection(headerSchema, content);
  if (version > FORMAT_VERSION) throw new BackupFileError('newerVersion');
  const predatesChecksum = version === 1 && checksum === undefined;
  if (!predatesChecksum && checksum !== computeChecksum(content)) {
    throw new BackupFileError('altered');
  }
  return parseSection(backupSchema, content);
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
