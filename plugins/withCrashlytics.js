// React Native Firebase's plugins change both native projects, and fail for one that has no
// Firebase file. This plugin keeps their changes only on the platforms that have one.

const { withPlugins } = require('expo/config-plugins');

const FIREBASE_PLUGINS = [
  // Swift Package Manager cannot link Firebase into static frameworks.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

/** @param {{android: boolean, ios: boolean}} hasFirebase */
module.exports = function withCrashlytics(config, hasFirebase) {
  const previousMods = { android: { ...config.mods?.android }, ios: { ...config.mods?.ios } };
  const firebaseConfig = withPlugins(config, FIREBASE_PLUGINS);
  for (const platform of ['android', 'ios']) {
    if (!hasFirebase[platform]) firebaseConfig.mods[platform] = previousMods[platform];
  }
  return firebaseConfig;
};
