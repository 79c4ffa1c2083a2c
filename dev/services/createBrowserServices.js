import { TextInput } from 'react-native';

import { createStandIns } from './createStandIns';
import { DateTimePicker } from './DateTimePicker';
import { createLocaleSource } from './localeSource';
import { createBrowserStorage } from './storage';

/** The services of the browser preview. */
export function createBrowserServices() {
  return {
    ...createStandIns(),
    apiUrl: process.env.EXPO_PUBLIC_DEV_API_URL,
    fetch: (url, init) => window.fetch(url, init),
    secureStorage: createBrowserStorage('secure:'),
    cacheStorage: createBrowserStorage('cache:'),
    localeSource: createLocaleSource(navigator.language),
    DateTimePicker,
    SheetTextInput: TextInput,
  };
}
