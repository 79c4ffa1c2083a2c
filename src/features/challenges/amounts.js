import { i18n } from '@/i18n';
import { getLocaleSettings } from '@/lib/locale/locale';
import { parseNumber } from '@/lib/locale/parseNumber';
import { formatNumber } from '@/lib/locale/text';

const METRES_PER_MILE = 1609.344;
const DEFAULT_FRACTION_DIGIT_COUNT = 2;
// Four fraction digits of a mile resolve one metre.
const FRACTION_DIGIT_COUNTS = [DEFAULT_FRACTION_DIGIT_COUNT, 3, 4];
const SEPARATOR_PATTERN = /[.,\u066b]/g;

export const METRIC_ICONS = {
  steps: 'activity',
  distance_m: 'map',
  active_minutes: 'watch',
  custom: 'star',
};

export function isDistance(challenge) {
  return challenge.metric === 'distance_m';
}

/** Returns the options of `t` that select a metric's own sentence, or name a custom unit. */
export function getMetricOptions({ metric, unit }) {
  return metric === 'custom' && unit ? { unit } : { context: metric };
}

export function getMetricLabel({ metric, unit }) {
  if (metric === 'custom' && unit) return unit[0].toUpperCase() + unit.slice(1);
  return i18n.t(`challenges.metric.${metric}`);
}

/** Returns the displayed unit's `size` in stored units and, for a distance, its `label`. */
export function getDisplayUnit(challenge) {
  if (!isDistance(challenge)) return { size: 1 };
  return getLocaleSettings().measurementSystem === 'metric'
    ? { label: i18n.t('challenges.unit.kilometres'), size: 1000 }
    : { label: i18n.t('challenges.unit.miles'), size: METRES_PER_MILE };
}

/** '84,210 steps' or '12.4 km'. */
export function formatAmountWithUnit(
  value,
  challenge,
  fractionDigitCount = DEFAULT_FRACTION_DIGIT_COUNT,
) {
  const { label, size } = getDisplayUnit(challenge);
  const amount = formatNumber(value / size, { maximumFractionDigits: fractionDigitCount });
  const unitOptions = isDistance(challenge) ? { unit: label } : getMetricOptions(challenge);
  return i18n.t('challenges.amount', { ...unitOptions, amount, count: value });
}

/** '84,210' or '12.4 km', where the screen already names the metric. */
export function formatAmount(value, challenge, fractionDigitCount) {
  return isDistance(challenge)
    ? formatAmountWithUnit(value, challenge, fractionDigitCount)
    : formatNumber(value);
}

function convertToDisplayUnit(value, challenge, fractionDigitCount) {
  const scale = 10 ** fractionDigitCount;
  return Math.round((value * scale) / getDisplayUnit(challenge).size) / scale;
}

/** Returns the fewest fraction digits with which different `values` are displayed differently. */
export function findFractionDigitCount(values, challenge) {
  return FRACTION_DIGIT_COUNTS.find((count) => {
    const amounts = values.map((value) => convertToDisplayUnit(value, challenge, count));
    return new Set(amounts).size === new Set(values).size;
  });
}

/** Rounded down to whole display units, so that the named limit is itself accepted. */
export function formatDailyLimit(challenge) {
  const { size } = getDisplayUnit(challenge);
  return formatAmountWithUnit(Math.floor(challenge.maxDailyValue / size) * size, challenge);
}

function convertToStoredUnit(amount, challenge) {
  return Math.round(amount * getDisplayUnit(challenge).size);
}

/** Rounded as formatAmount rounds, so parseAmount can return a slightly different `value`. */
export function formatAmountInput(value, challenge) {
  const amount = convertToDisplayUnit(value, challenge, DEFAULT_FRACTION_DIGIT_COUNT);
  return String(amount).replace('.', getLocaleSettings().decimalSeparator);
}

/** Converts `text` in the display unit to a stored value, or null. Only distance has fractions. */
export function parseAmount(text, challenge) {
  const { decimalSeparator } = getLocaleSettings();
  const amount = parseNumber(text, decimalSeparator);
  if (amount === null) return null;
  if (isDistance(challenge)) return convertToStoredUnit(amount, challenge);
  // Fraction digits are refused even when they are zeros: '10.000' may mean 10 or 10,000.
  return parseNumber(text.replace(SEPARATOR_PATTERN, ''), decimalSeparator) === amount
    ? amount
    : null;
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
