import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { fetch } from 'expo/fetch';
import { BackHandler } from 'react-native';

import { resolveApiUrl } from './apiUrl';
import { createCacheStorage } from './cacheStorage';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { createImageCache } from './imageCache';
import { createLocaleSource } from './localeSource';
import { createNetworkMonitor } from './networkMonitor';
import { createSecureStorage } from './secureStorage';

export function createNativeServices() {
  const apiUrl = resolveApiUrl();
  const secureStorage = createSecureStorage();
  return {
    apiUrl,
    fetch,
    secureStorage,
    cacheStorage: createCacheStorage(secureStorage),
    networkMonitor: createNetworkMonitor(apiUrl),
    crashReporter: createCrashReporter(),
    imageCache: createImageCache(),
    localeSource: createLocaleSource(),
    backHandler: BackHandler,
    DateTimePicker,
    SheetTextInput: BottomSheetTextInput,
  };
}
