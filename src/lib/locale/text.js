import { i18n } from '@/i18n';

import { getFormatter } from './locale';

const ORDINAL_CATEGORY_BY_LAST_DIGIT = { 1: 'one', 2: 'two', 3: 'few' };
// A common title, or any abbreviation that is longer than an initial, such as "med.".
const TITLE_PATTERN =
  /^(dr|dra|prof|professor|mr|mrs|ms|mx|miss|sir|dame|rev|capt|herr|frau|mme|mlle|sr|sra|srta|\S*[^.]{2}\.)$/i;

/** Joins the truthy `parts` as 'Today · 18:00 · Clubhouse'. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** 'Maja, Jonas and Ben'. Hermes has no Intl.ListFormat. */
export function formatList(items) {
  if (items.length < 2) return items.join('');
  return i18n.t('common.list', { first: items.slice(0, -1).join(', '), last: items.at(-1) });
}

export function formatNumber(value, options) {
  return getFormatter('NumberFormat', options).format(value);
}

/** '1st', '22nd', '113th'. Hermes has no Intl.PluralRules to choose the suffix. */
export function formatOrdinal(value) {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  const category = isTeen ? 'other' : (ORDINAL_CATEGORY_BY_LAST_DIGIT[value % 10] ?? 'other');
  return i18n.t(`common.ordinal.${category}`, { value });
}

/** '340 KB' or '1.2 MB'. */
export function formatFileSize(byteCount) {
  const kilobytes = byteCount / 1024;
  if (kilobytes < 1000) return `${formatNumber(Math.ceil(kilobytes))} KB`;
  return `${formatNumber(kilobytes / 1024, { maximumFractionDigits: 1 })} MB`;
}

/** Returns the words of a name after any leading titles, and whether it had one. */
function parseName(displayName) {
  const words = displayName.trim().split(/\s+/);
  const titleCount = Math.max(
    words.findIndex((word) => !TITLE_PATTERN.test(word)),
    0,
  );
  return { words: words.slice(titleCount), hasTitle: titleCount > 0 };
}

/** 'Alex' for 'Dr Alex Morgan'. 'Dr Morgan' has no first name, and stays whole. */
export function getFirstName(displayName) {
  const { words, hasTitle } = parseName(displayName);
  return hasTitle && words.length === 1 ? displayName.trim() : words[0];
}

export function getInitials(displayName) {
  const [firstWord, ...otherWords] = parseName(displayName).words;
  return [firstWord, ...otherWords.slice(-1)].map(([letter = '']) => letter.toUpperCase()).join('');
}
