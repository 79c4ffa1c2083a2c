import { API_URL } from './support/addresses';
import { expect, getVisibleText, test, waitForStoredText } from './support/fixtures';
import { listMemberRoutes, listMemberScreens } from './support/screens';

// The session, the reminders, the check of the cache and each organisation's agenda, which warns of
// clashes, load in the background. src/features/tasks counts the requests of Tasks.
const BACKGROUND_PATH_PATTERN =
  /^\/(agenda|health|auth\/.*|me|me\/(reminders|scheduled-reminders|push-token)|withdrawals\/lookup)$/;
const MEDIA_PATH_PATTERN = /^\/(images|uploads)\/|\/(logo|content)$/;

// These screens draw their text in an iframe.
const RICH_TEXT_ROUTES = ['/news/[id]', '/knowledge/articles/[id]'];

function isScreenDataUrl({ origin, pathname }) {
  return (
    origin === API_URL &&
    !BACKGROUND_PATH_PATTERN.test(pathname) &&
    !MEDIA_PATH_PATTERN.test(pathname)
  );
}

async function drawScreen(page, { route, path, text }) {
  await page.evaluate((href) => {
    const { router } = window.foyerDev;
    if (router.canDismiss()) router.dismissAll();
    router.navigate(href);
  }, path);
  await expect(page).toHaveURL(path);
  const frame = RICH_TEXT_ROUTES.includes(route) ? page.frameLocator('iframe') : page;
  await expect(getVisibleText(frame, text).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

test('every screen draws with at most one request, and awaits none once cached', async ({
  page,
  demo,
}) => {
  test.slow();
  const screens = await listMemberScreens(await demo.openApp('alex', '/profile'));
  expect(new Set(screens.map(({ route }) => route))).toEqual(new Set(listMemberRoutes()));
  await getVisibleText(page, 'Switch organisation').waitFor();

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
  await waitForStoredText(page, 'badgeCounts');
  await page.route(isScreenDataUrl, () => {});
  await page.goto('/profile');
  await getVisibleText(page, 'Switch organisation').waitFor();
  for (const screen of screens) {
    await test.step(`${screen.path} while no request is answered`, () => drawScreen(page, screen));
  }
});
