import { i18n } from '@/i18n';
import { getLocaleSettings } from '@/lib/locale/locale';
import { parseNumber } from '@/lib/locale/parseNumber';
import { formatNumber } from '@/lib/locale/text';

const METRES_PER_MILE = 1609.344;
const FRACTION_DIGIT_COUNT = 2;

export const METRIC_ICONS = {
  steps: 'activity',
  distance_m: 'map',
  active_minutes: 'watch',
  custom: 'star',
};

export function isDistance(challenge) {
  return challenge.metric === 'distance_m';
}

/** What the challenge counts, for use inside a sentence: 'steps', or a custom unit. */
export function getMetricNoun({ metric, unit }) {
  return (metric === 'custom' && unit) || i18n.t(`challenges.metricNoun.${metric}`);
}

export function getMetricLabel({ metric, unit }) {
  if (metric === 'custom' && unit) return unit[0].toUpperCase() + unit.slice(1);
  return i18n.t(`challenges.metric.${metric}`);
}

/** Returns the displayed unit's `label`, and its `size` in stored units. */
export function getDisplayUnit(challenge) {
  if (!isDistance(challenge)) return { label: getMetricNoun(challenge), size: 1 };
  return getLocaleSettings().measurementSystem === 'metric'
    ? { label: i18n.t('challenges.unit.kilometres'), size: 1000 }
    : { label: i18n.t('challenges.unit.miles'), size: METRES_PER_MILE };
}

/** '84,210 steps' or '12.4 km'. */
export function formatAmountWithUnit(value, challenge) {
  const { label, size } = getDisplayUnit(challenge);
  return `${formatNumber(value / size, { maximumFractionDigits: FRACTION_DIGIT_COUNT })} ${label}`;
}

/** '84,210' or '12.4 km', where the screen already names the metric. */
export function formatAmount(value, challenge) {
  return isDistance(challenge) ? formatAmountWithUnit(value, challenge) : formatNumber(value);
}

/** Rounded down to whole display units, so that the named limit is itself accepted. */
export function formatDailyLimit(challenge) {
  const { size } = getDisplayUnit(challenge);
  return formatAmountWithUnit(Math.floor(challenge.maxDailyValue / size) * size, challenge);
}

/** The inverse of parseAmount, to fill in the form. */
export function formatAmountInput(value, challenge) {
  const amount = Number((value / getDisplayUnit(challenge).size).toFixed(FRACTION_DIGIT_COUNT));
  return String(amount).replace('.', getLocaleSettings().decimalSeparator);
}

/** Converts `text` in the display unit to a stored value, or null. Only distance has fractions. */
export function parseAmount(text, challenge) {
  const amount = parseNumber(text, getLocaleSettings().decimalSeparator);
  if (amount === null) return null;
  if (isDistance(challenge)) return Math.round(amount * getDisplayUnit(challenge).size);
  return Number.isInteger(amount) ? amount : null;
}

/** Returns true or an error message, as react-hook-form expects. */
export function validateAmount(text, challenge) {
  const value = parseAmount(text, challenge);
  if (value === null) {
    return isDistance(challenge)
      ? i18n.t('challenges.entry.notNumber', { example: formatNumber(2.5) })
      : i18n.t('challenges.entry.notWholeNumber');
  }
  if (value < 0) return i18n.t('challenges.entry.negative');
  if (value > challenge.maxDailyValue) {
    return i18n.t('challenges.entry.aboveLimit', { limit: formatDailyLimit(challenge) });
  }
  return true;
}
