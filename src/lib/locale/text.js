import { i18n } from '@/i18n';

import { getFormatter, getLocaleSettings } from './locale';

// The app's English is British, which has no comma before "and".
const LIST_TAG_BY_LANGUAGE = { en: 'en-GB' };
// A common title, or any abbreviation that is longer than an initial, such as "med.".
const TITLE_PATTERN =
  /^(dr|dra|prof|professor|mr|mrs|ms|mx|miss|sir|dame|rev|capt|herr|frau|mme|mlle|sr|sra|srta|\S*[^.]{2}\.)$/i;

/** Joins the truthy `parts` as 'Today · 18:00 · Clubhouse'. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** For a date that starts a line: French and Spanish write days and months in lower case. */
export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** 'Maja, Jonas and Ben'. */
export function formatList(items) {
  const tag = LIST_TAG_BY_LANGUAGE[i18n.language] ?? i18n.language;
  return getFormatter('ListFormat', tag).format(items);
}

export function formatNumber(value, options) {
  return getFormatter('NumberFormat', getLocaleSettings().numberTag, options).format(value);
}

/** '1st', '22nd', '113th'. */
export function formatOrdinal(value) {
  return i18n.t('common.position', { count: value, ordinal: true });
}

/** '340 KB' or '1.2 MB'. */
export function formatFileSize(byteCount) {
  const kilobytes = byteCount / 1024;
  if (kilobytes < 1000) {
    return i18n.t('common.kilobytes', { size: formatNumber(Math.ceil(kilobytes)) });
  }
  const size = formatNumber(kilobytes / 1024, { maximumFractionDigits: 1 });
  return i18n.t('common.megabytes', { size });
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
