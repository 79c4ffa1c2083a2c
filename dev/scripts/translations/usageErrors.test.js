import { listUsageErrors } from './usageErrors';

function listErrors(keys, code, serverNames = []) {
  return listUsageErrors(keys, { 'Screen.js': code }, serverNames);
}

it('accepts a key that an error code of the server completes', () => {
  expect(listErrors(['errors.slot_taken'], 't(`errors.${code}`)', ['slot_taken'])).toEqual([]);
});

it.each([
  ['a literal', 'news.title', "t('news.title')"],
  ['a constant', 'news.title', "const KEYS = ['news.title']"],
  ['a count', 'news.posts_other', "t('news.posts', { count })"],
  ['a context', 'news.title_not_going', "t('news.title', { context: 'not_going' })"],
  ['a template', 'news.views.list', "['list'].map((view) => t(`news.views.${view}`))"],
])('accepts a key used through %s', (description, key, code) => {
  expect(listErrors([key], code)).toEqual([]);
});

it.each([
  ['only a comment names', ['news.old'], "// t('news.old')"],
  ['has an unknown context', ['news.title_old', 'news.title'], "t('news.title')"],
  ['no value completes', ['news.old', 'news.list'], "['list'].map((view) => t(`news.${view}`))"],
])('reports as unused a key that %s', (description, keys, code) => {
  expect(listErrors(keys, code)).toEqual([`en: ${keys[0]}: unused key`]);
});

it.each([
  ["i18n.t('news.title')", 'news.title'],
  ["t(isNew ? 'news.title' : key)", 'news.title'],
  ['<Text>{t(`news.views.${view}`)}</Text>', 'news.views.*'],
])('reports the missing key of %s', (code, key) => {
  expect(listErrors([], code)).toEqual([`Screen.js: ${key}: missing key`]);
});
