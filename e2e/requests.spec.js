import { API_URL } from './support/addresses';
import {
  expect,
  getButton,
  getVisibleText,
  pressTab,
  test,
  waitForStoredHome,
  waitForStoredText,
} from './support/fixtures';
import { callPushGateway, waitForLiveSocket } from './support/pushes';
import {
  listMemberRoutes,
  listMemberScreens,
  openScreen,
  RICH_TEXT_ROUTES,
} from './support/screens';
import { enterCode, requestCode } from './support/signIn';

const VISIT_OPERATIONS = [
  'GET /agenda',
  'GET /events',
  'GET /home',
  'GET /me',
  'GET /me/reminders',
  'GET /notifications',
  'POST /withdrawals/lookup',
  expect.stringMatching(/^PUT \/events\/.+\/rsvp$/),
  'PUT /me/scheduled-reminders',
];

// The session, the reminders and the check of the cache belong to no screen.
const BACKGROUND_PATH_PATTERN =
  /^\/(health|auth\/.*|me|me\/(reminders|scheduled-reminders|push-token)|withdrawals\/lookup)$/;
const MEDIA_PATH_PATTERN = /^\/(images|uploads)\/|\/(logo|content)$/;

const DEVICE_TOKEN = { platform: 'android', token: 'e2e-device-token' };
// Longer than the jitter of a broadcast plus the longest batch of updates.
const REFETCH_DELAY_MS = 6000;

function isApiDataUrl({ origin, pathname }) {
  return origin === API_URL && !MEDIA_PATH_PATTERN.test(pathname);
}

function isScreenDataUrl(url) {
  return isApiDataUrl(url) && !BACKGROUND_PATH_PATTERN.test(url.pathname);
}

/** Returns an array that receives the method and path of each later API request. */
function recordOperations(page) {
  const operations = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (isApiDataUrl(url)) operations.push(`${request.method()} ${url.pathname}`);
  });
  return operations;
}

async function drawScreen(page, { route, path, text }) {
  await openScreen(page, path);
  const frame = RICH_TEXT_ROUTES.includes(route) ? page.frameLocator('iframe') : page;
  await expect(getVisibleText(frame, text).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

async function openTasksAndBell(page) {
  await Promise.all([page.waitForResponse('**/agenda'), pressTab(page, 'Tasks')]);
  await drawScreen(page, { path: '/notifications', text: 'New task for you' });
  await page.waitForTimeout(REFETCH_DELAY_MS);
}

test('every screen draws with at most one request, and awaits none once cached', async ({
  page,
  demo,
}) => {
  test.slow();
  const screens = await listMemberScreens(await demo.openApp('alex', '/profile'));
  expect(new Set(screens.map(({ route }) => route))).toEqual(new Set(listMemberRoutes()));
  await getVisibleText(page, 'Switch organisation').waitFor();
  await waitForStoredText(page, 'reminderPlans');

  const requestUrls = [];
  // A write, such as marking a post read, stays unanswered, so that no refetch follows it.
  await page.route(isScreenDataUrl, async (route, request) => {
    if (request.method() !== 'GET') return;
    requestUrls.push(request.url());
    await route.continue();
  });
  for (const screen of screens) {
    await test.step(`${screen.path} without a cache`, async () => {
      await drawScreen(page, screen);
      expect.soft(requestUrls.splice(0).slice(1), 'requests after the first').toEqual([]);
    });
  }

  // Home is the last screen, so the stored cache is complete once it holds Home's response.
  await waitForStoredHome(page);
  await page.route(isScreenDataUrl, () => {});
  await page.goto('/profile');
  await getVisibleText(page, 'Switch organisation').waitFor();
  for (const screen of screens) {
    await test.step(`${screen.path} while no request is answered`, () => drawScreen(page, screen));
  }
});

test('a visit makes 9 API requests, background ones included', async ({ page, demo }) => {
  await test.step('an earlier visit', async () => {
    await demo.openApp('alex');
    await waitForStoredText(page, 'remindAt');
    await callPushGateway(page, 'rotateToken', DEVICE_TOKEN);
    await waitForStoredText(page, DEVICE_TOKEN.token);
    await pressTab(page, 'Tasks');
    await waitForStoredText(page, 'dueItems');
    // Any other document stops the app.
    await page.goto(`${API_URL}/static/public/palette.css`);
  });
  const operations = recordOperations(page);

  await Promise.all([waitForLiveSocket(page), page.goto('/')]);
  await getVisibleText(page, 'Next up').waitFor();
  await callPushGateway(page, 'rotateToken', DEVICE_TOKEN);
  await pressTab(page, 'Events');
  await getVisibleText(page, 'Capsize drill').waitFor();
  await Promise.all([
    page.waitForResponse('**/me/scheduled-reminders'),
    getButton(page, 'Attend: Sunrise sculling').click(),
  ]);
  await openTasksAndBell(page);

  expect(operations.toSorted()).toEqual(VISIT_OPERATIONS);
});

test('the first visit after signing in adds only the push token’s request', async ({
  page,
  demo,
}) => {
  await page.goto('/');
  await requestCode(page, demo.emails.alex);
  await callPushGateway(page, 'setPermissionStatus', 'undetermined');
  // The app reads the permission when it returns to the foreground.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await callPushGateway(page, 'rotateToken', DEVICE_TOKEN);
  const operations = recordOperations(page);

  await Promise.all([waitForLiveSocket(page), enterCode(page, demo.emails.alex)]);
  await getVisibleText(page, 'Next up').waitFor();
  await pressTab(page, 'Events');
  await getVisibleText(page, 'Capsize drill').waitFor();
  await getButton(page, 'Attend: Sunrise sculling').click();
  await Promise.all([
    page.waitForResponse('**/me/scheduled-reminders'),
    getButton(page, 'Turn on notifications').click(),
  ]);
  await openTasksAndBell(page);

  const visitOperations = operations.filter((operation) => operation !== 'POST /auth/verify');
  expect(visitOperations.toSorted()).toEqual(
    VISIT_OPERATIONS.toSpliced(-1, 0, 'PUT /me/push-token'),
  );
});
