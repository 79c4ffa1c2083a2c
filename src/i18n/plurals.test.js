// Hermes has none of these, and without PluralRules i18next applies English rules to every language.
delete Intl.PluralRules;
delete Intl.ListFormat;
delete Intl.Locale;
const { i18n, LANGUAGES } = require('.');

it.each([
  [0, '0 place libre'],
  [1, '1 place libre'],
  [2, '2 places libres'],
])('selects the French form for %i without the engine’s PluralRules', (count, expected) => {
  expect(i18n.t('events.remainingCapacity', { lng: 'fr', count })).toBe(expected);
});

it('selects the German plural for 0', () => {
  expect(i18n.t('events.remainingCapacity', { lng: 'de', count: 0 })).toBe('0 Plätze frei');
});

it.each(LANGUAGES)('loads the plural rules of %s', (language) => {
  expect(new Intl.PluralRules(language).resolvedOptions().locale).toBe(language);
});
