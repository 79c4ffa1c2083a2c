import { fireEvent, screen } from '@testing-library/react-native';

import { buildAgenda, buildAgendaEntry } from '../../../dev/fixtures/agenda';
import {
  buildEvent,
  buildEventPage,
  buildFullEvent,
  buildGoingEvent,
  buildNotGoingEvent,
  buildSeries,
  buildWaitlistedEvent,
} from '../../../dev/fixtures/events';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const PUT_SERIES_RSVP = 'PUT /events/{id}/series/rsvp';
const series = buildSeries();

function buildDate(buildItem, day, overrides) {
  const times = { startsAt: `2040-01-${day}T11:00:00Z`, endsAt: `2040-01-${day}T12:00:00Z` };
  return buildItem({ series, ...times, ...overrides });
}

const openDate = buildDate(buildEvent, 14);
const fullDate = buildDate(buildFullEvent, 21);
const otherPlan = buildDate(buildGoingEvent, 28, { title: 'Design critique', series: null });

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
  await advanceTime(50);
}

async function renderSeriesSheet(dates, savedDates = dates) {
  const { backend } = renderApp({
    url: `/events/${dates[0].id}`,
    replies: {
      'GET /agenda': buildAgenda([buildAgendaEntry('event', otherPlan)]),
      'GET /events/{id}': dates[0],
      'GET /events/{id}/series': buildEventPage(dates),
      [PUT_SERIES_RSVP]: buildEventPage(savedDates),
    },
  });
  await pressText('All dates');
  return () => backend.listRequests(PUT_SERIES_RSVP).map(({ body }) => body);
}

it('says beforehand which date is full', async () => {
  await renderSeriesSheet([openDate, fullDate]);

  expect(screen.getByRole('checkbox', { name: /21 January/ })).toHaveTextContent(
    /Full: you’ll join the waitlist/,
  );
});

it('attends every date in one request', async () => {
  const listBodies = await renderSeriesSheet([openDate, fullDate]);

  await pressText('Attend 2 dates');

  expect(listBodies()).toEqual([{ status: 'going', eventIds: [openDate.id, fullDate.id] }]);
});

it('omits an unselected date', async () => {
  const listBodies = await renderSeriesSheet([openDate, fullDate]);

  await pressText(/21 January/);
  await pressText('Attend 1 date');

  expect(listBodies()).toEqual([{ status: 'going', eventIds: [openDate.id] }]);
});

it('starts with a declined date unselected', async () => {
  await renderSeriesSheet([openDate, buildDate(buildNotGoingEvent, 21)]);

  expect(screen.getByRole('checkbox', { name: /21 January/ })).not.toBeChecked();
});

it('starts with a clashing date unselected', async () => {
  await renderSeriesSheet([openDate, buildDate(buildEvent, 28)]);

  expect(screen.getByRole('checkbox', { name: /Overlaps with Design critique/ })).not.toBeChecked();
});

it('clears the selection with one tap', async () => {
  await renderSeriesSheet([openDate, fullDate]);

  await pressText('Untick all');

  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
});

it('reports the statuses that the server saved', async () => {
  const savedDates = [buildGoingEvent(openDate), buildWaitlistedEvent({ id: fullDate.id, series })];
  await renderSeriesSheet([openDate, fullDate], savedDates);

  await pressText('Attend 2 dates');

  expect(screen.getByText('Going to 1 date · On the waitlist for 1 date')).toBeOnTheScreen();
});

it('updates the opened event from the response', async () => {
  await renderSeriesSheet([openDate], [buildGoingEvent(openDate)]);

  await pressText('Attend 1 date');

  expect(screen.getByText('You’re going')).toBeOnTheScreen();
});

it('declines only the dates that permit it', async () => {
  const listBodies = await renderSeriesSheet([openDate, fullDate]);

  await pressText('Not going to any');

  expect(listBodies()).toEqual([{ status: 'not_going', eventIds: [openDate.id] }]);
});

it('releases capacity that others wait for only after confirmation', async () => {
  const goingDate = buildDate(buildGoingEvent, 21, { waitlistCount: 2 });
  const listBodies = await renderSeriesSheet([openDate, goingDate]);

  await pressText('Not going to any');
  expect(listBodies()).toEqual([]);

  await pressText('Give up the place');
  expect(listBodies()).toEqual([{ status: 'not_going', eventIds: [openDate.id, goingDate.id] }]);
});
