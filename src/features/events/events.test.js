import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildEvent, buildEventPage } from '../../../dev/fixtures/events';
import { renderApp } from '../../../dev/testing/renderApp';

const event = buildEvent();
const goingEvent = {
  ...event,
  rsvp: { status: 'going', waitlistPosition: null, reminderOffsetMin: 60 },
};

async function renderEventList() {
  const app = renderApp({
    url: '/events',
    replies: { 'GET /events': buildEventPage([event]), 'PUT /events/{id}/rsvp': goingEvent },
  });
  await screen.findByText(event.title);
  return app;
}

it('renders Going after one tap on Attend', async () => {
  await renderEventList();

  fireEvent.press(screen.getByText('Attend'));

  expect(await screen.findByText('Going')).toBeOnTheScreen();
});

it('blocks an RSVP with a message when isConnected is false', async () => {
  const { services, backend } = await renderEventList();
  act(() => services.networkMonitor.setConnected(false));

  fireEvent.press(screen.getByText('Attend'));

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  expect(backend.listRequests('PUT /events/{id}/rsvp')).toEqual([]);
});
