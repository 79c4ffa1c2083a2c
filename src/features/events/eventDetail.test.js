import { fireEvent, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';

import {
  buildAttendee,
  buildDuty,
  buildEvent,
  buildFullEvent,
  buildGoingEvent,
  buildWaitlistedEvent,
} from '../../../dev/fixtures/events';
import { buildSite } from '../../../dev/fixtures/locations';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const PUT_RSVP = 'PUT /events/{id}/rsvp';
const PATCH_RSVP = 'PATCH /events/{id}/rsvp';

/** RSVP requests stay pending unless a test sets another reply. */
async function renderEvent(event, search = '') {
  const getPendingReply = () => new Promise(() => {});
  const app = renderApp({
    url: `/events/${event.id}${search}`,
    replies: {
      'GET /events/{id}': event,
      [PUT_RSVP]: getPendingReply,
      [PATCH_RSVP]: getPendingReply,
    },
  });
  await screen.findByText(event.title, { includeHiddenElements: true });
  const listRsvpBodies = () => app.backend.listRequests(PUT_RSVP).map(({ body }) => body);
  return { ...app, listRsvpBodies };
}

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
  await advanceTime(50);
}

function listActionLabels() {
  const buttons = screen.queryAllByLabelText(/: Sunrise sculling$/);
  return buttons.map(({ props }) => props.accessibilityLabel.split(':')[0]);
}

function getTimeFromNow(minuteCount) {
  return addMinutes(Date.now(), minuteCount).toISOString();
}

it.each([
  ['Are you coming?', buildEvent(), ['Not going', 'Attend']],
  ['You’re going', buildGoingEvent(), ['Not going']],
  ['This event is full', buildFullEvent(), ['Join waitlist']],
  ['You’re 1st on the waitlist', buildWaitlistedEvent(), ['Leave waitlist']],
  ['This event is cancelled', buildEvent({ isCancelled: true, permittedActions: [] }), []],
])('renders "%s" with its actions', async (title, event, expectedActions) => {
  await renderEvent(event);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(listActionLabels()).toEqual(expectedActions);
});

it('removes the actions when startsAt passes', async () => {
  const event = buildEvent({ startsAt: getTimeFromNow(30) });
  await renderEvent(event);
  expect(listActionLabels()).not.toEqual([]);

  jest.setSystemTime(new Date(event.startsAt));
  await advanceTime(60_000);

  expect(listActionLabels()).toEqual([]);
});

it('renders the unavailable state for a deleted event', async () => {
  const replies = { 'GET /events/{id}': buildErrorReply(404, 'not_found') };

  renderApp({ url: `/events/${buildEvent().id}`, replies });

  expect(await screen.findByText('No longer available.')).toBeOnTheScreen();
});

it('declines at once when waitlistCount is 0', async () => {
  await renderEvent(buildGoingEvent());

  await pressText('Not going');

  expect(screen.getByText('You’re not going')).toBeOnTheScreen();
});

it('rolls back a decline that fails', async () => {
  const { backend } = await renderEvent(buildGoingEvent());
  backend.setReply(PUT_RSVP, buildErrorReply(503, 'service_unavailable'));
  backend.setReply('GET /events/{id}', buildErrorReply(503, 'service_unavailable'));

  await pressText('Not going');

  expect(screen.getByText('You’re going')).toBeOnTheScreen();
});

it.each([
  ['Not going', buildGoingEvent({ waitlistCount: 2 }), 'Give up my place', 'not_going'],
  ['Leave waitlist', buildWaitlistedEvent(), 'Leave the waitlist', 'cancelled'],
])('sends "%s" only after confirmation', async (label, event, confirmLabel, status) => {
  const { listRsvpBodies } = await renderEvent(event);

  await pressText(label);
  expect(listRsvpBodies()).toEqual([]);

  await pressText(confirmLabel);
  expect(listRsvpBodies()).toEqual([{ status }]);
});

it.each([0, 2])('warns that an event over capacity stays full with %i waiting', async (count) => {
  const counts = { capacity: 2, acceptedCount: 3, remainingCapacity: 0, waitlistCount: count };
  await renderEvent(buildGoingEvent(counts));

  await pressText('Not going');

  expect(screen.getByText(/the event stays full/)).toBeOnTheScreen();
});

it('shows only the count of an event without capacity', async () => {
  await renderEvent(buildEvent({ capacity: null, remainingCapacity: null }));

  expect(screen.getByText('6 going')).toBeOnTheScreen();
});

it('declines from action=decline only after confirmation', async () => {
  const { listRsvpBodies } = await renderEvent(buildGoingEvent(), '?action=decline');

  await screen.findByText('Give up your place?');
  expect(listRsvpBodies()).toEqual([]);

  await pressText('Give up my place');
  expect(listRsvpBodies()).toEqual([{ status: 'not_going' }]);
});

it('opens directions once from action=directions', async () => {
  const event = buildGoingEvent({ site: buildSite() });
  const { services } = await renderEvent(event, '?action=directions');

  await pressText('Not going');

  expect(services.linkOpener.openedUrls).toEqual([expect.stringContaining('51.466200')]);
});

