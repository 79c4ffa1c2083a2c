import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildBooking,
  buildResource,
  buildResourceDay,
  buildSlot,
  buildSlotPage,
} from '../../../dev/fixtures/bookings';
import { buildPage } from '../../../dev/fixtures/pages';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { renderApp } from '../../../dev/testing/renderApp';

function renderSlots(slots, resource = buildResource()) {
  return renderApp({
    url: `/bookings/resources/${resource.id}`,
    replies: { 'GET /resources/{id}/slots': buildSlotPage(slots, { resource }) },
  });
}

function renderDaySlots(days = [13, 14, 15, 16, 17, 18, 19, 20]) {
  const [firstSlot, ...followingSlots] = days.map((day) =>
    buildSlot(0, { startsAt: `2040-01-${day}T00:00:00Z`, endsAt: `2040-01-${day + 1}T00:00:00Z` }),
  );
  const resource = buildResource({ slotMinutes: 1440 });
  return renderApp({
    url: `/bookings/resources/${resource.id}`,
    replies: {
      'GET /resources/{id}/slots': buildSlotPage([firstSlot], { resource, followingSlots }),
      'POST /bookings': buildErrorReply(503, 'service_unavailable'),
    },
  });
}

it('opens a resource on the day that is selected in the list', async () => {
  const { backend } = renderApp({
    url: '/bookings',
    replies: {
      'GET /resources': buildPage([buildResourceDay()], { date: '2040-01-13' }),
      'GET /resources/{id}/slots': buildSlotPage([buildSlot(10)]),
    },
  });
  fireEvent.press(await screen.findByLabelText(/15 January/));

  fireEvent.press(await screen.findByText('Committee room'));

  await screen.findByText('10:00');
  expect(backend.listRequests('GET /resources/{id}/slots')).toMatchObject([
    { query: { date: '2040-01-15' } },
  ]);
});

it('asks for a day when the resource is booked by the day', async () => {
  renderDaySlots();

  expect(await screen.findByText('Choose a day')).toBeOnTheScreen();
});

it('shows a day without a slot as closed', async () => {
  renderDaySlots([13, 15]);

  expect(await screen.findByRole('checkbox', { name: /14 Jan.*Closed/ })).toBeDisabled();
});

it('books the days between two tapped days', async () => {
  const { backend } = renderDaySlots();
  fireEvent.press(await screen.findByRole('checkbox', { name: /13 Jan/ }));
  fireEvent.press(screen.getByRole('checkbox', { name: /15 Jan/ }));

  fireEvent.press(screen.getByText(/^Book 3 days/));

  await screen.findByText(/short break/);
  expect(backend.listRequests('POST /bookings')).toMatchObject([
    { body: { startsAt: '2040-01-13T00:00:00Z', endsAt: '2040-01-16T00:00:00Z' } },
  ]);
});

it('names the limit when more than seven days are selected', async () => {
  renderDaySlots();
  fireEvent.press(await screen.findByRole('checkbox', { name: /13 Jan/ }));

  fireEvent.press(screen.getByRole('checkbox', { name: /20 Jan/ }));

  expect(screen.getByText('A booking can last up to 7 days.')).toBeOnTheScreen();
});

it.each([
  [14, /^All day$/],
  [16, /^Fri.* 13 Jan 2040 – Sun.* 15 Jan 2040$/],
])('renders whole days up to day %i without times', async (endDay, expectedText) => {
  const [startsAt, endsAt] = [13, endDay].map((day) => new Date(2040, 0, day).toISOString());
  const booking = buildBooking({ startsAt, endsAt });

  renderApp({ url: `/bookings/${booking.id}`, replies: { 'GET /bookings/{id}': booking } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('renders the remaining capacity of a shared slot', async () => {
  renderSlots([buildSlot(10, { remainingCapacity: 2 })], buildResource({ capacity: 3 }));

  expect(await screen.findByText('2 left')).toBeOnTheScreen();
});

it('reuses the client id when a failed booking is retried', async () => {
  const { backend } = renderSlots([buildSlot(10)]);
  backend.setReply('POST /bookings', buildErrorReply(503, 'service_unavailable'));
  fireEvent.press(await screen.findByText('10:00'));
  fireEvent.press(screen.getByText('Book Fri 10:00–11:00'));
  await screen.findByText(/short break/);

  fireEvent.press(await screen.findByRole('button', { name: /^Book Fri/, busy: false }));

  await waitFor(() => expect(backend.listRequests('POST /bookings')).toHaveLength(2));
  const [first, second] = backend.listRequests('POST /bookings');
  expect(second.body.id).toBe(first.body.id);
});

it('blocks a booking with a message when isConnected is false', async () => {
  const { backend, services } = renderSlots([buildSlot(10)]);
  fireEvent.press(await screen.findByText('10:00'));
  act(() => services.networkMonitor.setConnected(false));

  fireEvent.press(screen.getByText('Book Fri 10:00–11:00'));

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  expect(backend.listRequests('POST /bookings')).toEqual([]);
});

it('keeps the date strip when another day fails to load', async () => {
  const { backend } = renderSlots([buildSlot(10)]);
  await screen.findByText('10:00');
  backend.setReply('GET /resources/{id}/slots', buildErrorReply(500, 'server_error'));

  fireEvent.press(screen.getByLabelText(/14 January/));

  expect(await screen.findByText('We couldn’t load the slots')).toBeOnTheScreen();
  expect(screen.getByLabelText(/13 January/)).toBeOnTheScreen();
});

it('offers no cancellation once a cached booking has started', async () => {
  const booking = buildBooking({ startsAt: '2020-01-01T10:00:00Z', canCancel: true });
  renderApp({ url: `/bookings/${booking.id}`, replies: { 'GET /bookings/{id}': booking } });

  await screen.findByText('In progress');

  expect(screen.queryByText('Cancel booking')).toBeNull();
});

it('leads Back from a linked resource to Home', async () => {
  renderSlots([buildSlot(10)]);
  await screen.findByText('10:00');

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
