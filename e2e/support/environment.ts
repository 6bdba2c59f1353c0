import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export const APP_PORT = Number(process.env.E2E_PORT || 8090);
export const API_PORT = APP_PORT + 1;
export const APP_URL = `http://localhost:${APP_PORT}`;
/** With EXPO_PUBLIC_API_URL set, the tests use that server and start none. */
export const USES_EXTERNAL_API = Boolean(process.env.EXPO_PUBLIC_API_URL);
export const API_URL = process.env.EXPO_PUBLIC_API_URL || `http://127.0.0.1:${API_PORT}`;

/** CHROMIUM_PATH, or else the Chromium on PATH. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(`PATH has none of ${CHROMIUM_NAMES.join(', ')}, and CHROMIUM_PATH is not set.`);
}
