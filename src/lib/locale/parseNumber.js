// A JavaScript number holds this many decimal digits exactly.
const MAX_DIGIT_COUNT = 15;
const UNGROUPED_PATTERN = /^([+-]?\d*)[.,]?(\d*)$/;
const GROUPED_PATTERNS = {
  '.': /^([+-]?[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d*))?$/,
  ',': /^([+-]?[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d*))?$/,
};

/** Converts the digits and signs of Arabic, Persian and typographic keyboards to ASCII. */
function convertToAscii(text) {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.')
    .replace('\u2212', '-');
}

/**
 * Returns the number in `text`, or null. Thousands may be grouped as the locale groups them.
 * Any other single point or comma is the decimal separator, because some keypads offer only one.
 */
export function parseNumber(text, decimalSeparator) {
  const asciiText = convertToAscii(text.trim());
  const groupedPattern = GROUPED_PATTERNS[decimalSeparator] ?? GROUPED_PATTERNS['.'];
  const match = groupedPattern.exec(asciiText) ?? UNGROUPED_PATTERN.exec(asciiText);
  const digitCount = asciiText.replace(/\D/g, '').length;
  if (!match || digitCount === 0 || digitCount > MAX_DIGIT_COUNT) return null;
  const [, integerPart, fractionPart = ''] = match;
  return Number(`${integerPart.replace(/[^\d-]/g, '')}.${fractionPart}`);
}
