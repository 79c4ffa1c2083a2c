let localeSource = null;
let cachedSettings = null;
const formatters = new Map();

/** Called once at start with `services.localeSource`, so that formatting needs no React context. */
export function setLocaleSource(source) {
  localeSource = source;
  resetLocaleSettings();
}

export function resetLocaleSettings() {
  cachedSettings = null;
  formatters.clear();
}

/**
 * Returns the phone's `{languageTag, decimalSeparator, measurementSystem, timeZone,
 * uses24hourClock, weekStartsOn}`. Each read is a native call, so the result is cached.
 */
export function getLocaleSettings() {
  cachedSettings ??= localeSource.getSettings();
  return cachedSettings;
}

/** Returns a cached `Intl.DateTimeFormat` or `Intl.NumberFormat`; constructing one is slow. */
export function getFormatter(formatterName, options) {
  const cacheKey = formatterName + JSON.stringify(options);
  if (!formatters.has(cacheKey)) {
    formatters.set(cacheKey, new Intl[formatterName](getLocaleSettings().languageTag, options));
  }
  return formatters.get(cacheKey);
}
