import { addEventListener, configure } from '@react-native-community/netinfo';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { resolveApiUrl } from './apiUrl';
import { createCrashReporter } from './crashReporter';
import { createImageCache } from './imageCache';
import { createLocaleSource } from './localeSource';
import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-DE', decimalSeparator: ',', measurementSystem: 'metric' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 }],
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ extra: { apiUrl: 'https://foyer.example.org/' } }, 'https://foyer.example.org'],
  [
    { extra: { developmentApiPort: '8000' }, hostUri: 'laptop.example:8081' },
    'http://laptop.example:8000',
  ],
])('resolves the API URL from %j', (expoConfig, expectedUrl) => {
  Constants.expoConfig = expoConfig;

  expect(resolveApiUrl()).toBe(expectedUrl);
});

it("does not start Crashlytics with only the other platform's Firebase file", () => {
  Constants.expoConfig = {
    extra: { hasFirebase: { android: true, ios: true, [Platform.OS]: false } },
  };

  createCrashReporter();

  expect(getCrashlytics).not.toHaveBeenCalled();
});

it('passes only the error to Crashlytics', () => {
  Constants.expoConfig = { extra: { hasFirebase: { [Platform.OS]: true } } };
  const error = new Error('render failed');

  createCrashReporter().recordError(error);

  expect(recordError).toHaveBeenCalledWith('instance', error);
});

it('probes reachability on the Foyer server', () => {
  createNetworkMonitor('https://foyer.example.org');

  expect(configure).toHaveBeenCalledWith({ reachabilityUrl: 'https://foyer.example.org/health' });
});

it('treats an unknown network state as connected', () => {
  const listener = jest.fn();
  addEventListener.mockImplementation((callback) => callback({ isConnected: null }));

  createNetworkMonitor('').subscribe(listener);

  expect(listener).toHaveBeenCalledWith(true);
});

it('clears images from disk and memory', async () => {
  await createImageCache().clearImages();

  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});

it('converts firstWeekday Monday to weekStartsOn 1', () => {
  expect(createLocaleSource().getSettings().weekStartsOn).toBe(1);
});
