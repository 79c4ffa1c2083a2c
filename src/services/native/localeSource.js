import { getCalendars, getLocales, Weekday } from 'expo-localization';

export function createLocaleSource() {
  return {
    getSettings() {
      const locales = getLocales();
      const [{ languageTag, regionCode, decimalSeparator, measurementSystem }] = locales;
      const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
      return {
        languageTag,
        languageCodes: locales.map(({ languageCode }) => languageCode),
        regionCode,
        decimalSeparator: decimalSeparator ?? '.',
        measurementSystem: measurementSystem ?? 'metric',
        timeZone,
        uses24hourClock: uses24hourClock ?? true,
        // expo-localization counts from Sunday = 1; date-fns counts from Sunday = 0.
        weekStartsOn: (firstWeekday ?? Weekday.MONDAY) - 1,
      };
    },
  };
}
