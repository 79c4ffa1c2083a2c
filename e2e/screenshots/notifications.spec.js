import { FULL_EVENT_TITLE, setRsvp } from '../support/events';
import { dismissSheet, getButton, getVisibleText, test } from '../support/fixtures';
import { openEmail, promoteAlex, PROMOTION_TITLE } from '../support/notifications';
import { buildDemoPush, callPushGateway } from '../support/pushes';
import {
  captureScreen,
  captureStates,
  captureWithRoute,
  disableToastTimeout,
  transformResponse,
} from '../support/screenshots';

const LONG_TITLE =
  'You’re in: Long-distance sculling time trial from the boathouse to Hambleden Lock';

test('bell', async ({ page, demo }) => {
  await demo.openApp('alex', '/notifications');
  await getVisibleText(page, '3 unread').waitFor();
  await captureStates(page, 'notifications', {
    apiPath: '/notifications',
    empty: { text: 'Nothing here yet', body: { unreadCount: 0 } },
  });
});

test('bell with a long title and an unavailable target', async ({ page, demo }) => {
  await demo.openApp('alex', '/notifications');
  await captureWithRoute(page, 'notifications-long', {
    apiPath: '/notifications',
    handleRoute: transformResponse(({ results: [first, ...others] }) => ({
      results: [{ ...first, title: LONG_TITLE, targetType: 'unknown', read: true }, ...others],
      unreadCount: 128,
      next: null,
    })),
    readyLocator: getVisibleText(page, LONG_TITLE),
  });
  await disableToastTimeout(page);
  await getVisibleText(page, LONG_TITLE).click();
  await captureScreen(page, 'notifications-unavailable');
});

test('banner', async ({ page, demo }) => {
  const alex = await demo.openApp('alex');
  const push = await buildDemoPush(alex, 'event_promoted');
  await page.getByRole('button', { name: 'Notifications · 3 unread' }).waitFor();
  await page.getByRole('tab', { name: 'Home' }).click();
  await callPushGateway(page, 'emitPush', push);
  // Focus keeps the banner open; after a click the browser draws no focus ring.
  await page.getByRole('button', { name: push.title }).focus();
  await captureScreen(page, 'notifications-banner');
});

test('permission', async ({ page, demo }) => {
  await demo.openApp('alex', '/events');
  await getVisibleText(page, 'Sunrise sculling').waitFor();
  await callPushGateway(page, 'setPermissionStatus', 'undetermined');
  await page.getByRole('button', { name: 'Attend: Sunrise sculling' }).click();
  await getVisibleText(page, 'Stay in the loop').waitFor();
  await captureScreen(page, 'notifications-permission');

  await callPushGateway(page, 'setPermissionStatus', 'denied');
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getVisibleText(page, 'Notifications').click();
  await getVisibleText(page, 'Open phone settings').waitFor();
  await captureScreen(page, 'notification-settings-denied');
});

test('preferences', async ({ page, demo }) => {
  await demo.openApp('alex', '/settings/notifications');
  await page.getByRole('switch', { name: 'News and files' }).click();
  await captureStates(page, 'notification-settings', { apiPath: '/notifications/preferences' });
});

test('bell replies', async ({ page, demo }) => {
  await demo.openApp('alex', '/notifications');
  const attendButton = getButton(page, 'Attend: Sunrise sculling');
  await attendButton.waitFor();
  await captureScreen(page, 'notifications-invitation');
  await disableToastTimeout(page);
  await attendButton.click();
  await getVisibleText(page, '2 unread').waitFor();
  await captureScreen(page, 'notifications-answered');
});

test('unread bell replies of a family', async ({ page, demo }) => {
  await demo.openApp('nina', '/notifications');
  await getVisibleText(page, 'Jonas').waitFor();
  await page.getByRole('radio', { name: 'Unread' }).click();
  await captureScreen(page, 'notifications-family');
});

test('delivery test and quiet hours', async ({ page, demo }) => {
  await demo.openApp('alex', '/settings/notifications');
  await getButton(page, 'Send a test').click();
  await getVisibleText(page, 'We sent the test by e-mail').waitFor();
  await captureScreen(page, 'notification-test-emailed');

  const json = { pushStatus: 'accepted', emailStatus: null };
  await page.route('**/notifications/test', (route) => route.fulfill({ json }));
  await getButton(page, 'Send a test').click();
  await callPushGateway(page, 'emitPush', { isTest: true });
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await captureScreen(page, 'notification-test-arrived');

  await getButton(page, 'Change the hours').click();
  await captureScreen(page, 'notification-quiet-hours');
  await dismissSheet(page);
  await getButton(page, 'Choose one by one').click();
  await captureScreen(page, 'notification-kinds');
});

test('e-mail and its pages', async ({ page, demo }) => {
  await promoteAlex(demo);
  await setRsvp(demo, 'nina', FULL_EVENT_TITLE, 'waitlisted');
  await openEmail(page, demo.emails.alex, PROMOTION_TITLE);
  await page.screenshot({ path: 'screenshots/notification-email.light.png' });
  await page.getByRole('link', { name: 'See or change your reply' }).click();
  await captureScreen(page, 'reply-page');

  await openEmail(page, demo.emails.alex, PROMOTION_TITLE);
  await page.getByRole('link', { name: 'Unsubscribe' }).click();
  await getButton(page, 'Unsubscribe').click();
  await captureScreen(page, 'unsubscribe-page');

  await demo.openApp('alex', '/settings/notifications');
  await getVisibleText(page, 'E-mails you’ve stopped').scrollIntoViewIfNeeded();
  await captureScreen(page, 'notification-settings-unsubscribed');
});
