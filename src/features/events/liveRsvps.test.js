import { fireEvent, screen } from '@testing-library/react-native';

import { UPDATE_BATCH_MS } from '@/lib/reminders/useReminderSync';

import { buildAccount } from '../../../dev/fixtures/account';
import {
  buildEvent,
  buildEventPage,
  buildGoingEvent,
  buildRsvpSummary,
  buildWaitlistedEvent,
} from '../../../dev/fixtures/events';
import { buildHome } from '../../../dev/fixtures/home';
import { emitFrames, renderSettledApp, runAndSettle } from '../../../dev/testing/notifications';
import { advanceTime } from '../../../dev/testing/renderApp';

const PUT_RSVP = 'PUT /events/{id}/rsvp';

const account = buildAccount();
const event = buildEvent({ rsvpVersion: 5 });
const savedEvent = buildGoingEvent({ id: event.id, rsvpVersion: 6 });
const updateFrame = { event: 'update', tenantId: account.tenant.id, type: 'event', id: event.id };

function buildSummaryFrame(rsvpVersion, remainingCapacity) {
  return { ...updateFrame, rsvpSummary: buildRsvpSummary({ rsvpVersion, remainingCapacity }) };
}

async function renderScreen(url, replies) {
  const { services, backend } = await renderSettledApp({
    url,
    account,
    replies: {
      'GET /home': buildHome(),
      'GET /events': buildEventPage([event]),
      'GET /events/{id}': event,
      'GET /me/reminders': { results: [] },
      'PUT /me/scheduled-reminders': null,
      [PUT_RSVP]: savedEvent,
      ...replies,
    },
  });
  const initialCount = backend.listRequests().length;

  async function listNewRequests() {
    await advanceTime(UPDATE_BATCH_MS);
    return backend
      .listRequests()
      .slice(initialCount)
      .map(({ name }) => name);
  }

  return { services, backend, listNewRequests };
}

function pressAttend() {
  return runAndSettle(() => fireEvent.press(screen.getByLabelText(`Attend: ${event.title}`)));
}

describe('another member’s RSVP', () => {
  it.each(['/events', `/events/${event.id}`])('patches %s with no request', async (url) => {
    const { services, listNewRequests } = await renderScreen(url);

    await emitFrames(services, buildSummaryFrame(6, 1));

    expect(screen.getByText(/1 place left/)).toBeOnTheScreen();
    expect(await listNewRequests()).toEqual([]);
  });

  it('offers the waitlist when remainingCapacity reaches 0', async () => {
    const { services } = await renderScreen('/events');

    await emitFrames(services, buildSummaryFrame(6, 0));

    expect(screen.getByText('Join waitlist')).toBeOnTheScreen();
  });

  it('offers no action to a member who had none', async () => {
    const page = buildEventPage([{ ...event, permittedActions: [] }]);
    const { services } = await renderScreen('/events', { 'GET /events': page });

    await emitFrames(services, buildSummaryFrame(6, 1));

    expect(screen.queryByText('Attend')).toBeNull();
  });

  it('is ignored when the cached event is newer', async () => {
    const { services } = await renderScreen('/events');

    await emitFrames(services, buildSummaryFrame(4, 3));

    expect(screen.getByText(/2 places left/)).toBeOnTheScreen();
  });

  it('is ignored when a newer frame came first', async () => {
    const { services } = await renderScreen('/events');

    await emitFrames(services, buildSummaryFrame(7, 1), buildSummaryFrame(6, 3));

    expect(screen.getByText(/1 place left/)).toBeOnTheScreen();
  });

  it('applies to an older response that arrives after it', async () => {
    let resolveReply;
    const reply = new Promise((resolve) => (resolveReply = resolve));
    const { services } = await renderScreen(`/events/${event.id}`, {
      'GET /events/{id}': () => reply,
    });
    await emitFrames(services, buildSummaryFrame(6, 1));

    await runAndSettle(() => resolveReply(event));

    expect(screen.getByText(/1 place left/)).toBeOnTheScreen();
  });
});

it.each([
  ['an RSVP', buildSummaryFrame(6, 1)],
  ['an edit', updateFrame],
])('sends no request after %s of an event that is on no screen', async (_, frame) => {
  const { services, listNewRequests } = await renderScreen('/');

  await emitFrames(services, frame);

  expect(await listNewRequests()).toEqual([]);
});

describe('the member’s own RSVP', () => {
  it('is followed only by the report of its reminder', async () => {
    const { services, listNewRequests } = await renderScreen('/events');

    await pressAttend();
    await emitFrames(services, { ...updateFrame, rsvpVersion: 6 }, buildSummaryFrame(6, 1));

    expect(await listNewRequests()).toEqual([PUT_RSVP, 'PUT /me/scheduled-reminders']);
  });

  it('refetches a list that is filtered by reply', async () => {
    const { listNewRequests } = await renderScreen('/events?filter=unanswered');

    await pressAttend();

    expect(await listNewRequests()).toContain('GET /events');
  });

  it('is refetched after a promotion', async () => {
    const { services, backend } = await renderScreen(`/events/${event.id}`, {
      'GET /events/{id}': buildWaitlistedEvent({ id: event.id }),
    });
    backend.setReply('GET /events/{id}', savedEvent);

    await emitFrames(services, { ...updateFrame, rsvpVersion: 6 });

    expect(screen.getByText('You’re going')).toBeOnTheScreen();
  });
});
