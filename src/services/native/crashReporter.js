import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Sends crashes to Crashlytics, with no user id, attributes or logs. */
export function createCrashReporter() {
  if (!Constants.expoConfig.extra.hasFirebase[Platform.OS]) {
    return { recordError: (error) => console.error(error) };
  }
  // Required here because the native module is not linked in a build without a Firebase file.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  return { recordError: (error) => recordError(crashlytics, error) };
}
