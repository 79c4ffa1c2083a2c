const ts = require('typescript');

const FORM_SUFFIX_PATTERN = /(_ordinal)?_(zero|one|two|few|many|other)$/;
// Stands for an expression in a template literal, which fills one segment of a key.
const WILDCARD = '*';
const KEY_PATTERN = /^(?=.*[a-z])[\w*]+(\.[\w*-]+)+$/;

function getLiteralText(node) {
  if (ts.isStringLiteralLike(node)) return node.text;
  if (!ts.isTemplateExpression(node)) return null;
  return [node.head.text, ...node.templateSpans.map(({ literal }) => literal.text)].join(WILDCARD);
}

/** True for the first argument of `t` or `i18n.t`, also inside a condition or a fallback list. */
function isKeyArgument(node) {
  const { parent } = node;
  if (ts.isConditionalExpression(parent) || ts.isArrayLiteralExpression(parent)) {
    return isKeyArgument(parent);
  }
  return (
    ts.isCallExpression(parent) &&
    parent.arguments[0] === node &&
    ['t', 'i18n.t'].includes(parent.expression.getText())
  );
}

/** Returns the literals that are shaped like keys, and every name that could fill a wildcard. */
function scanSources(sources) {
  const references = [];
  const names = new Set();
  function visitNode(node) {
    const text = getLiteralText(node);
    if (text && KEY_PATTERN.test(text)) {
      const { fileName } = node.getSourceFile();
      references.push({ fileName, segments: text.split('.'), isRequired: isKeyArgument(node) });
    }
    if (ts.isIdentifier(node) || ts.isStringLiteralLike(node)) names.add(node.text);
    ts.forEachChild(node, visitNode);
  }
  for (const [fileName, code] of Object.entries(sources)) {
    visitNode(ts.createSourceFile(fileName, code, ts.ScriptTarget.Latest, true));
  }
  return { references, names };
}

/** Returns the arguments of `t` that resolve to `key`: without its plural form and its context. */
function listLookupKeys(key, names) {
  const baseKey = key.replace(FORM_SUFFIX_PATTERN, '');
  const keysWithoutContext = [...baseKey.matchAll(/_/g)]
    .filter(({ index }) => names.has(baseKey.slice(index + 1)))
    .map(({ index }) => baseKey.slice(0, index));
  return [baseKey, ...keysWithoutContext];
}

function matchesReference(keySegments, { segments }, names) {
  const isKnownValue = (segment) => names.has(segment) || Number.isInteger(Number(segment));
  return (
    keySegments.length === segments.length &&
    keySegments.every((segment, index) =>
      segments[index] === WILDCARD ? isKnownValue(segment) : segments[index] === segment,
    )
  );
}

/**
 * Reports the `keys` that no source uses, and the keys that a source uses but `keys` lacks.
 *
 * @param {Record<string, string>} sources Code by file name.
 * @param {string[]} serverNames Values from the server that can complete a key.
 */
function listUsageErrors(keys, sources, serverNames) {
  const { references, names } = scanSources(sources);
  for (const name of serverNames) names.add(name);
  const unresolvedReferences = new Set(references.filter(({ isRequired }) => isRequired));
  const errors = [];
  for (const key of keys) {
    const matches = listLookupKeys(key, names).flatMap((lookupKey) => {
      const keySegments = lookupKey.split('.');
      return references.filter((reference) => matchesReference(keySegments, reference, names));
    });
    if (matches.length === 0) errors.push(`en: ${key}: unused key`);
    for (const reference of matches) unresolvedReferences.delete(reference);
  }
  for (const { fileName, segments } of unresolvedReferences) {
    errors.push(`${fileName}: ${segments.join('.')}: missing key`);
  }
  return errors;
}

module.exports = { listUsageErrors };
