const { createInstance } = require('i18next');

/** Returns iOS's purpose strings in `language`, by Info.plist key. Android supplies its own. */
function buildPermissionTexts(language, appName) {
  const permissions = require(`../src/i18n/${language}/permissions.json`);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: { permissions } } },
    initAsync: false,
    interpolation: { escapeValue: false, defaultVariables: { name: appName } },
  });
  return {
    NSCameraUsageDescription: i18n.t('permissions.camera'),
    NSPhotoLibraryUsageDescription: i18n.t('permissions.photos'),
    // Without this key, Save Image in the share sheet ends the app.
    NSPhotoLibraryAddUsageDescription: i18n.t('permissions.saveImage'),
    NSCalendarsUsageDescription: i18n.t('permissions.calendar'),
    NSCalendarsFullAccessUsageDescription: i18n.t('permissions.calendar'),
    // expo-calendar links the Reminders API, so App Store validation requires its purpose strings.
    NSRemindersUsageDescription: i18n.t('permissions.reminders'),
    NSRemindersFullAccessUsageDescription: i18n.t('permissions.reminders'),
  };
}

module.exports = { buildPermissionTexts };
