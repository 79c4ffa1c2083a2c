import { listPlans } from '@/lib/agenda/clashes';
import { setLocaleSource, setPreferredLanguage } from '@/lib/locale/locale';

import { listAgendaItems, listItemClashes } from './agendaItems';
import { formatEntryDetails, formatEntryTitle } from './formatting';
import { buildAgendaEntry } from '../../../dev/fixtures/agenda';
import { buildDuty, buildEvent, buildGoingEvent } from '../../../dev/fixtures/events';
import {
  buildFamilyClaim,
  buildFamilyMember,
  buildFamilyRsvp,
  buildGuardianMembership,
} from '../../../dev/fixtures/families';
import { createLocaleSource } from '../../../dev/services/localeSource';

setLocaleSource(createLocaleSource('en-GB'));

// Times without an offset are in the phone's zone.
const TUESDAY_NOON = new Date('2040-01-10T12:00');
const EVENT = {
  title: 'Regatta',
  startsAt: '2040-01-11T18:00',
  endsAt: '2040-01-11T19:00',
  site: null,
};
const membership = buildGuardianMembership();
const [jonas, maja] = membership.dependants;
const ownDuty = buildDuty({ title: 'Run the bar', isClaimed: true });

function buildFamilyEvent(...goingMembers) {
  const family = goingMembers.map((member) => buildFamilyRsvp(member, 'going'));
  return (goingMembers.includes(membership) ? buildGoingEvent : buildEvent)({ ...EVENT, family });
}

function buildAgendas(events, dueItems) {
  const entries = events.map((event) => buildAgendaEntry('event', event));
  return [{ membership, data: { entries, dueItems }, reminderPlans: [] }];
}

function formatRows(agendas) {
  return listAgendaItems(agendas).map(
    (item) => `${formatEntryTitle(item.entry)}: ${formatEntryDetails(item, TUESDAY_NOON, false)}`,
  );
}

it.each([
  ['Regatta: Tomorrow 18:00 · Event', buildFamilyEvent(membership)],
  ['Regatta: Tomorrow 18:00 · Event · 1 Quay', buildGoingEvent({ ...EVENT, address: '1 Quay' })],
  [
    'Regatta: Tomorrow · All day · Event',
    buildGoingEvent({ ...EVENT, allDay: { firstDay: '2040-01-11', lastDay: '2040-01-11' } }),
  ],
  ['Regatta: Tomorrow 18:00 · Run the bar', buildGoingEvent({ ...EVENT, duties: [ownDuty] })],
  ['Run the bar: Tomorrow 18:00 · Regatta', buildEvent({ ...EVENT, duties: [ownDuty] })],
  ['Regatta: Tomorrow 18:00 · For Jonas and Maja · Event', buildFamilyEvent(jonas, maja)],
  ['Regatta: Tomorrow 18:00 · For you and Maja · Event', buildFamilyEvent(membership, maja)],
  [
    'Run the bar: Tomorrow 18:00 · For Maja · Regatta',
    buildEvent({
      ...EVENT,
      duties: [buildDuty({ title: 'Run the bar', family: [buildFamilyClaim(maja, true)] })],
    }),
  ],
])('formats an event as "%s"', (expectedText, event) => {
  expect(formatRows(buildAgendas([event]))).toEqual([expectedText]);
});

it.each([
  ['Policy: Due today · Form to fill in', { type: 'form', dueOn: '2040-01-10' }],
  [
    'Policy: Due Friday · For Maja · Form to fill in',
    { type: 'form', dueOn: '2040-01-13', family: [buildFamilyMember(maja)] },
  ],
  ['Policy: No date · To read and confirm', { type: 'article', dueOn: null }],
])('formats a due item as "%s"', (expectedText, values) => {
  const dueItem = { id: 'policy', title: 'Policy', ...values };

  expect(formatRows(buildAgendas([], [dueItem]))).toEqual([expectedText]);
});

it('skips a due item of an unknown type', () => {
  expect(formatRows(buildAgendas([], [{ type: 'poll', id: 'poll', title: 'Poll' }]))).toEqual([]);
});

it.each([
  ['two children', jonas, 0],
  ['one child', maja, 1],
])('counts the clashes of simultaneous events of %s', (_, otherChild, expectedCount) => {
  const agendas = buildAgendas([buildFamilyEvent(maja), buildFamilyEvent(otherChild)]);

  const [item] = listAgendaItems(agendas);

  expect(listItemClashes(item, listPlans(agendas))).toHaveLength(expectedCount);
});

describe('in Spanish', () => {
  beforeEach(() => setPreferredLanguage('es'));
  afterEach(() => setPreferredLanguage(null));

  it('capitalises a weekday that starts the line', () => {
    const event = buildGoingEvent({
      ...EVENT,
      startsAt: '2040-01-13T18:00',
      endsAt: '2040-01-13T19:00',
    });
    expect(formatRows(buildAgendas([event]))).toEqual(['Regatta: Vie 18:00 · Evento']);
  });
});
