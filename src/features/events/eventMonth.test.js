import { fireEvent, screen, within } from '@testing-library/react-native';
import { addMonths } from 'date-fns/addMonths';
import { set } from 'date-fns/set';
import { startOfMonth } from 'date-fns/startOfMonth';

import { formatLongDay } from '@/lib/time/dates';

import { groupEventsByDay } from './eventDays';
import { buildEvent, buildEventPage, buildGoingEvent } from '../../../dev/fixtures/events';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const GET_CALENDAR = 'GET /events/calendar';
const monthStart = startOfMonth(Date.now());

function getLocalTime(date, hours) {
  return set(monthStart, { date, hours }).toISOString();
}

const event = buildEvent({ startsAt: getLocalTime(14, 7), endsAt: getLocalTime(14, 9) });

async function renderMonth(reply) {
  const app = renderApp({
    url: '/events?view=month',
    replies: { [GET_CALENDAR]: reply, 'PUT /events/{id}/rsvp': buildGoingEvent(event) },
  });
  jest.setSystemTime(monthStart);
  const markedDays = await screen.findAllByLabelText(/, 1 event$/);
  return { ...app, markedDays };
}

it('marks each day of a multi-day event, except a final midnight', async () => {
  const { markedDays } = await renderMonth(
    buildEventPage([{ ...event, endsAt: getLocalTime(17, 0) }]),
  );

  expect(markedDays.map((day) => within(day).getByText(/\d/).props.children)).toEqual([
    '14',
    '15',
    '16',
  ]);
});

it('lists the events of a tapped day with both answers', async () => {
  const { markedDays } = await renderMonth(buildEventPage([event]));

  fireEvent.press(markedDays[0]);

  expect(await screen.findAllByLabelText(/^(Attend|Not going): Sunrise/)).toHaveLength(2);
});

it('sends an RSVP from the sheet that a long press opens', async () => {
  const { markedDays, backend } = await renderMonth(buildEventPage([event]));

  fireEvent(markedDays[0], 'longPress');
  const sheet = await screen.findByLabelText(formatLongDay(event.startsAt));
  fireEvent.press(within(sheet).getByText('Attend'));
  await advanceTime(50);

  expect(backend.listRequests('PUT /events/{id}/rsvp')[0].body).toEqual({ status: 'going' });
});

it('marks days from every page of the month', async () => {
  const firstPage = { results: [], next: 'http://127.0.0.1/events/calendar?cursor=2' };

  const { markedDays } = await renderMonth(({ query }) =>
    query.cursor ? buildEventPage([event]) : firstPage,
  );

  expect(markedDays[0]).toHaveTextContent('14');
});

it('requests the next month by its local boundaries', async () => {
  const { backend } = await renderMonth(buildEventPage([event]));

  fireEvent.press(screen.getByLabelText('Next month'));
  await advanceTime(50);

  expect(backend.listRequests(GET_CALENDAR).at(-1).query).toEqual({
    endsAfter: addMonths(monthStart, 1).toISOString(),
    startsBefore: addMonths(monthStart, 2).toISOString(),
  });
});

it('groups a running multi-day event under today', () => {
  const runningEvent = { startsAt: new Date(2040, 0, 12), endsAt: new Date(2040, 0, 16) };

  expect(groupEventsByDay([runningEvent], '2040-01-14')[0].key).toBe('2040-01-14');
});

it('groups an all-day event under its firstDay in any time zone', () => {
  const allDayEvent = {
    startsAt: '2040-01-14T00:00:00+14:00',
    endsAt: '2040-01-15T00:00:00+14:00',
    allDay: { firstDay: '2040-01-14', lastDay: '2040-01-14' },
  };

  expect(groupEventsByDay([allDayEvent], '2040-01-01')[0].key).toBe('2040-01-14');
});
