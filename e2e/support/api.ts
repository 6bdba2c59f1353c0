import type { Page } from '@playwright/test';

import { API_URL } from './environment';

const API_URL_PATTERN = `${API_URL}/**`;

/** Makes the API unreachable. Unlike `context.setOffline`, the page can still reload. */
export async function disconnectApi(page: Page): Promise<void> {
  await page.route(API_URL_PATTERN, (route) => route.abort('connectionrefused'));
}

export async function reconnectApi(page: Page): Promise<void> {
  await page.unroute(API_URL_PATTERN);
}
