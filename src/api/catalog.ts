import type { AxiosInstance } from 'axios';

import type { Highlight, HighlightListName } from '@/domain/catalog/highlights';

import { fetchOptional } from './httpClient';
import { catalogPageSchema, discoverListSchema, setOfDaySchema } from './responseSchemas';
import type { ApiSchemas } from './types';

export async function fetchCatalogPage(
  http: AxiosInstance,
  params: { since: string | null; cursor: string | null },
): Promise<ApiSchemas['CatalogPage']> {
  const { data } = await http.get('/catalog', { params });
  return catalogPageSchema.parse(data);
}

export async function fetchHighlights(
  http: AxiosInstance,
  listName: HighlightListName,
): Promise<Highlight[]> {
  if (listName === 'setOfDay') {
    const setOfDay = await fetchOptional(http, '/set-of-day', setOfDaySchema);
    return setOfDay ? [{ setNumber: setOfDay.setNumber, gain: setOfDay.gain }] : [];
  }
  const { data } = await http.get(`/discover/${listName}`);
  const { setNumbers, gains } = discoverListSchema.parse(data);
  return setNumbers.map((setNumber) => ({ setNumber, gain: gains[setNumber] ?? null }));
}
