import type { AxiosInstance } from 'axios';

import { fetchOptional } from './httpClient';
import { bagMatchSchema, barcodeMatchSchema } from './responseSchemas';
import type { ApiSchemas } from './types';

export function fetchBarcodeMatch(
  http: AxiosInstance,
  digits: string,
): Promise<ApiSchemas['BarcodeMatch'] | null> {
  return fetchOptional(http, `/catalog/barcode/${digits}`, barcodeMatchSchema);
}

export function fetchBagMatch(
  http: AxiosInstance,
  digits: string,
): Promise<ApiSchemas['BagMatch'] | null> {
  return fetchOptional(http, `/catalog/bag/${digits}`, bagMatchSchema);
}
