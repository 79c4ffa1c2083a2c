import { groupAgendaItems } from './grouping';
import { buildTaskEntry } from './taskChanges';
import { buildAgendaEntry } from '../../../dev/fixtures/agenda';
import { buildEvent } from '../../../dev/fixtures/events';
import { buildTask } from '../../../dev/fixtures/tasks';

// Times without an offset are in the phone's zone.
const TUESDAY_NOON = new Date('2040-01-10T12:00');

function buildDueEntry(title, dueAt, overrides) {
  return buildTaskEntry(buildTask({ title, dueAt, ...overrides }));
}

function buildEventEntry(title, startsAt, endsAt) {
  return buildAgendaEntry('event', buildEvent({ title, startsAt, endsAt }));
}

/** Returns the titles of each group that has entries. */
function groupTitles(entries, { now = TUESDAY_NOON, ...options } = {}) {
  const agendaItems = entries.map((entry) => ({ entry }));
  const groups = groupAgendaItems(agendaItems, now, { weekStartsOn: 1, ...options });
  return Object.fromEntries(
    Object.entries(groups)
      .filter(([, items]) => items.length > 0)
      .map(([key, items]) => [key, items.map(({ entry }) => entry.title)]),
  );
}

it('puts open tasks due yesterday and 90 days ago first in today', () => {
  const entries = [
    buildEventEntry('camp', '2040-01-07T09:00', '2040-01-11T09:00'),
    buildDueEntry('tonight', '2040-01-10T20:00'),
    buildDueEntry('yesterday', '2040-01-09T12:00'),
    buildDueEntry('90 days ago', '2039-10-12T12:00'),
  ];

  expect(groupTitles(entries)).toEqual({ today: ['90 days ago', 'yesterday', 'camp', 'tonight'] });
});

it('omits an event that ended yesterday', () => {
  const entry = buildEventEntry('event', '2040-01-09T18:00', '2040-01-09T19:00');

  expect(groupTitles([entry])).toEqual({});
});

it.each([
  ['2040-01-10T12:59', { today: ['event'] }],
  ['2040-01-10T13:00', {}],
])('keeps an event in today until it ends at 13:00 (now=%s)', (now, expected) => {
  const entry = buildEventEntry('event', '2040-01-09T18:00', '2040-01-10T13:00');

  expect(groupTitles([entry], { now: new Date(now) })).toEqual(expected);
});

it('puts undated tasks last in later', () => {
  const entries = [buildDueEntry('undated', null), buildDueEntry('dated', '2040-02-20T12:00')];

  expect(groupTitles(entries)).toEqual({ later: ['dated', 'undated'] });
});

it('puts tasks due after day 60 in distant', () => {
  const entries = [
    buildDueEntry('day 60', '2040-03-10T23:00'),
    buildDueEntry('day 61', '2040-03-11T12:00'),
  ];

  expect(groupTitles(entries)).toEqual({ later: ['day 60'], distant: ['day 61'] });
});

it.each(['+14:00', '-11:00'])('groups by dueOn for a tenant at UTC%s', (offset) => {
  const entries = ['2040-01-10', '2040-01-11'].map((dueOn) =>
    buildDueEntry(dueOn, `${dueOn}T23:59:59${offset}`, { dueOn }),
  );

  expect(groupTitles(entries)).toEqual({ today: ['2040-01-10'], thisWeek: ['2040-01-11'] });
});

it.each(['+14:00', '-11:00'])('groups an all-day event by its day at UTC%s', (offset) => {
  const event = buildEvent({
    title: 'regatta',
    startsAt: `2040-01-11T00:00${offset}`,
    endsAt: `2040-01-12T00:00${offset}`,
    allDay: { firstDay: '2040-01-11', lastDay: '2040-01-11' },
  });

  expect(groupTitles([buildAgendaEntry('event', event)])).toEqual({ thisWeek: ['regatta'] });
});

describe('a done task', () => {
  const completion = { done: true, completedAt: '2040-01-10T11:00' };
  const doneEntry = buildDueEntry('done', '2040-01-09T12:00', completion);
  const entries = [doneEntry, buildDueEntry('open', '2040-01-10T20:00')];

  it('follows the open entries of its group', () => {
    expect(groupTitles(entries)).toEqual({ today: ['open', 'done'] });
  });

  it('keeps its position while pinned', () => {
    expect(groupTitles(entries, { pinnedTaskIds: [doneEntry.id] }).today).toEqual(['done', 'open']);
  });

  it.each([
    ['2040-01-17T10:59', { today: ['done'] }],
    ['2040-01-17T11:00', {}],
  ])('is hidden seven days after completion (now=%s)', (now, expected) => {
    expect(groupTitles([doneEntry], { now: new Date(now) })).toEqual(expected);
  });
});
