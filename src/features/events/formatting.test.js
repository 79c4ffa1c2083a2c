import { setLocaleSource } from '@/lib/locale/locale';

import {
  formatAttendeeNames,
  formatReplyBy,
  formatSeriesMark,
  formatSeriesRule,
} from './formatting';
import { buildAttendee, buildSeries } from '../../../dev/fixtures/events';
import { createLocaleSource } from '../../../dev/services/localeSource';

setLocaleSource(createLocaleSource('en-GB'));

describe.each([
  [{ weekdays: [1] }, 'Mondays', 'Every Monday'],
  [{ weekdays: [2, 4, 7] }, 'Tue, Thu and Sun', 'Every Tue, Thu and Sun'],
  [{ weekdays: [1, 2, 3, 4, 5, 6, 7] }, 'Every day', 'Every day'],
  [{ weekdays: [7], intervalWeeks: 2 }, 'Every 2 weeks', 'Every 2 weeks on Sunday'],
  [{ weekdays: [2], intervalWeeks: null, weekOfMonth: 1 }, 'Monthly', 'First Tuesday of the month'],
  [{ weekdays: [5], intervalWeeks: null, weekOfMonth: -1 }, 'Monthly', 'Last Friday of the month'],
])('series %j', (overrides, expectedMark, expectedRule) => {
  it('has a short mark', () => {
    expect(formatSeriesMark(buildSeries(overrides))).toBe(expectedMark);
  });

  it('has a full rule', () => {
    expect(formatSeriesRule(buildSeries(overrides))).toBe(expectedRule);
  });
});

it.each([
  [1, 1, 'Farah is going'],
  [1, 2, 'Farah and 1\u00a0other'],
  [3, 3, 'Farah, Ben and Alessia'],
  [3, 6, 'Farah, Ben and 4\u00a0others'],
])('names %i faces of %i attendees', (faceCount, acceptedCount, expectedText) => {
  const faces = ['Farah H.', 'Ben W.', 'Alessia S.'].slice(0, faceCount).map(buildAttendee);

  expect(formatAttendeeNames({ faces, acceptedCount })).toBe(expectedText);
});

it.each([
  [new Date(2040, 0, 12, 8), /^Please reply soon$/],
  [new Date(2040, 0, 12, 18), /^Reply by 18:00 today$/],
  [new Date(2040, 0, 15, 18), /^Reply by Sunday$/],
  [new Date(2040, 0, 19, 18), /^Reply by Thu,? 19 Jan/],
])('formats replyBy %s', (replyBy, expectedPattern) => {
  expect(formatReplyBy(replyBy, new Date(2040, 0, 12, 9))).toMatch(expectedPattern);
});
