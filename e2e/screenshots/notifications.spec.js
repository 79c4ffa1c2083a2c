import { getVisibleText, test } from '../support/fixtures';
import { buildDemoPush, callPushGateway } from '../support/pushes';
import {
  captureScreen,
  captureStates,
  captureWithRoute,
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
  await page.getByRole('switch', { name: 'Backup reminders' }).click();
  await captureStates(page, 'notification-settings', { apiPath: '/notifications/preferences' });
});
