/** @typedef {Record<string, string>} Catalog One language's text, by full key. */

const PLURAL_SUFFIX_PATTERN = /_(one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /{{.*?}}/g;

function formatPlaceholders(text) {
  return [...new Set(text.match(PLACEHOLDER_PATTERN))].sort().join(' ');
}

/** Returns `englishKey`, or for a plural the key of each form that `language` has. */
function listFormKeys(englishKey, language) {
  if (!PLURAL_SUFFIX_PATTERN.test(englishKey)) return [englishKey];
  const baseKey = englishKey.replace(PLURAL_SUFFIX_PATTERN, '');
  const type = baseKey.endsWith('_ordinal') ? 'ordinal' : 'cardinal';
  const { pluralCategories } = new Intl.PluralRules(language, { type }).resolvedOptions();
  return pluralCategories.map((category) => `${baseKey}_${category}`);
}

function findTextError(key, text, englishCatalog) {
  const isPlural = PLURAL_SUFFIX_PATTERN.test(key);
  if (!text) return isPlural ? 'missing plural form' : 'missing key';
  if (!isPlural && text.includes('{{count}}')) return '{{count}} needs plural forms';
  const englishText =
    englishCatalog[key] ?? englishCatalog[key.replace(PLURAL_SUFFIX_PATTERN, '_other')] ?? '';
  const [actual, expected] = [text, englishText].map(formatPlaceholders);
  return actual === expected ? null : `placeholders are [${actual}], expected [${expected}]`;
}

/**
 * Compares `catalog` with English and with the plural rules of `language`.
 *
 * @param {Catalog} catalog
 * @param {Catalog} englishCatalog
 */
function listCatalogErrors(language, catalog, englishCatalog) {
  const expectedKeys = new Set(
    Object.keys(englishCatalog).flatMap((key) => listFormKeys(key, language)),
  );
  return [...new Set([...expectedKeys, ...Object.keys(catalog)])].flatMap((key) => {
    const error = expectedKeys.has(key)
      ? findTextError(key, catalog[key], englishCatalog)
      : 'unused key';
    return error ? [`${language}: ${key}: ${error}`] : [];
  });
}

module.exports = { listCatalogErrors };
