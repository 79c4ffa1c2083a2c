import { findEvent, openEvent, setClockBeforeStart } from '../support/events';
import { getVisibleText, test } from '../support/fixtures';
import {
  captureScreen,
  captureStates,
  captureWithRoute,
  failWithServerError,
  transformResponse,
} from '../support/screenshots';

const LONG_TITLE =
  'Joint winter long-distance time trial and safety briefing for all junior squads!';

test('event list', async ({ page, demo }) => {
  await demo.openApp('alex', '/events');
  await getVisibleText(page, 'Sunrise sculling').waitFor();
  await captureStates(page, 'events', {
    apiPath: '/events',
    empty: { text: 'No events coming up' },
  });
});

test('event list with covers', async ({ page, demo }) => {
  await demo.openApp('alex', '/events?filter=going');
  await getVisibleText(page, 'Two days on the lake').scrollIntoViewIfNeeded();
  await captureScreen(page, 'events-going');
});

test('past events', async ({ page, demo }) => {
  await demo.openApp('alex', '/events?filter=past');
  await getVisibleText(page, 'Quiz night').waitFor();
  await captureScreen(page, 'events-past');
});

test('event month', async ({ page, demo }) => {
  const event = await findEvent(await demo.signInByApi('alex'), 'Sunrise sculling');
  await demo.openApp('alex', '/events?view=month');
  // The event is two days ahead.
  const isInNextMonth = new Date(event.startsAt).getUTCDate() <= 2;
  if (isInNextMonth) await page.getByRole('button', { name: 'Next month' }).click();
  const day = page.getByRole('button', { name: /2 events$/ }).first();
  await day.click();
  await getVisibleText(page, 'Capsize drill').waitFor();
  await captureScreen(page, 'events-month');
  await day.click({ delay: 800 });
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'events-month-sheet');
});

test('event month: a day without events', async ({ page, demo }) => {
  await demo.openApp('alex', '/events?view=month');
  await captureWithRoute(page, 'events-month-empty', {
    apiPath: '/events/calendar',
    handleRoute: transformResponse((body) => ({ ...body, results: [], next: null })),
    readyLocator: getVisibleText(page, 'No events on this day.'),
  });
});

test('event detail: open', async ({ page, demo }) => {
  const event = await openEvent(demo, 'alex', 'Sunrise sculling');
  await getVisibleText(page, 'About').waitFor();
  await captureStates(page, 'event-open', { apiPath: `/events/${event.id}` });
});

for (const [name, title] of Object.entries({
  full: 'Capsize drill',
  cancelled: 'Long row to the weir',
  'multi-day': 'Training camp',
  duties: 'Club dinner',
  'all-day': 'Two days on the lake',
})) {
  test(`event detail: ${name}`, async ({ page, demo }) => {
    await openEvent(demo, 'alex', title);
    await getVisibleText(page, 'About').waitFor();
    await captureScreen(page, `event-${name}`);
  });
}

test('event detail: going and not going', async ({ page, demo }) => {
  await openEvent(demo, 'alex', 'Winter erg session');
  await getVisibleText(page, 'You’re going').waitFor();
  await captureScreen(page, 'event-going');
  await getVisibleText(page, 'Not going').click();
  await captureScreen(page, 'event-not-going');
});

test('event detail: attendees', async ({ page, demo }) => {
  await openEvent(demo, 'alex', 'Sunrise sculling');
  await page.getByRole('button', { name: /^Who’s going/ }).click();
  await page
    .getByRole('dialog')
    .getByText(/^\S+ \S\.$/)
    .first()
    .waitFor();
  await captureScreen(page, 'event-attendees');
});

test('event detail: attendees that fail to load', async ({ page, demo }) => {
  await page.route('**/attendees*', failWithServerError);
  await openEvent(demo, 'alex', 'Sunrise sculling');
  await page.getByRole('button', { name: /^Who’s going/ }).click();
  await getVisibleText(page, 'Retry').waitFor();
  await captureScreen(page, 'event-attendees-error');
});

test('event detail: series', async ({ page, demo }) => {
  await openEvent(demo, 'alex', 'Squad training');
  await getVisibleText(page, 'Cox the four').waitFor();
  await captureScreen(page, 'event-series');
  await getVisibleText(page, 'All dates').click();
  await getVisibleText(page, 'Full: you’ll join the waitlist').waitFor();
  await captureScreen(page, 'event-series-sheet');
});

test('attendee name switch', async ({ page, demo }) => {
  await demo.openApp('alex', '/profile');
  await page.getByRole('switch', { name: /^Show my name/ }).click();
  await getVisibleText(page, 'Sign out').scrollIntoViewIfNeeded();
  await captureScreen(page, 'attendee-name-hidden');
});

test('event detail: note', async ({ page, demo }) => {
  await openEvent(demo, 'alex', 'Training camp');
  await getVisibleText(page, 'Add a note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Arriving after lunch on the first day.');
  await captureScreen(page, 'event-note-sheet');
  await getVisibleText(page, 'Save').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await getVisibleText(page, 'About').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-scrolled');
});

test('event detail: waitlisted', async ({ page, demo }) => {
  await openEvent(demo, 'alex', 'Head race rehearsal');
  await getVisibleText(page, 'Leave waitlist').waitFor();
  await captureScreen(page, 'event-waitlisted');
  await getVisibleText(page, 'Leave waitlist').click();
  await captureScreen(page, 'event-leave-waitlist');
});

test('event detail: started', async ({ page, demo }) => {
  const event = await openEvent(demo, 'alex', 'Winter erg session');
  await setClockBeforeStart(page, event, -10);
  await page.reload();
  await getVisibleText(page, 'This event has started').waitFor();
  await captureScreen(page, 'event-started');
});

test('event detail: deleted', async ({ page, demo }) => {
  const event = await openEvent(demo, 'alex', 'Sunrise sculling');
  await captureWithRoute(page, 'event-deleted', {
    apiPath: `/events/${event.id}`,
    handleRoute: (route) => route.fulfill({ status: 404, json: { code: 'not_found', detail: '' } }),
    readyLocator: getVisibleText(page, 'No longer available.'),
  });
});

test('reminder settings', async ({ page, demo }) => {
  await demo.openApp('alex', '/settings/reminders');
  await getVisibleText(page, '1 hour').waitFor();
  await captureScreen(page, 'reminder-settings');
});

test.describe('in another time zone', () => {
  test.use({ timezoneId: 'America/New_York', locale: 'en-US' });

  test('events with a long title', async ({ page, demo }) => {
    const event = await openEvent(demo, 'alex', 'Head race rehearsal');
    const setLongTitle = (body) => ({ ...body, title: LONG_TITLE });
    const readyLocator = getVisibleText(page, LONG_TITLE);
    await captureWithRoute(page, 'event-long-title', {
      apiPath: `/events/${event.id}`,
      handleRoute: transformResponse(setLongTitle),
      readyLocator,
    });
    await page.goto('/events');
    await captureWithRoute(page, 'events-long-title', {
      apiPath: '/events',
      handleRoute: transformResponse((body) => ({
        ...body,
        results: body.results.with(1, setLongTitle(body.results[1])),
      })),
      readyLocator,
    });
  });
});
