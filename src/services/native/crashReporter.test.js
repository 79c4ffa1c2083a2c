import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));

beforeEach(() => jest.clearAllMocks());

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
