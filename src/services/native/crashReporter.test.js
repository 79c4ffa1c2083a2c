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

describe('an unhandled rejection in a release build', () => {
  let isDevelopment;

  beforeEach(() => {
    isDevelopment = jest.replaceProperty(globalThis, '__DEV__', false);
  });
  afterEach(() => isDevelopment.restore());

  function rejectPromise(reason) {
    Constants.expoConfig = { extra: { hasFirebase: { [Platform.OS]: true } } };
    globalThis.HermesInternal = {
      enablePromiseRejectionTracker: ({ onUnhandled }) => onUnhandled(1, reason),
    };
    createCrashReporter();
  }

  it('is recorded', () => {
    const error = new Error('write failed');

    rejectPromise(error);

    expect(recordError).toHaveBeenCalledWith('instance', error);
  });

  it('is recorded by type when its reason is not an Error', () => {
    rejectPromise('alex@example.org');

    const expectedError = new Error('Unhandled rejection: type=string');
    expect(recordError).toHaveBeenCalledWith('instance', expectedError);
  });
});
