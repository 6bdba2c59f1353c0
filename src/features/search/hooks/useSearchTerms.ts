import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { getSearchTerms } from '@/domain/search/searchText';

const SEARCH_DEBOUNCE_MS = 120;

/** The terms of a search field's text, updated when typing pauses. */
export function useSearchTerms(query: string): string[] {
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  return useMemo(() => getSearchTerms(debouncedQuery), [debouncedQuery]);
}
