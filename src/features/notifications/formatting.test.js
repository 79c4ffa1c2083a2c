import { setLocaleSource } from '@/lib/locale/locale';

import { formatAge, getSectionKey } from './formatting';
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
