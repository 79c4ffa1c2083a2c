import { getVisibleText, test } from '../support/fixtures';
import { captureStates, captureWithRoute, transformResponse } from '../support/screenshots';

const LONG_TITLE =
  'Extraordinary general meeting on the boathouse extension and next year’s fee rise';

test('news list', async ({ page, demo }) => {
  await demo.openApp('alex', '/news');
  await getVisibleText(page, 'River closed above the weir').waitFor();
  await captureStates(page, 'news', {
    apiPath: '/posts',
    empty: { text: 'No news yet', body: { unreadCount: 0 } },
  });
  await captureWithRoute(page, 'news-long-title', {
    apiPath: '/posts',
    handleRoute: transformResponse((body) => ({
      ...body,
      results: body.results.map((post) => ({ ...post, title: LONG_TITLE })),
    })),
    readyLocator: getVisibleText(page, LONG_TITLE),
  });
});

test('post', async ({ page, demo }) => {
  await demo.openApp('alex', '/news');
  await getVisibleText(page, 'River closed above the weir').click();
  await page.frameLocator('iframe').getByRole('table').waitFor();
  await captureStates(page, 'post', { apiPath: `/posts/${page.url().split('/').pop()}` });
});
