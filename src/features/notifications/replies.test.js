import { screen } from '@testing-library/react-native';

import { buildAccount, buildMembership } from '../../../dev/fixtures/account';
import { buildAgenda, buildAgendaEntry } from '../../../dev/fixtures/agenda';
import {
  buildEvent,
  buildEventPage,
  buildGoingEvent,
  buildSeries,
} from '../../../dev/fixtures/events';
import { generateId } from '../../../dev/fixtures/ids';
import {
  buildEventInvitation,
  buildNotification,
  buildNotificationPage,
} from '../../../dev/fixtures/notifications';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { renderSettledApp } from '../../../dev/testing/notifications';
import { pressButton, pressControl } from '../../../dev/testing/presses';

const RSVP_OPERATION = 'PUT /events/{id}/rsvp';
const MEETING_OPERATION = 'PUT /meetings/{id}/response';
const READ_OPERATION = 'POST /notifications/{id}/read';

const membership = buildMembership({ unreadCount: 1 });
const [maja, jonas] = ['Maja Berg', 'Jonas Berg'].map((name) => ({
  membershipId: generateId(),
  name,
  rsvp: null,
  permittedActions: ['attend', 'decline'],
}));
const neverResolve = () => new Promise(() => {});

function buildMeetingInvitation() {
  const meeting = {
    id: generateId(),
    title: 'Regatta',
    startsAt: '2100-01-01T12:00:00Z',
    endsAt: '2100-01-01T13:00:00Z',
    responseStatus: 'pending',
  };
  return buildNotification({ kind: 'meeting_published', targetType: 'meeting', meeting });
}

function renderEntry(entry, replies) {
  const event = buildEvent({ id: entry.targetId, family: entry.event?.family ?? [] });
  const rsvp = { status: 'going', waitlistPosition: null, reminderOffsetMin: null, note: '' };
  return renderSettledApp({
    url: '/notifications',
    account: buildAccount({ memberships: [membership] }),
    replies: {
      // A refetch would return the entry unanswered.
      'GET /notifications': jest
        .fn(neverResolve)
        .mockReturnValueOnce(buildNotificationPage([entry])),
      [RSVP_OPERATION]: { ...event, rsvp },
      'DELETE /events/{id}/rsvp': event,
      [READ_OPERATION]: null,
      ...replies,
    },
  });
}

it('sends the RSVP of a pressed button', async () => {
  const { backend } = await renderEntry(buildEventInvitation());

  await pressButton('Attend: Regatta');

  expect(backend.listRequests(RSVP_OPERATION)[0].body).toEqual({ status: 'going' });
});

it('marks an answered entry read', async () => {
  const { backend } = await renderEntry(buildEventInvitation());

  await pressButton('Attend: Regatta');

  expect(backend.listRequests(READ_OPERATION)).toHaveLength(1);
});

it('deletes the RSVP on Undo', async () => {
  const { backend } = await renderEntry(buildEventInvitation());
  await pressButton('Attend: Regatta');

  await pressButton('Undo');

  expect(backend.listRequests('DELETE /events/{id}/rsvp')).toHaveLength(1);
});

it('offers only the permitted actions', async () => {
  await renderEntry(buildEventInvitation({ permittedActions: ['join_waitlist'] }));

  expect(
    screen.getByRole('button', { name: /^(Attend|Not going|Join waitlist)/ }),
  ).toHaveTextContent('Join waitlist');
});

it('shows the answer instead of buttons', async () => {
  await renderEntry(buildEventInvitation({ rsvp: { status: 'going', waitlistPosition: null } }));

  expect(screen.getByText('Going')).toBeOnTheScreen();
  expect(screen.queryByText('Not going')).toBeNull();
});

it('shows no answer while a claim on capacity is pending', async () => {
  await renderEntry(buildEventInvitation(), { [RSVP_OPERATION]: neverResolve });

  await pressButton('Attend: Regatta');

  expect(screen.getByRole('button', { name: 'Attend: Regatta' })).toBeBusy();
});

it('restores the buttons when the server refuses', async () => {
  const failure = buildErrorReply(503, 'service_unavailable');
  await renderEntry(buildEventInvitation(), { [RSVP_OPERATION]: failure });

  await pressButton('Not going: Regatta');

  expect(screen.getByText('Attend')).toBeOnTheScreen();
});

it('offers nothing for a cached invitation that has started', async () => {
  await renderEntry(buildEventInvitation({ startsAt: '2020-01-01T12:00:00Z' }));

  expect(screen.queryByText('Attend')).toBeNull();
});

it('keeps an answered entry under the Unread filter', async () => {
  await renderEntry(buildEventInvitation());
  await pressControl('radio', 'Unread');

  await pressButton('Attend: Regatta');

  expect(screen.getByText('Going')).toBeOnTheScreen();
});

it('opens the sheet of all dates from an invitation to a series', async () => {
  const entry = { ...buildEventInvitation(), otherDateCount: 11 };
  const firstDate = buildEvent({ ...entry.event, series: buildSeries() });
  await renderEntry(entry, {
    'GET /events/{id}': firstDate,
    'GET /events/{id}/series': buildEventPage([firstDate]),
  });

  await pressButton('All dates');

  expect(await screen.findByText('Which dates?')).toBeOnTheScreen();
});

describe('with another plan', () => {
  const plan = buildGoingEvent({
    title: 'Design critique',
    startsAt: '2100-01-01T12:30:00Z',
    endsAt: '2100-01-01T14:00:00Z',
  });
  const replies = { 'GET /agenda': buildAgenda([buildAgendaEntry('event', plan)]) };
  const ownLine = { ...maja, membershipId: membership.id, name: 'Nina Berg' };

  it.each([
    ['an event', buildEventInvitation()],
    ['a family’s event', buildEventInvitation({ family: [ownLine, maja] })],
    ['a meeting', buildMeetingInvitation()],
  ])('names the clash on %s', async (_, entry) => {
    await renderEntry(entry, replies);

    expect(await screen.findByText('Overlaps with Design critique')).toBeOnTheScreen();
  });
});

it('shows a meeting response before the server answers', async () => {
  await renderEntry(buildMeetingInvitation(), { [MEETING_OPERATION]: neverResolve });

  await pressButton('Confirm: Regatta');

  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
});

describe('for a family', () => {
  it('sends the membershipId of the dependant', async () => {
    const { backend } = await renderEntry(buildEventInvitation({ family: [maja, jonas] }));

    await pressButton(/^(?=.*Attend).*Jonas/);

    expect(backend.listRequests(RSVP_OPERATION)[0].body).toEqual({
      status: 'going',
      membershipId: jonas.membershipId,
    });
  });

  it('keeps the entry unread while a reply is missing', async () => {
    const { backend } = await renderEntry(buildEventInvitation({ family: [maja, jonas] }));

    await pressButton(/^(?=.*Attend).*Jonas/);

    expect(backend.listRequests(READ_OPERATION)).toEqual([]);
  });
});
