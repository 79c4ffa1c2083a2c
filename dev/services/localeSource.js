const MEASUREMENT_SYSTEM_BY_REGION = { US: 'us', GB: 'uk' };

/** Derives the regional settings that a phone set to `languageTag` would report. */
export function createLocaleSource(languageTag) {
  const locale = new Intl.Locale(languageTag);
  const { firstDay } = locale.getWeekInfo?.() ?? locale.weekInfo;
  const { hour12, timeZone } = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    getSettings: () => ({
      languageTag,
      languageCodes: [locale.language],
      regionCode: locale.region,
      decimalSeparator: (1.5).toLocaleString(languageTag)[1],
      measurementSystem: MEASUREMENT_SYSTEM_BY_REGION[locale.region] ?? 'metric',
      timeZone,
      uses24hourClock: !hour12,
      weekStartsOn: firstDay % 7,
    }),
  };
}
