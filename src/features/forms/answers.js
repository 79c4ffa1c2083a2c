import { i18n } from '@/i18n';
import { getLocaleSettings } from '@/lib/locale/locale';
import { parseNumber } from '@/lib/locale/parseNumber';
import { formatNumber } from '@/lib/locale/text';
import { formatDate } from '@/lib/time/dates';

/**
 * A draft's `inputs` hold what the member entered: typed text, an option, 'YYYY-MM-DD' or an
 * Attachment. Its `answers` hold the validated values by field key, from Submit onwards.
 */

export const MAX_TEXT_LENGTH = 5000;

const DATE_FORMAT = { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' };
const EXAMPLE_NUMBER = 37.5;

export function isAttachmentField({ kind }) {
  return kind === 'photo' || kind === 'document';
}

/** An input carries over when its field changes to a kind that can display it. */
export function getInputKey({ key, kind }) {
  return `${key}:${kind === 'number' || kind === 'choice' ? 'text' : kind}`;
}

/** Returns the answer, undefined for none, or null for text that is not a number. */
function parseInput(field, input) {
  if (typeof input !== 'string') return input;
  if (field.kind === 'choice') return field.options.find((option) => option === input);
  const text = input.trim();
  if (text === '') return undefined;
  return field.kind === 'number' ? parseNumber(text, getLocaleSettings().decimalSeparator) : text;
}

/** Returns `answers` and the text of `errors`, both by field key. */
export function validateInputs(fields, inputs) {
  const answers = {};
  const errors = {};
  for (const field of fields) {
    const answer = parseInput(field, inputs[getInputKey(field)]);
    if (answer === null) {
      errors[field.key] = i18n.t('forms.invalidNumber', { example: formatNumber(EXAMPLE_NUMBER) });
    } else if (answer !== undefined) {
      answers[field.key] = answer;
    } else if (field.required) {
      errors[field.key] = i18n.t(`forms.required.${field.kind}`);
    }
  }
  return { answers, errors };
}

/** Formats an answer or an input that is not an attachment. */
export function formatAnswer(field, value) {
  if (field.kind === 'date') return formatDate(value, DATE_FORMAT);
  return typeof value === 'number' ? formatNumber(value, { maximumSignificantDigits: 15 }) : value;
}
