import type { Page } from '@playwright/test';

import { STORAGE_KEY_PREFIX, type StandInState } from '../../dev/standIns/state';

/** Writes `state` for the dev entry point's stand-ins. The app must be open. */
export async function setStandInState(page: Page, state: Partial<StandInState>): Promise<void> {
  for (const [name, value] of Object.entries(state)) {
    const entry = { key: STORAGE_KEY_PREFIX + name, json: JSON.stringify(value) };
    await page.evaluate(({ key, json }) => localStorage.setItem(key, json), entry);
  }
}
