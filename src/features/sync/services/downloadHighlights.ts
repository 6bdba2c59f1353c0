import type { AxiosInstance } from 'axios';

import { fetchHighlights } from '@/api/catalog';
import { isRequestError } from '@/api/httpClient';
import {
  type Highlight,
  HIGHLIGHT_LIST_NAMES,
  type HighlightListName,
} from '@/domain/catalog/highlights';

export type HighlightsByListName = Map<HighlightListName, Highlight[]>;

/** Requests all lists in parallel. The result omits each list whose request failed. */
export async function downloadHighlights(http: AxiosInstance): Promise<HighlightsByListName> {
  const highlightsByListName: HighlightsByListName = new Map();
  await Promise.all(
    HIGHLIGHT_LIST_NAMES.map(async (listName) => {
      try {
        highlightsByListName.set(listName, await fetchHighlights(http, listName));
      } catch (error) {
        if (!isRequestError(error)) throw error;
      }
    }),
  );
  return highlightsByListName;
}
