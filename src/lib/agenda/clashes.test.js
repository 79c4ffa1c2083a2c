import { findClashes, listPlans } from './clashes';
import { buildMembership } from '../../../dev/fixtures/account';
import { buildAgendaEntry } from '../../../dev/fixtures/agenda';
import { buildBooking } from '../../../dev/fixtures/bookings';
import { buildDuty, buildEvent } from '../../../dev/fixtures/events';
import { buildMeeting } from '../../../dev/fixtures/meetings';
import { buildReminderPlan } from '../../../dev/fixtures/reminders';
import { createLocaleSource } from '../../../dev/services/localeSource';
import { setLocaleSource } from '../locale/locale';

setLocaleSource(createLocaleSource('en-GB'));

// Times without an offset are in the phone's zone, which is also the tenants'.
function buildPeriod(start, end) {
  return { startsAt: `2040-01-10T${start}`, endsAt: end && `2040-01-10T${end}` };
}

const EVENING = buildPeriod('18:00', '19:30');
const MIDNIGHT_TO_MIDNIGHT = { startsAt: '2040-01-10T00:00', endsAt: '2040-01-11T00:00' };
const NINE_TO_NINE = { startsAt: '2040-01-10T09:00', endsAt: '2040-01-11T09:00' };
const ALL_DAY = { allDay: { firstDay: '2040-01-10', lastDay: '2040-01-10' } };

function buildEventEntry(overrides) {
  const event = buildEvent({ ...EVENING, rsvp: { status: 'going' }, ...overrides });
  return buildAgendaEntry('event', event);
}

/** Puts each of `entries` in an organisation of its own. */
function listOverlapMinutes(entries, period, options) {
  const agendas = entries.map((entry) => ({
    membership: buildMembership(),
    data: { entries: [entry] },
  }));
  return findClashes(listPlans(agendas), period, options).map(({ overlapMin }) => overlapMin);
}

it('finds an event, a meeting and a booking of three organisations, earliest first', () => {
  const meeting = buildMeeting({ ...buildPeriod('20:00', '20:45'), responseStatus: 'confirmed' });
  const entries = [
    buildAgendaEntry('booking', buildBooking(buildPeriod('20:50', '22:00'))),
    buildAgendaEntry('meeting', meeting),
    buildEventEntry(),
  ];

  expect(listOverlapMinutes(entries, buildPeriod('19:00', '21:00'))).toEqual([30, 45, 10]);
});

it.each([
  ['ends at its start', buildPeriod('17:00', '18:00')],
  ['starts at its end', buildPeriod('19:30', '20:00')],
  ['lasts all day', { ...MIDNIGHT_TO_MIDNIGHT, ...ALL_DAY }],
])('finds no clash of a plan with a period that %s', (_, period) => {
  expect(listOverlapMinutes([buildEventEntry()], period)).toEqual([]);
});

it.each([
  ['an all-day event', buildEventEntry({ ...MIDNIGHT_TO_MIDNIGHT, ...ALL_DAY })],
  ['an event between two midnights', buildEventEntry(MIDNIGHT_TO_MIDNIGHT)],
  ['a booking by the day', buildAgendaEntry('booking', buildBooking(NINE_TO_NINE))],
  ['a declined event', buildEventEntry({ rsvp: { status: 'not_going' } })],
])('ignores %s', (_, entry) => {
  expect(listOverlapMinutes([entry], EVENING)).toEqual([]);
});

it('counts an event at which the member only has a duty', () => {
  const entry = buildEventEntry({ rsvp: null, duties: [buildDuty({ isClaimed: true })] });

  expect(listOverlapMinutes([entry], EVENING)).toEqual([90]);
});

it('finds no clash of a plan with itself', () => {
  const entry = buildEventEntry();

  expect(listOverlapMinutes([entry], entry.detail)).toEqual([]);
});

it('gives a meeting without an end two hours', () => {
  expect(listOverlapMinutes([buildEventEntry()], buildPeriod('16:15', null))).toEqual([15]);
});

it('finds no clash of a dependant with the plan of their guardian', () => {
  const participant = { name: 'Maja Morgan' };

  expect(listOverlapMinutes([buildEventEntry()], EVENING, { participant })).toEqual([]);
});

describe('without a cached agenda', () => {
  function listParticipants(planOverrides) {
    const membership = buildMembership();
    const reminderPlans = [buildReminderPlan(membership, { ...EVENING, ...planOverrides })];
    return listPlans([{ membership, reminderPlans }]).map(({ participant }) => participant);
  }

  it('lists a reminder plan for each of its participants', () => {
    expect(listParticipants({ dependantNames: ['Maja'] })).toEqual([null, { name: 'Maja' }]);
  });

  it.each([
    ['a task', { targetType: 'task', endsAt: null }],
    ['a waitlisted event', { isWaitlisted: true }],
    ['an all-day event', MIDNIGHT_TO_MIDNIGHT],
    ['a booking by the day', { targetType: 'booking', ...NINE_TO_NINE }],
  ])('omits the reminder plan of %s', (_, planOverrides) => {
    expect(listParticipants(planOverrides)).toEqual([]);
  });
});
