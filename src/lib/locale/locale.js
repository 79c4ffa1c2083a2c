import { DEFAULT_LANGUAGE, i18n, LANGUAGES } from '@/i18n';

let localeSource = null;
let preferredLanguage = null;
let settings = null;
const formatters = new Map();

/** Called once at start with `services.localeSource`, so that formatting needs no React context. */
export function setLocaleSource(source) {
  localeSource = source;
  preferredLanguage = null;
  refreshLocaleSettings();
}

/** `language` takes precedence over the phone's languages; null follows the phone. */
export function setPreferredLanguage(language) {
  if (language === preferredLanguage) return;
  preferredLanguage = language;
  refreshLocaleSettings();
}

/** Reads the phone's settings again, and switches the app's text to the resulting language. */
export function refreshLocaleSettings() {
  const { languageTag, languageCodes, regionCode, ...regionalSettings } =
    localeSource.getSettings();
  const language =
    [preferredLanguage, ...languageCodes].find((code) => LANGUAGES.includes(code)) ??
    DEFAULT_LANGUAGE;
  settings = {
    ...regionalSettings,
    languageTag: regionCode ? `${language}-${regionCode}` : language,
    numberTag: languageTag,
  };
  formatters.clear();
  if (language !== i18n.language) i18n.changeLanguage(language);
}

/**
 * Returns `languageTag` (the app's language in the phone's region), `numberTag` (the phone's own
 * tag) and the phone's `{decimalSeparator, measurementSystem, timeZone, uses24hourClock,
 * weekStartsOn}`.
 */
export function getLocaleSettings() {
  return settings;
}

/** Returns a cached `new Intl[formatterName](tag, options)`; constructing one is slow. */
export function getFormatter(formatterName, tag, options) {
  const cacheKey = JSON.stringify([formatterName, tag, options]);
  if (!formatters.has(cacheKey)) formatters.set(cacheKey, new Intl[formatterName](tag, options));
  return formatters.get(cacheKey);
}
