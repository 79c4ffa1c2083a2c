import { getVisibleText, test } from '../support/fixtures';
import {
  captureScreen,
  captureStates,
  captureWithRoute,
  transformResponse,
} from '../support/screenshots';

const LONG_TITLE =
  'Joint winter training session with the university crews and their visiting coach';

for (const organisationKey of ['workplace', 'choir']) {
  test.describe(organisationKey, () => {
    test.use({ organisations: organisationKey });

    test('tabs', async ({ page, demo }) => {
      await demo.openApp('alex');
      await getVisibleText(page, 'Next up').waitFor();
      await captureScreen(page, `home-${organisationKey}`);
      await page.getByRole('tab', { name: 'Events' }).click();
      await page
        .getByRole('heading', { name: /Tomorrow|\d{4}/ })
        .first()
        .waitFor();
      await captureScreen(page, `events-${organisationKey}`);
      await page.getByRole('tab', { name: 'Tasks' }).click();
      await page.getByRole('button', { name: '· Event' }).first().waitFor();
      await captureScreen(page, `tasks-${organisationKey}`);
    });
  });
}

test('home states', async ({ page, demo }) => {
  await demo.openApp('alex');
  await getVisibleText(page, 'Next up').waitFor();
  await captureStates(page, 'home-club', {
    apiPath: '/home',
    empty: { text: 'Nothing planned yet', body: { entries: [], replyEntries: [] } },
  });
  await captureWithRoute(page, 'home-club-long-title', {
    apiPath: '/home',
    handleRoute: transformResponse((home) => ({
      ...home,
      replyEntries: home.replyEntries.map((entry) => ({ ...entry, title: LONG_TITLE })),
      entries: home.entries.map((entry) => ({ ...entry, title: LONG_TITLE })),
      unreadNotificationCount: 240,
      badgeCounts: { news: 100, events: 100, meetings: 12, visits: 0 },
    })),
    readyLocator: getVisibleText(page, LONG_TITLE),
  });
});