it('passes the event to the device calendar', async () => {
  const event = buildEvent({ site: buildSite(), description: 'Bring lights.' });
  const { services } = await renderEvent(event);

  fireEvent.press(screen.getByLabelText('Add to calendar'));
  await screen.findByText('Added to your calendar.');

  expect(services.deviceCalendar.entries).toEqual([
    {
      title: event.title,
      startDate: new Date(event.startsAt),
      endDate: new Date(event.endsAt),
      allDay: false,
      location: 'Boathouse gym, 2 Towpath Lane',
      notes: 'Bring lights.',
    },
  ]);
});

it('passes an all-day event to the device calendar as its days', async () => {
  const allDay = { firstDay: '2040-01-14', lastDay: '2040-01-15' };
  const { services } = await renderEvent(buildEvent({ allDay }));

  fireEvent.press(screen.getByLabelText('Add to calendar'));
  await screen.findByText('Added to your calendar.');

  expect(services.deviceCalendar.entries).toMatchObject([
    { allDay: true, startDate: new Date(2040, 0, 14), endDate: new Date(2040, 0, 15, 23, 59, 59) },
  ]);
});

it('opens directions to a typed address', async () => {
  const { services } = await renderEvent(buildEvent({ address: 'Shore Road' }));

  await pressText('Directions');

  expect(services.linkOpener.openedUrls).toEqual([expect.stringContaining('Shore%20Road')]);
});

it('opens a link in the description', async () => {
  const { services } = await renderEvent(buildEvent({ description: 'See example.org/river.' }));

  await pressText('example.org/river');

  expect(services.linkOpener.openedUrls).toEqual(['https://example.org/river']);
});

it('shows the cancellationReason', async () => {
  const cancellation = { isCancelled: true, cancellationReason: 'Fog.', permittedActions: [] };

  await renderEvent(buildEvent(cancellation));

  expect(screen.getByText('Fog.')).toBeOnTheScreen();
});

it('saves a note without a status', async () => {
  const { backend } = await renderEvent(buildGoingEvent());
  await pressText('Add a note');

  fireEvent.changeText(await screen.findByLabelText('Note'), ' Ten minutes late ');
  await pressText('Save');

  expect(backend.listRequests(PATCH_RSVP)[0].body).toEqual({ note: 'Ten minutes late' });
});

it('keeps a typed note when saving fails', async () => {
  const { backend } = await renderEvent(buildGoingEvent());
  backend.setReply(PATCH_RSVP, buildErrorReply(503, 'service_unavailable'));
  await pressText('Add a note');

  fireEvent.changeText(await screen.findByLabelText('Note'), 'Ten minutes late');
  await pressText('Save');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Ten minutes late');
});

it('says that a note was not saved when another device has cleared the RSVP', async () => {
  const event = buildGoingEvent();
  const { backend } = await renderEvent(event);
  backend.setReply(PATCH_RSVP, buildEvent({ id: event.id }));
  await pressText('Add a note');

  fireEvent.changeText(await screen.findByLabelText('Note'), 'Ten minutes late');
  await pressText('Save');

  expect(screen.getByText(/^The note wasn’t saved/)).toBeOnTheScreen();
});

it('lists the attendees behind the faces', async () => {
  const faces = [buildAttendee('Farah H.')];
  const { backend } = await renderEvent(buildEvent({ faces, acceptedCount: 2 }));
  backend.setReply('GET /events/{id}/attendees', { results: faces, next: null, unnamedCount: 1 });

  await pressText('Farah and 1 other');

  expect(await screen.findByText('Farah H.')).toBeOnTheScreen();
  expect(screen.getByText('and 1 more, whose name isn’t shown')).toBeOnTheScreen();
});

describe('a duty', () => {
  const openDuty = buildDuty();
  const fullDuty = { ...openDuty, claimedCount: 1, permittedActions: [] };
  const claimedDuty = { ...fullDuty, isClaimed: true, permittedActions: ['release'] };
  const event = buildEvent({ duties: [openDuty] });

  it('is claimed with one tap', async () => {
    const { backend } = await renderEvent(event);
    backend.setReply('PUT /duties/{id}/claim', { ...event, duties: [claimedDuty] });

    await pressText('I’ll help');

    expect(screen.getByText('You’re helping · 1 of 1')).toBeOnTheScreen();
  });

  it('is released with one tap', async () => {
    const { backend } = await renderEvent({ ...event, duties: [claimedDuty] });
    backend.setReply('DELETE /duties/{id}/claim', event);

    await pressText('Withdraw');

    expect(screen.getByText('0 of 1')).toBeOnTheScreen();
  });

  it('shows as covered after duty_full', async () => {
    const { backend } = await renderEvent(event);
    backend.setReply('PUT /duties/{id}/claim', buildErrorReply(409, 'duty_full'));
    backend.setReply('GET /events/{id}', { ...event, duties: [fullDuty] });

    await pressText('I’ll help');

    expect(screen.getByText('Covered')).toBeOnTheScreen();
  });
});
