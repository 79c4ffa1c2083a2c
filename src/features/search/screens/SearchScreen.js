import { useState } from 'react';

import { Screen } from '@/components/ui';

import { RecentSearches } from '../components/RecentSearches';
import { SearchHeader } from '../components/SearchHeader';
import { SearchResults } from '../components/SearchResults';
import { useRecentSearches } from '../useRecentSearches';

export function SearchScreen() {
  const [inputText, setInputText] = useState('');
  const { searches, addSearch, clearSearches } = useRecentSearches();
  const text = inputText.trim();
  const saveSearch = () => addSearch(text);

  return (
    <Screen
      header={<SearchHeader value={inputText} onChange={setInputText} onSubmit={saveSearch} />}
    >
      {text === '' ? (
        searches && (
          <RecentSearches searches={searches} onSelect={setInputText} onClear={clearSearches} />
        )
      ) : (
        <SearchResults text={text} onOpenResult={saveSearch} />
      )}
    </Screen>
  );
}
