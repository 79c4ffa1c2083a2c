import { setLocaleSource } from '@/lib/locale/locale';

import {
  findFractionDigitCount,
  formatAmount,
  formatAmountInput,
  parseAmount,
  validateAmount,
} from './amounts';
import { buildChallenge } from '../../../dev/fixtures/challenges';
import { createLocaleSource } from '../../../dev/services/localeSource';

const stepsChallenge = buildChallenge();
const distanceChallenge = buildChallenge({ metric: 'distance_m', maxDailyValue: 500_000 });

beforeEach(() => setLocaleSource(createLocaleSource('en-US')));

it.each([
  ['de-DE', '5,25 km'],
  ['en-US', '3.26 mi'],
])('formats 5,250 metres in %s as %s', (languageTag, expectedText) => {
  setLocaleSource(createLocaleSource(languageTag));

  expect(formatAmount(5250, distanceChallenge)).toBe(expectedText);
});

it.each([
  ['de-DE', '2,5', 2500],
  ['en-US', '2.5', 4023],
  ['en-US', '2,5', 4023],
  ['de-DE', '٢٫٥', 2500],
])('parses a distance in %s from %s as %d metres', (languageTag, text, expectedValue) => {
  setLocaleSource(createLocaleSource(languageTag));

  expect(parseAmount(text, distanceChallenge)).toBe(expectedValue);
});

it.each(['10000', '10,000', ' 10 000 '])('parses "%s" as 10000 steps', (text) => {
  expect(parseAmount(text, stepsChallenge)).toBe(10_000);
});

it.each([
  ['', 'Enter a whole number, such as 25.'],
  ['12.5', 'Enter a whole number, such as 25.'],
  ['10.000', 'Enter a whole number, such as 25.'],
  ['-1', 'The lowest you can log is 0.'],
  ['200001', 'The most you can log for one day is 200,000 steps.'],
])('rejects "%s" steps', (text, expectedMessage) => {
  expect(validateAmount(text, stepsChallenge)).toBe(expectedMessage);
});

it('names the distance limit in the display unit', () => {
  expect(validateAmount('311', distanceChallenge)).toContain('310 mi');
});

it('parses "10.000" as 10000 steps where the point groups thousands', () => {
  setLocaleSource(createLocaleSource('en-DE'));

  expect(parseAmount('10.000', stepsChallenge)).toBe(10_000);
});

it.each([
  ['en-US', 3295, '2.05'],
  ['de-DE', 5001, '5'],
  ['de-DE', 2500, '2,5'],
])('fills a field in %s with %d metres as %s', (languageTag, value, expectedText) => {
  setLocaleSource(createLocaleSource(languageTag));

  expect(formatAmountInput(value, distanceChallenge)).toBe(expectedText);
});

it.each([
  [[9000, 5000, 5000], 2],
  [[5005, 5000], 3],
  [[5001, 5000], 4],
])('distinguishes %j metres in miles with %d fraction digits', (values, expectedCount) => {
  expect(findFractionDigitCount(values, distanceChallenge)).toBe(expectedCount);
});
