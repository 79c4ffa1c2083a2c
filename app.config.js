const { buildPermissionTexts } = require('./plugins/permissionTexts');
const languageNames = require('./src/i18n/languages.json');

const { env } = process;

const name = env.FOYER_APP_NAME ?? 'Foyer';
const bundleIdentifier = env.FOYER_BUNDLE_ID ?? 'app.foyer.members';
const brandColor = env.FOYER_BRAND_COLOR ?? '#0E7C66';
const assetsDirectory = env.FOYER_ASSETS_DIRECTORY ?? './assets';
const isStoreBuild = env.FOYER_BUILD === 'store';
const languages = Object.keys(languageNames);
const hasFirebase = {
  android: Boolean(env.GOOGLE_SERVICES_JSON),
  ios: Boolean(env.GOOGLE_SERVICES_PLIST),
};

if (isStoreBuild && !env.FOYER_API_URL?.startsWith('https://')) {
  throw new Error(`FOYER_BUILD=store needs an https FOYER_API_URL, got ${env.FOYER_API_URL}.`);
}

// Firebase needs frameworks on iOS, and Google Maps cannot be linked into a dynamic one.
const firebaseIosBuildProperties = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics', 'react-native-maps'],
};

module.exports = {
  name,
  slug: 'foyer',
  version: require('./package.json').version,
  scheme: env.FOYER_URL_SCHEME ?? 'foyer',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  icon: `${assetsDirectory}/icon.png`,
  locales: Object.fromEntries(
    languages.map((language) => [language, { ios: buildPermissionTexts(language, name) }]),
  ),
  ios: {
    bundleIdentifier,
    buildNumber: env.FOYER_BUILD_NUMBER ?? '1',
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    googleServicesFile: env.GOOGLE_SERVICES_PLIST || undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...buildPermissionTexts('en', name),
      // A development build reaches Metro and the server over HTTP on the local network.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !isStoreBuild,
      },
    },
  },
  android: {
    package: bundleIdentifier,
    versionCode: Number(env.FOYER_BUILD_NUMBER ?? 1),
    allowBackup: false,
    googleServicesFile: env.GOOGLE_SERVICES_JSON || undefined,
    adaptiveIcon: {
      foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
      monochromeImage: `${assetsDirectory}/adaptive-icon.png`,
      backgroundColor: brandColor,
    },
    permissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.READ_DISTANCE',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_STEPS',
    ],
    // Libraries and Expo's template declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CALENDAR',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    ['expo-dev-client', { addGeneratedScheme: !isStoreBuild }],
    'expo-font',
    // Every language of the app is left-to-right, so the system's must not mirror it.
    ['expo-localization', { supportsRTL: false, supportedLocales: languages }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: `${assetsDirectory}/splash-icon.png`, imageWidth: 160, backgroundColor: brandColor },
    ],
    [
      'expo-notifications',
      {
        icon: `${assetsDirectory}/notification-icon.png`,
        color: brandColor,
        // A push about a moved or cancelled event wakes the app to correct its reminder.
        enableBackgroundRemoteNotifications: true,
        mode: isStoreBuild ? 'production' : 'development',
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-calendar',
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    [
      'expo-build-properties',
      {
        android: { minSdkVersion: 26 },
        // An app built with Xcode 27 asserts at launch unless it adopts the scene lifecycle.
        ios: { enableSceneSupport: true, ...(hasFirebase.ios && firebaseIosBuildProperties) },
      },
    ],
    '@react-native-community/datetimepicker',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    'react-native-health-connect',
    './plugins/withAsyncStorageLimit',
    ['./plugins/withCrashlytics', hasFirebase],
    './plugins/withHealthRationale',
  ],
  extra: {
    apiUrl: env.FOYER_API_URL,
    developmentApiPort: env.API_PORT ?? '8000',
    brandColor,
    hasFirebase,
    hasMapsKey: {
      android: Boolean(env.GOOGLE_MAPS_ANDROID_KEY),
      ios: Boolean(env.GOOGLE_MAPS_IOS_KEY),
    },
  },
};
