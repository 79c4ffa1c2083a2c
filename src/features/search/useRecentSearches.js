import { useEffect, useState } from 'react';

import { useMembership } from '@/lib/session/hooks';

const STORAGE_KEY = 'recentSearches';
const FORMAT_VERSION = 1;
export const MAX_RECENT_SEARCH_COUNT = 8;

export function prependSearch(searches, text) {
  const otherSearches = searches.filter((search) => search.toLowerCase() !== text.toLowerCase());
  return [text, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}

/** The membership's searches on this device, newest first. `searches` is null until read. */
export function useRecentSearches() {
  const { storage } = useMembership();
  const [searches, setSearches] = useState(null);

  useEffect(() => {
    storage.readValue(STORAGE_KEY).then(
      (stored) => setSearches(stored?.version === FORMAT_VERSION ? stored.searches : []),
      () => setSearches([]),
    );
  }, [storage]);

  function saveSearches(nextSearches) {
    setSearches(nextSearches);
    storage.writeValue(STORAGE_KEY, { version: FORMAT_VERSION, searches: nextSearches });
  }

  return {
    searches,
    addSearch(text) {
      if (text !== '') saveSearches(prependSearch(searches ?? [], text));
    },
    clearSearches: () => saveSearches([]),
  };
}
