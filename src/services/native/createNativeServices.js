import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { reloadAppAsync } from 'expo';
import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import { BackHandler } from 'react-native';

import { resolveApiUrl } from './apiUrl';
import { createBackgroundTasks } from './backgroundTasks';
import { createCacheStorage } from './cacheStorage';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { createDeviceCalendar } from './deviceCalendar';
import { createFileStore } from './fileStore';
import { createFileUploader } from './fileUploader';
import { createHealthSource } from './healthSource';
import { HtmlView, loadFontUrl } from './HtmlView';
import { createImageCache } from './imageCache';
import { createLinkOpener } from './linkOpener';
import { createLocaleSource } from './localeSource';
import { createMediaPicker } from './mediaPicker';
import { createNetworkMonitor } from './networkMonitor';
import { PdfView } from './PdfView';
import { createPushGateway } from './pushGateway';
import { createReminderScheduler } from './reminderScheduler';
import { createScreenWakeLock } from './screenWakeLock';
import { createSecureStorage } from './secureStorage';
import { SiteMap } from './SiteMap';
import { createFontFaceCache } from '../fontFaces';

export function createNativeServices() {
  const apiUrl = resolveApiUrl();
  const secureStorage = createSecureStorage();
  return {
    apiUrl,
    fetch,
    socketConnector: { openSocket: (url) => new WebSocket(url) },
    secureStorage,
    cacheStorage: createCacheStorage(secureStorage),
    networkMonitor: createNetworkMonitor(apiUrl),
    crashReporter: createCrashReporter(),
    imageCache: createImageCache(),
    localeSource: createLocaleSource(),
    pushGateway: createPushGateway(),
    reminderScheduler: createReminderScheduler(),
    backgroundTasks: createBackgroundTasks(),
    deviceCalendar: createDeviceCalendar(),
    healthSource: createHealthSource(),
    screenWakeLock: createScreenWakeLock(),
    linkOpener: createLinkOpener(),
    fontFaceCache: createFontFaceCache(loadFontUrl),
    fileStore: createFileStore(),
    fileUploader: createFileUploader(),
    mediaPicker: createMediaPicker(),
    generateUuid: randomUUID,
    reloadApp: reloadAppAsync,
    backHandler: BackHandler,
    DateTimePicker,
    SiteMap,
    PdfView,
    HtmlView,
    SheetTextInput: BottomSheetTextInput,
  };
}
