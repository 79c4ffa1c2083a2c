// Android limits AsyncStorage to 6 MB by default. One organisation's cache takes up to 1.8 MB,
// so a member of four could no longer save a draft.

const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const STORAGE_LIMIT_MB = 64;

module.exports = function withAsyncStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return modConfig;
  });
};
