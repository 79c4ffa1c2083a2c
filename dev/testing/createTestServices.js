import { setLocaleSource } from '@/lib/locale/locale';
import { TextInput, View } from 'react-native';

import { createFakeBackend } from './fakeBackend';
import { createFakeFileStore } from './fakeFileStore';
import { createFakeFileUploader } from './fakeFileUploader';
import { createFakeMediaPicker } from './fakeMediaPicker';
import { createFakeSocketConnector } from './fakeSocketConnector';
import { buildAccount, TOKENS } from '../fixtures/account';
import { generateId } from '../fixtures/ids';
import { createStandIns } from '../services/createStandIns';
import { createLocaleSource } from '../services/localeSource';
import { createMemoryStorage } from '../services/storage';

const backends = [];

afterEach(() => {
  expect(backends.splice(0).flatMap((backend) => backend.violations)).toEqual([]);
});

/** Returns a view that exposes its props to `screen.getByTestId(testID)`. */
function createProbeView(testID) {
  return function ProbeView(props) {
    return <View testID={testID} {...props} />;
  };
}

/**
 * Returns in-memory services, with the fake backend as `services.backend`.
 *
 * @param {object | null} options.account Stored as signed in; null starts signed out.
 * @param {object} options.replies The fake backend's replies, by operation.
 */
export function createTestServices({
  account = buildAccount(),
  replies,
  languageTag = 'en-GB',
  ...overrides
} = {}) {
  const backend = createFakeBackend();
  backends.push(backend);
  for (const [name, reply] of Object.entries({
    'GET /me': account,
    'POST /auth/sign-out': null,
    ...replies,
  })) {
    backend.setReply(name, reply);
  }
  const services = {
    ...createStandIns(),
    backend,
    apiUrl: 'http://127.0.0.1',
    fetch: backend.fetch,
    secureStorage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    localeSource: createLocaleSource(languageTag),
    fileStore: createFakeFileStore(),
    fileUploader: createFakeFileUploader(backend),
    mediaPicker: createFakeMediaPicker(),
    socketConnector: createFakeSocketConnector(),
    generateUuid: generateId,
    DateTimePicker: createProbeView('DateTimePicker'),
    SiteMap: createProbeView('SiteMap'),
    PdfView: createProbeView('PdfView'),
    HtmlView: createProbeView('HtmlView'),
    SheetTextInput: TextInput,
    ...overrides,
  };
  setLocaleSource(services.localeSource);
  if (account) {
    services.secureStorage.entries.tokens = JSON.stringify(TOKENS);
    services.cacheStorage.entries.session = JSON.stringify({
      account,
      activeTenantId: account.tenant?.id,
    });
  }
  return services;
}
