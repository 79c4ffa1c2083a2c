import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';

/** Returns the ref for a tab's list, which a press on the selected tab scrolls to the top. */
export function useTabScrollRef() {
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  return scrollRef;
}
