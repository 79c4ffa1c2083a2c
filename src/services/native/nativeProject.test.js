/** @jest-environment node */

// Checks the native projects that app.config.js and autolinking produce, without a platform SDK.

import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const STORE_BUILD_ENVIRONMENT = {
  FOYER_BUILD: 'store',
  FOYER_API_URL: 'https://foyer.example.org',
  FOYER_APP_NAME: 'Riverside',
  GOOGLE_SERVICES_JSON: 'google-services.json',
  GOOGLE_SERVICES_PLIST: '',
};

const ANDROID_PERMISSION_REASONS = {
  ACCESS_NETWORK_STATE: 'detects that the phone is offline',
  CAMERA: 'takes a photo for a form',
  INTERNET: 'reaches the server',
  POST_NOTIFICATIONS: 'shows pushes and reminders',
  RECEIVE_BOOT_COMPLETED: 'restores reminders after a restart',
  SCHEDULE_EXACT_ALARM: 'fires a reminder on time',
  VIBRATE: 'gives haptic feedback',
  WAKE_LOCK: 'finishes a push or a background task',
  WRITE_EXTERNAL_STORAGE: 'lets expo-image-picker open the camera on Android 8 and 9',
  'health.READ_DISTANCE': 'syncs a distance challenge',
  'health.READ_EXERCISE': 'syncs an active-minutes challenge',
  'health.READ_STEPS': 'syncs a step challenge',
};

const IOS_PERMISSION_REASONS = {
  NSCalendarsFullAccessUsageDescription: /^Riverside .* Add to calendar/,
  NSCalendarsUsageDescription: /^Riverside .* Add to calendar/,
  NSCameraUsageDescription: /^Riverside .* photo to a form/,
  // A build phase of expo-dev-client removes this key from a release build.
  NSLocalNetworkUsageDescription: /development servers/,
  NSPhotoLibraryAddUsageDescription: /^Riverside .* Save Image/,
  NSPhotoLibraryUsageDescription: /^Riverside .* to a form or to feedback/,
  NSRemindersFullAccessUsageDescription: /^Riverside .* never reads/,
  NSRemindersUsageDescription: /^Riverside .* never reads/,
};

const TRACKING_SDK_PATTERN =
  /analytics|admob|\bads?\b|adjust|amplitude|applovin|appsflyer|branch|braze|fbsdk|insights|measurement|mixpanel|onesignal|posthog|@segment|sentry|tracking/i;

function runJsonCommand(commandLine, environment) {
  const output = execFileSync('npx', ['--no', '--', ...commandLine.split(' '), '--json'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', ...STORE_BUILD_ENVIRONMENT, ...environment },
  });
  return JSON.parse(output);
}

function listReactNativeLibraries(platform, environment) {
  const commandLine = `expo-modules-autolinking react-native-config --platform ${platform}`;
  return Object.values(runJsonCommand(commandLine, environment).dependencies);
}

function listAndroidLibraryDirectories() {
  const { modules } = runJsonCommand('expo-modules-autolinking resolve --platform android');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...listReactNativeLibraries('android').map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

const { android, ios } = runJsonCommand('expo config --type introspect')._internal.modResults;
const { manifest } = android.manifest;
const androidLibraryDirectories = listAndroidLibraryDirectories();

/** Returns the first group of each match of `pattern` in each linked library's `fileName`. */
function searchAndroidLibraries(fileName, pattern) {
  return androidLibraryDirectories
    .map((directory) => path.join(directory, fileName))
    .filter((filePath) => existsSync(filePath))
    .flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(pattern)])
    .map(([, group]) => group);
}

/** Merges the app's and the libraries' manifests as Gradle does. Maven artifacts are not read. */
function listMergedAndroidPermissions() {
  const permissions = new Set(
    searchAndroidLibraries('src/main/AndroidManifest.xml', /<uses-permission[^>]*name="(.+?)"/g),
  );
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].map((name) => name.replace('android.permission.', '')).sort();
}

it('declares exactly the Android permissions in use', () => {
  expect(listMergedAndroidPermissions()).toEqual(Object.keys(ANDROID_PERMISSION_REASONS));
});

it('declares exactly the iOS permissions in use, each with its reason', () => {
  const entries = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(entries.sort()).toEqual(
    Object.entries(IOS_PERMISSION_REASONS).map(([key, reason]) => [
      key,
      expect.stringMatching(reason),
    ]),
  );
});

it('declares the scene lifecycle on iOS', () => {
  expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
});

it('has iOS entitlements only for notifications', () => {
  expect(ios.entitlements).toEqual({
    'aps-environment': 'production',
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

it('allows no cleartext traffic in a store build', () => {
  expect(manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

it('turns Android backups off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it("raises Android's AsyncStorage limit", () => {
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '64' }),
  );
});

it('depends on no advertising or analytics package', () => {
  const { dependencies } = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'package.json')));

  expect(Object.keys(dependencies).filter((name) => TRACKING_SDK_PATTERN.test(name))).toEqual([]);
});

it('links no advertising or analytics artifact on Android', () => {
  const artifacts = searchAndroidLibraries('build.gradle', /["'](\w+(?:\.[\w-]+)+:[\w.-]+)/g);

  expect(artifacts).toContain('com.google.firebase:firebase-crashlytics');
  expect(artifacts.filter((name) => TRACKING_SDK_PATTERN.test(name))).toEqual([]);
});

it.each([
  ['android', 'GOOGLE_SERVICES_JSON', 2],
  ['android', 'GOOGLE_SERVICES_PLIST', 0],
  ['ios', 'GOOGLE_SERVICES_PLIST', 2],
  ['ios', 'GOOGLE_SERVICES_JSON', 0],
])('on %s with only %s set, links %i Firebase libraries', (platform, variable, expectedCount) => {
  const environment = { GOOGLE_SERVICES_JSON: '', [variable]: 'firebase-file' };

  const libraries = listReactNativeLibraries(platform, environment);

  expect(libraries.filter(({ name }) => name.includes('firebase'))).toHaveLength(expectedCount);
});
