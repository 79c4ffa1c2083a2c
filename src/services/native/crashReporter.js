import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Crashlytics tracks only the `promise` polyfill, which Hermes does not use. */
function trackUnhandledRejections(recordError) {
  // In development, React Native's own tracker shows them.
  if (__DEV__) return;
  globalThis.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    // Crashlytics accepts only an Error, and any other reason could hold personal data.
    onUnhandled: (id, reason) =>
      recordError(
        reason instanceof Error ? reason : new Error(`Unhandled rejection: type=${typeof reason}`),
      ),
  });
}

/** Sends crashes to Crashlytics, with no user id, attributes or logs. */
export function createCrashReporter() {
  if (!Constants.expoConfig.extra.hasFirebase[Platform.OS]) {
    return { recordError: (error) => console.error(error) };
  }
  // Required here because the native module is not linked in a build without a Firebase file.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  const crashReporter = { recordError: (error) => recordError(crashlytics, error) };
  trackUnhandledRejections(crashReporter.recordError);
  return crashReporter;
}
