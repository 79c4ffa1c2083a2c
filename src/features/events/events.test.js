import { act, fireEvent, screen } from '@testing-library/react-native';

import { formatAvailability } from '@/lib/events/formatting';

import {
  buildEvent,
  buildEventPage,
  buildFullEvent,
  buildGoingEvent,
  buildNotGoingEvent,
  buildWaitlistedEvent,
} from '../../../dev/fixtures/events';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  require('../../../dev/testing/mocks/measureLayout'),
);

// Each render of a row calls formatAvailability once.
jest.mock('@/lib/events/formatting', () => {
  const formatting = jest.requireActual('@/lib/events/formatting');
  return { ...formatting, formatAvailability: jest.fn(formatting.formatAvailability) };
});

const PUT_RSVP = 'PUT /events/{id}/rsvp';
const event = buildEvent();

/** Renders a list whose first event becomes going on any RSVP. */
async function renderEventList(events = [event], url = '/events') {
  const results = [...events];
  const app = renderApp({
    url,
    replies: {
      'GET /events': () => buildEventPage(results),
      [PUT_RSVP]: () => (results[0] = buildGoingEvent(events[0])),
    },
  });
  await screen.findByText(events[0].title);
  return app;
}

async function pressAttend() {
  fireEvent.press(screen.getByLabelText(`Attend: ${event.title}`));
  await advanceTime(50);
}

function queryGoingRow() {
  return screen.queryByRole('button', { name: 'Going' });
}

function replyNever() {
  return new Promise(() => {});
}

it('renders Going after one tap on Attend', async () => {
  await renderEventList();

  await pressAttend();

  expect(queryGoingRow()).toBeOnTheScreen();
});

it('declines with one tap', async () => {
  const { backend } = await renderEventList();
  backend.setReply(PUT_RSVP, replyNever);

  fireEvent.press(screen.getByLabelText(`Not going: ${event.title}`));
  await advanceTime(50);

  expect(backend.listRequests(PUT_RSVP)[0].body).toEqual({ status: 'not_going' });
});

it('makes the event unanswered again with Undo', async () => {
  const { backend } = await renderEventList();
  backend.setReply(PUT_RSVP, buildNotGoingEvent(event));
  backend.setReply('DELETE /events/{id}/rsvp', event);
  fireEvent.press(screen.getByLabelText(`Not going: ${event.title}`));

  fireEvent.press(await screen.findByText('Undo'));
  await advanceTime(50);

  expect(backend.listRequests('DELETE /events/{id}/rsvp')).toHaveLength(1);
  expect(screen.getByLabelText(`Attend: ${event.title}`)).toBeOnTheScreen();
});

it('offers only Join waitlist for a full event', async () => {
  await renderEventList([buildFullEvent()]);

  expect(screen.getByLabelText(/: Sunrise sculling$/)).toHaveTextContent('Join waitlist');
});

it('renders only the answered row again in a list of 1,000', async () => {
  const otherEvents = Array.from({ length: 999 }, (_, index) => buildEvent({ title: `${index}` }));
  await renderEventList([event, ...otherEvents]);
  await advanceTime(1000);
  const listRenderedIds = () => new Set(formatAvailability.mock.calls.map(([{ id }]) => id));
  expect(listRenderedIds()).toContain(otherEvents[1].id);
  formatAvailability.mockClear();

  await pressAttend();

  expect(listRenderedIds()).toEqual(new Set([event.id]));
});

it('keeps Attend pending until the server confirms an event with a capacity', async () => {
  const { backend } = await renderEventList();
  backend.setReply(PUT_RSVP, replyNever);

  await pressAttend();

  expect(screen.getByLabelText(`Attend: ${event.title}`)).toBeBusy();
});

it('renders Going before the response when capacity is null', async () => {
  const { backend } = await renderEventList([
    { ...event, capacity: null, remainingCapacity: null },
  ]);
  backend.setReply(PUT_RSVP, replyNever);

  await pressAttend();

  expect(queryGoingRow()).toBeOnTheScreen();
});

it('offers the waitlist after event_full', async () => {
  const { backend } = await renderEventList();
  backend.setReply(PUT_RSVP, ({ body }) =>
    body.status === 'going'
      ? buildErrorReply(409, 'event_full')
      : buildWaitlistedEvent({ id: event.id }),
  );
  await pressAttend();

  fireEvent.press(screen.getByText('Join waitlist'));

  expect(await screen.findByText(`You’re 1st in line for ${event.title}.`)).toBeOnTheScreen();
});

it('blocks an RSVP with a message when isConnected is false', async () => {
  const { services, backend } = await renderEventList();
  act(() => services.networkMonitor.setConnected(false));

  await pressAttend();

  expect(screen.getByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  expect(backend.listRequests(PUT_RSVP)).toEqual([]);
});

it.each([
  ['Going', 'going'],
  ['Not answered · 1', 'unanswered'],
  ['Past', 'past'],
])('requests the filter of the %s chip', async (label, expectedFilter) => {
  const { backend } = await renderEventList();

  fireEvent.press(screen.getByRole('radio', { name: label }));
  await advanceTime(50);

  expect(backend.listRequests('GET /events').at(-1).query).toEqual({ filter: expectedFilter });
});

it.each([
  ['waitlisted', 'Waitlist'],
  ['unknown', 'All'],
])('selects a chip from filter=%s in the URL', async (filter, expectedLabel) => {
  await renderEventList([event], `/events?filter=${filter}`);

  expect(screen.getByRole('radio', { name: expectedLabel })).toBeChecked();
});
