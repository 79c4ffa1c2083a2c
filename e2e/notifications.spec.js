import { API_URL } from './support/addresses';
import { findEvent, FULL_EVENT_TITLE } from './support/events';
import { expect, getButton, getVisibleText, test } from './support/fixtures';
import { openEmail, promoteAlex, PROMOTION_TITLE } from './support/notifications';
import { buildDemoPush, callPushGateway, openLiveApp } from './support/pushes';
import { enterCode, requestCode } from './support/signIn';
import { listMail } from '../dev/demoSignIn';

async function expectBackLeadsHome(page, tenantName) {
  await getButton(page, 'Back').click();
  await expect(page).toHaveURL('/');
  await expect(getVisibleText(page, tenantName)).toBeVisible();
}

test('acceptance 2: a cancellation promotes the waitlisted member, who gets a push and a bell entry', async ({
  page,
  demo,
}) => {
  await openLiveApp({ page, demo }, '/');

  const event = await promoteAlex(demo);

  await expect(
    getButton(page, new RegExp(`Riverside Rowing Club · ${PROMOTION_TITLE}`)),
  ).toBeVisible();
  await getButton(page, 'Notifications · 4 unread').click();
  await getButton(page, new RegExp(`Unread · ${PROMOTION_TITLE}`)).click();
  await expect(page).toHaveURL(`/events/${event.id}`);
  await expect(page.getByText(/You’re going/).filter({ visible: true })).toBeVisible();
});

test('a promoted member without the app releases the capacity from the e-mail', async ({
  page,
  demo,
}) => {
  await promoteAlex(demo);
  await openEmail(page, demo.emails.alex, PROMOTION_TITLE);

  await page.getByRole('link', { name: 'See or change your reply' }).click();
  await getButton(page, /^(Not going|Give up the place)$/).click();

  await expect(page.getByRole('status')).toHaveText('You’re not going.');
  const event = await findEvent(await demo.signInByApi('alex'), FULL_EVENT_TITLE);
  expect(event.rsvp.status).toBe('not_going');
});

test('a reminder to reply is answered in the bell', async ({ page, demo }) => {
  const alex = await demo.openApp('alex', '/notifications');

  await getButton(page, 'Attend: Sunrise sculling').click();

  await expect(getVisibleText(page, '2 unread')).toBeVisible();
  expect((await findEvent(alex, 'Sunrise sculling')).rsvp.status).toBe('going');
});

test('reading two of three on another device changes the bell to 1', async ({ page, demo }) => {
  const alex = await openLiveApp({ page, demo }, '/');
  await getButton(page, 'Notifications · 3 unread').waitFor();
  const { results } = await alex.callApi('GET', '/notifications');

  for (const { id } of results.slice(0, 2)) await alex.callApi('POST', `/notifications/${id}/read`);

  await expect(getButton(page, 'Notifications · 1 unread')).toBeVisible();
});

test('Mark all read clears the app badge', async ({ page, demo }) => {
  const getBadgeCount = () =>
    page.evaluate(() => window.foyerDev.services.pushGateway.state.badgeCount);
  await openLiveApp({ page, demo }, '/notifications');
  await expect.poll(getBadgeCount).toBe(3);

  await getButton(page, 'Mark all read').click();

  await expect.poll(getBadgeCount).toBe(0);
});

test('a kind that is switched off reaches only the bell', async ({ page, demo }) => {
  await openLiveApp({ page, demo }, '/settings/notifications');
  const saved = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('switch', { name: 'Changes to my plans' }).click();
  await saved;
  await getButton(page, 'Back').click();

  await promoteAlex(demo);

  await expect(getButton(page, 'Notifications · 4 unread')).toBeVisible();
  expect(await getButton(page, new RegExp(PROMOTION_TITLE)).count()).toBe(0);
  expect(JSON.stringify(await listMail(API_URL, demo.emails.alex))).not.toContain(PROMOTION_TITLE);
});

test('every demo entry opens its target', async ({ page, demo }) => {
  const alex = await demo.openApp('alex');
  const { results } = await alex.callApi('GET', '/notifications');

  for (const { title, targetId } of results.filter(({ targetType }) => targetType !== 'task')) {
    await getButton(page, /^Notifications/).click();
    await page
      .getByRole('button', { name: `${title} · ` })
      .filter({ visible: true })
      .click();
    await expect(page).toHaveURL(new RegExp(targetId));
    await getButton(page, 'Back').click();
    await expect(page).toHaveURL('/notifications');
    await expectBackLeadsHome(page, 'Riverside Rowing Club');
  }
});

test('a deep link opened while signed out opens after sign-in', async ({ page, demo }) => {
  await page.goto('/notifications');

  await requestCode(page, demo.emails.alex);
  await enterCode(page, demo.emails.alex);

  await expect(getVisibleText(page, '3 unread')).toBeVisible();
  await expectBackLeadsHome(page, 'Riverside Rowing Club');
});

test.describe('with two organisations', () => {
  test.use({ organisations: 'club workplace' });

  async function expectWorkplaceEvent(page) {
    const heading = page
      .getByRole('heading', { name: 'Design critique' })
      .filter({ visible: true });
    await expect(heading).toHaveCSS('--color-primary', /#4338ca/i);
    await expectBackLeadsHome(page, 'Northgate Studio');
  }

  async function buildWorkplacePush(demo) {
    return buildDemoPush(await demo.signInByApi('alex', 'workplace'), 'event_promoted');
  }

  test('a push from the other one opens in its colours, above its Home', async ({ page, demo }) => {
    const push = await buildWorkplacePush(demo);
    await openLiveApp({ page, demo }, '/notifications');
    await callPushGateway(page, 'emitPush', push);

    await getButton(page, new RegExp(`Northgate Studio · ${push.title}`)).click();

    await expectWorkplaceEvent(page);
  });

  test('a tap while signed out opens its target after sign-in', async ({ page, demo }) => {
    const push = await buildWorkplacePush(demo);
    await page.goto('/');
    await requestCode(page, demo.emails.alex);
    await callPushGateway(page, 'emitTap', push);

    await enterCode(page, demo.emails.alex);

    await expectWorkplaceEvent(page);
  });
});
