const { hasFirebase } = require('./app.config').extra;

const unlinked = { platforms: { android: null, ios: null } };

// Crashlytics' native build steps fail without the Firebase files, so it is linked only with them.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
