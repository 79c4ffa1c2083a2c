import { i18n } from '@/i18n';

import { getFormatter } from './locale';

const ORDINAL_CATEGORY_BY_LAST_DIGIT = { 1: 'one', 2: 'two', 3: 'few' };

/** Joins the truthy `parts` as 'Today · 18:00 · Clubhouse'. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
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

export function getFirstName(displayName) {
  return displayName.trim().split(/\s+/)[0];
}

export function getInitials(displayName) {
  const [firstWord, ...otherWords] = displayName.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)].map(([letter = '']) => letter.toUpperCase()).join('');
}
