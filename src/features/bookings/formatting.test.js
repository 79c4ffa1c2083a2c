import { setLocaleSource } from '@/lib/locale/locale';

import { formatDayAvailability } from './formatting';
import { buildResourceDay } from '../../../dev/fixtures/bookings';
import { createLocaleSource } from '../../../dev/services/localeSource';

beforeAll(() => setLocaleSource(createLocaleSource('en-GB')));

it.each([
  ['Free from 08:00 · Yours at 14:00', { ownFrom: '2040-01-13T14:00:00+09:00' }],
  ['Free for the day', { slotMinutes: 1440 }],
  ['No slots left', { freeFrom: null }],
  ['Closed', { freeFrom: null, isClosed: true }],
  ['Closed: floor repairs', { freeFrom: null, isClosed: true, closureReason: 'floor repairs' }],
  ['Not open for booking yet', { freeFrom: null, lastDate: '2040-01-12' }],
])('formatDayAvailability returns %j', (expectedText, overrides) => {
  expect(formatDayAvailability(buildResourceDay(overrides), '2040-01-13')).toBe(expectedText);
});

it.each([
  ['Whole days must be booked in advance', true, {}],
  ['Closed', true, { isClosed: true }],
  ['No slots left', false, {}],
])(
  'formatDayAvailability returns %j for a whole day, isToday=%s',
  (expectedText, isToday, overrides) => {
    const resource = buildResourceDay({ slotMinutes: 1440, freeFrom: null, ...overrides });

    expect(formatDayAvailability(resource, '2040-01-13', isToday)).toBe(expectedText);
  },
);
