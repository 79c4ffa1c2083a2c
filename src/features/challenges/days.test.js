import { formatTiming, listChartDays } from './days';
import { mergeConsecutiveDays, planSync } from './healthSync';
import { buildChallenge } from '../../../dev/fixtures/challenges';

const challenge = buildChallenge({ startsOn: '2030-01-01', endsOn: '2030-01-31' });

it.each([
  ['2029-12-31', 'Starts tomorrow'],
  ['2030-01-13', '19 days left'],
  ['2030-01-31', 'Last day'],
])('formats the timing on %s as "%s"', (today, expectedText) => {
  expect(formatTiming(challenge, new Date(`${today}T23:30`))).toBe(expectedText);
});

it.each([
  ['2030-01-12', '2030-01-01', '2030-01-12'],
  ['2030-02-03', '2030-01-05', '2030-01-31'],
])('plans a sync on %s from %s to %s', (today, ...expectedBounds) => {
  const { days } = planSync(challenge, new Date(`${today}T00:30`));

  expect([days[0], days.at(-1)]).toEqual(expectedBounds);
});

it.each([
  ['2029-12-20', '2030-01-01', '2030-01-07'],
  ['2030-01-03', '2030-01-01', '2030-01-07'],
  ['2030-01-12', '2030-01-06', '2030-01-12'],
  ['2030-02-09', '2030-01-25', '2030-01-31'],
])('charts on %s the days from %s to %s', (today, ...expectedBounds) => {
  const days = listChartDays(challenge, new Date(`${today}T12:00`), 7);

  expect([days[0], days.at(-1)]).toEqual(expectedBounds);
});

it('merges consecutive days into intervals between local midnights', () => {
  expect(mergeConsecutiveDays(['2030-01-01', '2030-01-02', '2030-01-04'])).toEqual([
    { startDate: new Date(2030, 0, 1), endDate: new Date(2030, 0, 3) },
    { startDate: new Date(2030, 0, 4), endDate: new Date(2030, 0, 5) },
  ]);
});
