import { signInToConsole } from './support/console';
import {
  findEvent,
  FULL_EVENT_TITLE,
  openEvent,
  setClockBeforeStart,
  setRsvp,
} from './support/events';
import { expect, getVisibleText, test } from './support/fixtures';
import { callPushGateway, openLiveApp, waitForLiveSocket } from './support/pushes';

const HOUR_MS = 3_600_000;

async function listPendingReminders(page, event) {
  const reminders = await page.evaluate(() =>
    window.foyerDev.services.reminderScheduler.listReminders(),
  );
  return reminders.filter(({ data }) => data.targetId === event.id);
}

async function listFiredTitles(page) {
  const reminders = await page.evaluate(() =>
    window.foyerDev.services.reminderScheduler.listFiredReminders(),
  );
  return reminders.map(({ title }) => title);
}

/** Opens an event that Alex attends, and waits until its reminder is scheduled. */
async function openAttendedEvent(page, demo) {
  const event = await openEvent(demo, 'alex', 'Winter erg session');
  await expect.poll(() => listPendingReminders(page, event)).toHaveLength(1);
  return event;
}

test('acceptance 1: a full event offers only Join waitlist, and joining shows position 1', async ({
  page,
  demo,
}) => {
  await demo.openApp('alex', '/events');
  await getVisibleText(page, FULL_EVENT_TITLE).click();
  await getVisibleText(page, 'About').waitFor();
  const rsvpButtons = page.getByRole('button', { name: `: ${FULL_EVENT_TITLE}` });
  await expect(rsvpButtons).toHaveText(['Join waitlist']);

  await rsvpButtons.click();

  await expect(getVisibleText(page, 'You’re 1st on the waitlist')).toBeVisible();
});

test('a promotion shows live on the event', async ({ page, demo }) => {
  await Promise.all([waitForLiveSocket(page), openEvent(demo, 'alex', FULL_EVENT_TITLE)]);
  await getVisibleText(page, 'Join waitlist').click();
  await getVisibleText(page, 'You’re 1st on the waitlist').waitFor();

  await setRsvp(demo, 'priya', FULL_EVENT_TITLE, 'not_going');

  await expect(getVisibleText(page, 'You’re going')).toBeVisible();
});

test('acceptance 3: a 1 h reminder fires one hour after attending an event 2 hours ahead', async ({
  page,
  demo,
}) => {
  const event = await findEvent(await demo.signInByApi('tomas'), 'Sunrise sculling');
  await setClockBeforeStart(page, event, 120);
  await demo.openApp('tomas', '/events');
  await page.getByRole('button', { name: `Attend: ${event.title}` }).click();
  await expect.poll(() => listPendingReminders(page, event)).toHaveLength(1);
  await page.clock.fastForward(HOUR_MS * 0.9);
  expect(await listFiredTitles(page)).toEqual([]);

  await page.clock.fastForward(HOUR_MS * 0.1);

  expect(await listFiredTitles(page)).toEqual([event.title]);
});

test('the remaining capacity changes live in the list', async ({ page, demo }) => {
  await openLiveApp({ page, demo }, '/events');
  await getVisibleText(page, '2 places left').first().waitFor();

  await setRsvp(demo, 'priya', 'Sunrise sculling', 'going');

  await expect(getVisibleText(page, '1 place left')).toBeVisible();
});

test('a confirmation above the day sheet leaves the waitlist', async ({ page, demo }) => {
  const event = await findEvent(await demo.signInByApi('alex'), 'Head race rehearsal');
  await setClockBeforeStart(page, event, 120);
  await demo.openApp('alex', '/events');
  await page.getByRole('radio', { name: 'Month' }).click();
  const selectedDay = page.getByLabel(/1 event$/).and(page.locator('[aria-selected=true]'));
  await selectedDay.click({ delay: 800 });

  await page.getByRole('dialog').getByText('Leave waitlist').click();
  await getVisibleText(page, 'Leave the waitlist').click();

  await expect(page.getByRole('dialog').getByText('Join waitlist')).toBeVisible();
});

test('a reminder’s decline action asks, then removes the reminder', async ({ page, demo }) => {
  const event = await openAttendedEvent(page, demo);
  const [{ data }] = await listPendingReminders(page, event);

  await callPushGateway(page, 'emitTap', { ...data, action: 'decline' });
  await getVisibleText(page, 'Give up my place').click();

  await expect.poll(() => listPendingReminders(page, event)).toEqual([]);
});

test('moving an event in the console moves its reminder', async ({ page, context, demo }) => {
  const event = await openAttendedEvent(page, demo);
  const consolePage = await context.newPage();
  await signInToConsole(consolePage, demo.emails.lena, `/admin/events/event/${event.id}/change/`);

  await consolePage.locator('[name=starts_at_1]').fill('16:00');
  await consolePage.locator('[name=_save]').click();

  await expect
    .poll(() => listPendingReminders(page, event))
    .toMatchObject([{ remindAt: Date.parse(event.startsAt) - 3 * HOUR_MS }]);
});

test('one reply to a series attends its open dates and waitlists its full one', async ({
  page,
  demo,
}) => {
  const event = await openEvent(demo, 'tomas', 'Squad training');
  await getVisibleText(page, 'All dates').click();

  await page.getByRole('button', { name: /^Attend \d+ dates$/ }).click();

  await expect(page.getByText(/^Going to \d+ dates · On the waitlist for 1 date$/)).toBeVisible();
  await expect.poll(() => listPendingReminders(page, event)).toHaveLength(1);
});

test('a guardian releases one child’s capacity, and the waitlisted sibling is promoted', async ({
  page,
  demo,
}) => {
  const { title } = await openEvent(demo, 'nina', 'Junior capsize drill');

  await page.getByRole('button', { name: `Not going, for Maja: ${title}` }).click();
  await getVisibleText(page, 'Give up the place').click();

  await expect(page.getByRole('button', { name: `Not going, for Jonas: ${title}` })).toBeVisible();
});
