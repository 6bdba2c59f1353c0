import type { APIRequestContext, Page } from '@playwright/test';

import type { ApiSchemas } from '@/api/types';

import { API_URL } from './environment';

const API_URL_PATTERN = `${API_URL}/**`;
const ASSEMBLY_SQUARE_BARCODE = '5702015865272';

/** Makes the API unreachable. Unlike `context.setOffline`, the page can still reload. */
export async function disconnectApi(page: Page): Promise<void> {
  await page.route(API_URL_PATTERN, (route) => route.abort('connectionrefused'));
}

export async function reconnectApi(page: Page): Promise<void> {
  await page.unroute(API_URL_PATTERN);
}

/** The new price of set 10255 in USD. Simulated prices change daily, so no test can fix it. */
export async function fetchAssemblySquarePrice(request: APIRequestContext): Promise<number> {
  const response = await request.get(`${API_URL}/catalog/barcode/${ASSEMBLY_SQUARE_BARCODE}`);
  const match: ApiSchemas['BarcodeMatch'] = await response.json();
  return Number(match.valuation?.newPrice);
}
