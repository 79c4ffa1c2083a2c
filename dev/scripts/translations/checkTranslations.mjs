// Checks src/i18n against English and against the code. Run it from the project's root.
import '@formatjs/intl-pluralrules/polyfill-force.js';

import fs from 'node:fs';
import path from 'node:path';

import { listCatalogErrors } from './catalogErrors.js';
import { listUsageErrors } from './usageErrors.js';

const SOURCE_DIRECTORIES = ['app', 'plugins', 'src'];

function readText(...segments) {
  return fs.readFileSync(path.join(...segments), 'utf8');
}

function listEntries(key, value) {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => listEntries(`${key}.${name}`, child));
}

function readCatalog(language) {
  const directory = path.join('src/i18n', language);
  const fileNames = fs.readdirSync(directory).filter((name) => name.endsWith('.json'));
  return Object.fromEntries(
    fileNames.flatMap((name) =>
      listEntries(path.parse(name).name, JSON.parse(readText(directory, name))),
    ),
  );
}

function listFilePaths(directory, pattern) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => pattern.test(path.basename(name)))
    .map((name) => path.join(directory, name));
}

function readSources() {
  const filePaths = SOURCE_DIRECTORIES.flatMap((name) =>
    listFilePaths(name, /(?<!\.test)\.[jt]s$/),
  );
  return Object.fromEntries(filePaths.map((filePath) => [filePath, readText(filePath)]));
}

/** Returns the server's snake_case strings, because the OpenAPI file does not list error codes. */
function listServerNames() {
  return listFilePaths('server/foyer', /^(?!test_).*\.py$/).flatMap(
    (filePath) => readText(filePath).match(/(?<=")[a-z]+(_[a-z]+)+(?=")/g) ?? [],
  );
}

function listIndexErrors(language) {
  const isEqual = readText('src/i18n', language, 'index.js') === readText('src/i18n/en/index.js');
  return isEqual ? [] : [`${language}: index.js differs from en/index.js`];
}

const languages = Object.keys(JSON.parse(readText('src/i18n/languages.json')));
// The app uses the polyfill's plural rules, which can differ from Node's.
for (const language of languages) {
  await import(`@formatjs/intl-pluralrules/locale-data/${language}.js`);
}

const englishCatalog = readCatalog('en');
const errors = [
  ...listUsageErrors(Object.keys(englishCatalog), readSources(), listServerNames()),
  ...languages.flatMap((language) => [
    ...listCatalogErrors(language, readCatalog(language), englishCatalog),
    ...listIndexErrors(language),
  ]),
];
for (const error of errors) console.error(error);
process.exitCode = errors.length > 0 ? 1 : 0;
