import { i18n } from '@/i18n';

import { getLocaleSettings, setLocaleSource, setPreferredLanguage } from './locale';
import { formatFileSize, formatList, formatNumber, formatOrdinal } from './text';
import { createLocaleSource } from '../../../dev/services/localeSource';
import { formatDate, formatDayDistance, formatTime } from '../time/dates';

const SATURDAY = new Date(2027, 0, 9, 15, 30);

function setPhoneLocale(languageTag) {
  setLocaleSource(createLocaleSource(languageTag));
}

function formatWords() {
  return [i18n.t('dates.today'), formatDate(SATURDAY, { weekday: 'long' })];
}

it.each([
  ['de-AT', ['Heute', 'Samstag']],
  ['fr-CA', ['Aujourd’hui', 'samedi']],
  ['es', ['Hoy', 'sábado']],
  ['it-IT', ['Today', 'Saturday']],
])('uses one language for words and dates on a phone set to %s', (languageTag, expected) => {
  setPhoneLocale(languageTag);
  expect(formatWords()).toEqual(expected);
});

it('keeps the region’s clock, numbers and first weekday with an unsupported language', () => {
  setPhoneLocale('it-IT');
  expect([formatTime(SATURDAY), formatNumber(12345.5), getLocaleSettings().weekStartsOn]).toEqual([
    '15:30',
    '12.345,5',
    1,
  ]);
});

it('uses the first supported language in the phone’s list', () => {
  const settings = { ...createLocaleSource('ca-ES').getSettings(), languageCodes: ['ca', 'es'] };
  setLocaleSource({ getSettings: () => settings });
  expect(getLocaleSettings().languageTag).toBe('es-ES');
});

it('gives the preferred language precedence over the phone’s', () => {
  setPhoneLocale('fr-FR');
  setPreferredLanguage('de');
  expect(formatWords()).toEqual(['Heute', 'Samstag']);
});

it.each([
  ['en-US', 'Maja, Ben and Inés'],
  ['de-DE', 'Maja, Ben und Inés'],
  ['fr-FR', 'Maja, Ben et Inés'],
  ['es-MX', 'Maja, Ben e Inés'],
])('formats a list in %s', (languageTag, expected) => {
  setPhoneLocale(languageTag);
  expect(formatList(['Maja', 'Ben', 'Inés'])).toBe(expected);
});

it.each([
  ['de-DE', ['1.', '2.']],
  ['fr-FR', ['1er', '2e']],
  ['es-ES', ['1.º', '2.º']],
])('formats ordinals in %s', (languageTag, expected) => {
  setPhoneLocale(languageTag);
  expect([1, 2].map(formatOrdinal)).toEqual(expected);
});

it('formats a relative day in the app’s language', () => {
  setPhoneLocale('de-DE');
  expect(formatDayDistance('2027-01-05', SATURDAY)).toBe('Vor 4 Tagen');
});

it('translates the unit of a file size', () => {
  setPhoneLocale('fr-FR');
  expect(formatFileSize(1.5 * 1024 ** 2)).toBe('1,5 Mo');
});
