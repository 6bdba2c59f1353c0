import { ZodError } from 'zod';

import { getErrorStatus, isRequestError } from '@/api/httpClient';
import type { SyncFailure } from '@/runtime/syncState';

/** SQLite's message for SQLITE_FULL. expo-sqlite exposes no numeric result code. */
const DISK_FULL_MESSAGE = 'database or disk is full';
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_CONNECTION_RETRY_DELAY_MS = 30_000;
/** After any other failure a retry may repeat the whole download, so retries become rare. */
const MAX_RETRY_DELAY_MS = 15 * 60_000;

export function classifySyncError(error: unknown): SyncFailure {
  if (error instanceof ZodError || getErrorStatus(error) !== null) return 'serverError';
  if (isRequestError(error)) return 'unreachable';
  return String(error).includes(DISK_FULL_MESSAGE) ? 'storage' : 'unexpected';
}

/** Exponential backoff. `failedAttemptCount` is at least 1. */
export function getRetryDelayMs(failure: SyncFailure | null, failedAttemptCount: number): number {
  const maxDelayMs = failure === 'unreachable' ? MAX_CONNECTION_RETRY_DELAY_MS : MAX_RETRY_DELAY_MS;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failedAttemptCount - 1), maxDelayMs);
}
