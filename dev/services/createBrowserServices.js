import { createFontFaceCache } from '@/services/fontFaces';

import { createStandIns } from './createStandIns';
import { DateTimePicker } from './DateTimePicker';
import { createFileStore } from './fileStore';
import { createFileUploader } from './fileUploader';
import { HtmlView, loadFontUrl } from './HtmlView';
import { createLocaleSource } from './localeSource';
import { createMediaPicker } from './mediaPicker';
import { PdfView } from './PdfView';
import { SheetTextInput } from './SheetTextInput';
import { SiteMap } from './SiteMap';
import { createBrowserStorage } from './storage';

/** The services of the browser preview. */
export function createBrowserServices() {
  return {
    ...createStandIns(),
    apiUrl: process.env.EXPO_PUBLIC_DEV_API_URL,
    fetch: (url, init) => window.fetch(url, init),
    socketConnector: { openSocket: (url) => new WebSocket(url) },
    secureStorage: createBrowserStorage('secure:'),
    cacheStorage: createBrowserStorage('cache:'),
    localeSource: createLocaleSource(navigator.language),
    fontFaceCache: createFontFaceCache(loadFontUrl),
    fileStore: createFileStore(),
    fileUploader: createFileUploader(),
    mediaPicker: createMediaPicker(),
    generateUuid: () => window.crypto.randomUUID(),
    reloadApp: () => window.location.reload(),
    DateTimePicker,
    SiteMap,
    PdfView,
    HtmlView,
    SheetTextInput,
  };
}
