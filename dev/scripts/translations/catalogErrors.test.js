import { listCatalogErrors } from './catalogErrors';

const ENGLISH_PLURALS = { day_one: '{{count}} day', day_other: '{{count}} days' };
const FRENCH_PLURALS = { day_one: '{{count}} jour', day_other: '{{count}} jours' };

it('accepts a plural form that English lacks', () => {
  const catalog = { ...FRENCH_PLURALS, day_many: '{{count}} de jours' };
  expect(listCatalogErrors('fr', catalog, ENGLISH_PLURALS)).toEqual([]);
});

it.each([{}, { save: '' }])('reports a missing key in %j', (catalog) => {
  expect(listCatalogErrors('de', catalog, { save: 'Save' })).toEqual(['de: save: missing key']);
});

it('reports a key that English lacks', () => {
  expect(listCatalogErrors('de', { save: 'Speichern' }, {})).toEqual(['de: save: unused key']);
});

it('reports a missing plural form', () => {
  expect(listCatalogErrors('fr', FRENCH_PLURALS, ENGLISH_PLURALS)).toEqual([
    'fr: day_many: missing plural form',
  ]);
});

it('reports a missing ordinal form', () => {
  const catalog = { rank_ordinal_other: '{{count}}e' };
  expect(listCatalogErrors('fr', catalog, { rank_ordinal_other: '{{count}}th' })).toEqual([
    'fr: rank_ordinal_one: missing plural form',
  ]);
});

it('reports a count without plural forms', () => {
  const catalog = { day: '{{count}} days' };
  expect(listCatalogErrors('en', catalog, catalog)).toEqual([
    'en: day: {{count}} needs plural forms',
  ]);
});

it('reports differing placeholders', () => {
  expect(listCatalogErrors('es', { for: 'Para {{nombre}}' }, { for: 'For {{name}}' })).toEqual([
    'es: for: placeholders are [{{nombre}}], expected [{{name}}]',
  ]);
});
