import { useScrollToTop } from 'expo-router';
import { useRef, type RefObject } from 'react';

type Scrollable = NonNullable<Parameters<typeof useScrollToTop>[0]['current']>;

/** The ref of a tab's list or scroll view. A tap on the open tab scrolls it to the top. */
export function useTabScrollRef<List extends Scrollable>(): RefObject<List | null> {
  const ref = useRef<List>(null);
  useScrollToTop(ref);
  return ref;
}
