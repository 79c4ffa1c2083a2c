import { createLocaleSource } from './localeSource';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-DE', decimalSeparator: ',', measurementSystem: 'metric' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 }],
}));

it('converts firstWeekday Monday to weekStartsOn 1', () => {
  expect(createLocaleSource().getSettings().weekStartsOn).toBe(1);
});
