import { screen } from '@testing-library/react-native';

import { buildAccount } from '../../../dev/fixtures/account';
import { buildAgendaEntry } from '../../../dev/fixtures/agenda';
import { buildEvent, buildGoingEvent, buildRsvpSummary } from '../../../dev/fixtures/events';
import { buildDependant, buildFamilyRsvp } from '../../../dev/fixtures/families';
import { buildHome } from '../../../dev/fixtures/home';
import { buildMeeting } from '../../../dev/fixtures/meetings';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { emitFrames, renderSettledApp } from '../../../dev/testing/notifications';
import { pressText } from '../../../dev/testing/presses';

const PUT_MEETING_RESPONSE = 'PUT /meetings/{id}/response';

const account = buildAccount();
const event = buildEvent();
const meeting = buildMeeting();
const eventHome = buildHome({ replyEntries: [buildAgendaEntry('event', event)] });
const meetingHome = buildHome({ replyEntries: [buildAgendaEntry('meeting', meeting)] });

function renderHome(home, replies) {
  return renderSettledApp({ account, replies: { 'GET /home': home, ...replies } });
}

function emitRsvpSummary(services, remainingCapacity) {
  const rsvpSummary = buildRsvpSummary({ rsvpVersion: 1, remainingCapacity });
  const target = { tenantId: account.tenant.id, type: 'event', id: event.id };
  return emitFrames(services, { event: 'update', ...target, rsvpSummary });
}

/** Leaves later refetches pending, so that only patches change the cards. */
function suspendHome(backend) {
  backend.setReply('GET /home', () => new Promise(() => {}));
}

it('removes an attended event, and restores it on Undo', async () => {
  const { backend } = await renderHome(eventHome, {
    'PUT /events/{id}/rsvp': buildGoingEvent({ id: event.id, rsvpVersion: 1 }),
    'DELETE /events/{id}/rsvp': { ...event, rsvpVersion: 2 },
  });
  suspendHome(backend);

  await pressText('Attend');
  expect(screen.queryByText('Needs your reply')).toBeNull();
  await pressText('Undo');

  expect(backend.listRequests('DELETE /events/{id}/rsvp')).toHaveLength(1);
  expect(screen.getByText('1 thing needs a reply.')).toBeOnTheScreen();
});

it('removes a declined meeting, and makes it pending on Undo', async () => {
  const { backend } = await renderHome(meetingHome, {
    [PUT_MEETING_RESPONSE]: ({ body }) => ({ ...meeting, responseStatus: body.status }),
  });
  suspendHome(backend);

  await pressText('Decline');
  expect(screen.queryByText('Needs your reply')).toBeNull();
  await pressText('Undo');

  const statuses = backend.listRequests(PUT_MEETING_RESPONSE).map(({ body }) => body.status);
  expect(statuses).toEqual(['declined', 'pending']);
  expect(screen.getByText('1 thing needs a reply.')).toBeOnTheScreen();
});

it('restores the card when its reply fails', async () => {
  await renderHome(meetingHome, {
    [PUT_MEETING_RESPONSE]: buildErrorReply(503, 'service_unavailable'),
  });

  await pressText('Decline');

  expect(screen.getByText(meeting.title)).toBeOnTheScreen();
});

it('shows the RSVP of another member with no request', async () => {
  const { services, backend } = await renderHome(eventHome);

  await emitRsvpSummary(services, 1);

  expect(screen.getByText(/1 place left/)).toBeOnTheScreen();
  expect(backend.listRequests('GET /home')).toHaveLength(1);
});

it('removes an event that another member has filled', async () => {
  const { services } = await renderHome(eventHome);

  await emitRsvpSummary(services, 0);

  expect(screen.queryByText(event.title)).toBeNull();
});

it('requests no agenda for its clash warnings', async () => {
  const { backend } = await renderHome(eventHome);

  expect(backend.listRequests('GET /agenda')).toEqual([]);
});

it('keeps an event while one family member has not answered', async () => {
  const family = [
    buildFamilyRsvp(account.memberships[0], 'going'),
    buildFamilyRsvp(buildDependant('Maja Morgan')),
  ];

  await renderHome(
    buildHome({ replyEntries: [buildAgendaEntry('event', buildGoingEvent({ family }))] }),
  );

  expect(screen.getByLabelText(`Attend, for Maja: ${event.title}`)).toBeOnTheScreen();
});
