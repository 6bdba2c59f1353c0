import type { AxiosInstance } from 'axios';

import {
  DISCOVER_LIST_NAMES,
  type DiscoverListName,
  type Highlight,
} from '@/domain/catalog/highlights';

import { fetchOptional } from './httpClient';
import type { ApiSchemas } from './types';

export async function fetchCatalogPage(
  http: AxiosInstance,
  params: { since: string | null; cursor: string | null },
): Promise<ApiSchemas['CatalogPage']> {
  const { data: page } = await http.get<ApiSchemas['CatalogPage']>('/catalog', { params });
  // A proxy's own JSON would otherwise count as another catalog, and replace the cached one.
  if (typeof page.catalogId !== 'string') throw new Error('GET /catalog returned no catalogId.');
  return page;
}

async function fetchDiscoverList(
  http: AxiosInstance,
  listName: DiscoverListName,
): Promise<Highlight[]> {
  const { data } = await http.get<ApiSchemas['DiscoverList']>(`/discover/${listName}`);
  return data.setNumbers.map((setNumber) => ({
    listName,
    setNumber,
    gain: data.gains[setNumber] ?? null,
  }));
}

async function fetchSetOfDay(http: AxiosInstance): Promise<Highlight[]> {
  const body = await fetchOptional<ApiSchemas['SetOfDay']>(http, '/set-of-day');
  return body ? [{ listName: 'setOfDay', setNumber: body.setNumber, gain: body.gain }] : [];
}

export async function fetchHighlights(http: AxiosInstance): Promise<Highlight[]> {
  const lists = await Promise.all([
    fetchSetOfDay(http),
    ...DISCOVER_LIST_NAMES.map((listName) => fetchDiscoverList(http, listName)),
  ]);
  return lists.flat();
}
