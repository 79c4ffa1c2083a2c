const fs = require('node:fs');
const path = require('node:path');

// Gradle and CocoaPods evaluate this file without Expo CLI, which would have loaded .env.
const envFilePath = path.join(__dirname, '.env');
if (fs.existsSync(envFilePath)) process.loadEnvFile(envFilePath);

const { hasFirebase } = require('./app.config').extra;

// Crashlytics' build steps fail without the platform's Firebase file, so null unlinks it there.
const platforms = {
  ...(!hasFirebase.android && { android: null }),
  ...(!hasFirebase.ios && { ios: null }),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
