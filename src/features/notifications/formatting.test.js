import { setLocaleSource } from '@/lib/locale';

import { formatAge, formatBodyPreview, getSectionKey } from './formatting';
import { createLocaleSource } from '../../../dev/services/localeSource';

const NOW = new Date('2027-01-12T10:00:00');

beforeAll(() => setLocaleSource(createLocaleSource('en-GB')));

it.each([
  ['2027-01-13T00:01:00', 'today', 'Now'],
  ['2027-01-12T09:59:30', 'today', 'Now'],
  ['2027-01-12T09:52:00', 'today', '8 min'],
  ['2027-01-12T00:00:00', 'today', '10 h'],
  ['2027-01-11T23:59:00', 'earlier', 'Mon'],
  ['2027-01-05T12:00:00', 'earlier', '5 Jan'],
  ['2026-01-12T12:00:00', 'earlier', 'Jan 2026'],
])('lists sentAt=%s under %s as %s', (sentAt, expectedSectionKey, expectedAge) => {
  expect(getSectionKey(sentAt, NOW)).toBe(expectedSectionKey);
  expect(formatAge(sentAt, NOW)).toBe(expectedAge);
});

it.each([
  ['a short body', 'Can you make it?', 'Can you make it?'],
  ['a long body at a word boundary', 'rowing '.repeat(30), `${'rowing '.repeat(9)}rowing…`],
  ['a long word between characters', '🚣'.repeat(100), `${'🚣'.repeat(70)}…`],
])('previews %s', (_, body, expectedPreview) => {
  expect(formatBodyPreview(body)).toBe(expectedPreview);
});
