import { i18n } from '@/i18n';
import { getLocaleSettings } from '@/lib/locale/locale';
import { parseNumber } from '@/lib/locale/parseNumber';
import { formatNumber } from '@/lib/locale/text';
import { formatDate } from '@/lib/time/dates';

/**
 * A draft's `inputs` hold what the member entered: typed text, an option, a list of options, true
 * for a ticked box, 'YYYY-MM-DD' or an Attachment. Its `answers` hold the validated values by field
 * key, from Submit onwards.
 */

export const MAX_TEXT_LENGTH = 5000;
export const MAX_LONG_TEXT_LENGTH = 20_000;

const DATE_FORMAT = { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' };
const NUMBER_FORMATS = {
  number: { maximumSignificantDigits: 15 },
  amount: { minimumFractionDigits: 2, maximumFractionDigits: 2 },
};
const AMOUNT_PATTERN = /^-?\d+\.\d{2}$/;
const MAX_AMOUNT_MAGNITUDE = 1e12;
const TEXT_INPUT_TYPES = ['text', 'long_text', 'number', 'amount', 'choice'];
const EXAMPLE_NUMBER = 37.5;

export function isAttachmentField({ kind }) {
  return kind === 'photo' || kind === 'document';
}

/** Returns the field's format, or its kind when it has none. */
export function getFieldType({ kind, format }) {
  return format ?? kind;
}

/** An input carries over when its field changes to a type that can display it. */
export function getInputKey(field) {
  const type = getFieldType(field);
  return `${field.key}:${TEXT_INPUT_TYPES.includes(type) ? 'text' : type}`;
}

/** Returns a decimal string such as '42.50', or null when `text` would have to be rounded. */
function parseAmount(text) {
  const value = parseNumber(text, getLocaleSettings().decimalSeparator);
  if (value === null || Math.abs(value) >= MAX_AMOUNT_MAGNITUDE) return null;
  const amount = value.toFixed(2);
  return Number(amount) === value ? amount : null;
}

/** Returns the answer, undefined for none, or null for text that is not a valid number. */
function parseInput(field, input) {
  if (Array.isArray(input)) {
    const options = field.options.filter((option) => input.includes(option));
    return options.length > 0 ? options : undefined;
  }
  if (typeof input !== 'string') return input;
  if (field.kind === 'choice') return field.options.find((option) => option === input);
  const text = input.trim();
  if (text === '') return undefined;
  if (field.format === 'amount') return parseAmount(text);
  return field.kind === 'number' ? parseNumber(text, getLocaleSettings().decimalSeparator) : text;
}

function describeInvalidNumber(field) {
  const example = formatAnswer(field, EXAMPLE_NUMBER);
  if (field.format === 'amount') return i18n.t('forms.invalidAmount', { example });
  return i18n.t('forms.invalidNumber', { example });
}

/** Returns `answers` and the text of `errors`, both by field key. */
export function validateInputs(fields, inputs) {
  const answers = {};
  const errors = {};
  for (const field of fields) {
    const answer = parseInput(field, inputs[getInputKey(field)]);
    if (answer === null) {
      errors[field.key] = describeInvalidNumber(field);
    } else if (answer !== undefined) {
      answers[field.key] = answer;
    } else if (field.required) {
      errors[field.key] = i18n.t(`forms.required.${getFieldType(field)}`);
    }
  }
  return { answers, errors };
}

/** Formats an answer or an input that is not an attachment. */
export function formatAnswer(field, value) {
  const type = getFieldType(field);
  if (type === 'checkbox') return i18n.t(value ? 'forms.checked' : 'forms.unchecked');
  if (type === 'multiple') return value.join('\n');
  if (type === 'date') return formatDate(value, DATE_FORMAT);
  const isNumeric = typeof value === 'number' || (type === 'amount' && AMOUNT_PATTERN.test(value));
  return isNumeric ? formatNumber(Number(value), NUMBER_FORMATS[type]) : value;
}

function convertAnswerToInput(question, answer) {
  if (question.kind !== 'number') return answer;
  const options = { ...NUMBER_FORMATS[getFieldType(question)], useGrouping: false };
  return formatNumber(Number(answer), options);
}

/** Returns the `inputs` that reproduce a submission's answers. */
export function buildInputs({ questions, answers }) {
  const entries = questions
    .filter(({ key }) => answers[key] !== undefined)
    .map((item) => [getInputKey(item), convertAnswerToInput(item, answers[item.key])]);
  return Object.fromEntries(entries);
}
