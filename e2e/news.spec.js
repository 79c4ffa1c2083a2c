import { expect, getVisibleText, test } from './support/fixtures';
import { transformResponse } from './support/screenshots';

const POST_TITLE = 'River closed above the weir';

function getNewsTile(page) {
  return page.getByRole('button', { name: /^News/ });
}

/** Opens the demo's first post, with `bodyHtml` in place of its text if given. */
async function openPost(page, demo, bodyHtml) {
  if (bodyHtml) {
    await page.route(
      '**/posts/*',
      transformResponse((post) => ({ ...post, bodyHtml, isRead: true })),
    );
  }
  const { callApi } = await demo.signInByApi('alex');
  const { results } = await callApi('GET', '/posts');
  await demo.openApp('priya', `/news/${results[0].id}`);
  const frame = page.frameLocator('iframe');
  await frame.getByRole('heading', { name: POST_TITLE }).waitFor();
  return frame;
}

test('the cover of an opened post shows again without a request', async ({ page, demo }) => {
  const frame = await openPost(page, demo);
  const countStoredFiles = async () => (await (await caches.open('foyer-files')).keys()).length;
  await expect.poll(() => page.evaluate(countStoredFiles)).toBeGreaterThan(0);
  await page.route('**/images/*', (route) => route.abort());

  await page.reload();

  await expect(frame.locator('header img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('acceptance 8: opening one of 3 unread posts changes the News badge to 2', async ({
  page,
  demo,
}) => {
  const { callApi } = await demo.openApp('alex');
  await expect(getNewsTile(page)).toContainText('3');
  await getNewsTile(page).click();

  await getVisibleText(page, POST_TITLE).click();
  await page.frameLocator('iframe').getByRole('table').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await getVisibleText(page, '2 unread').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getNewsTile(page)).toContainText('2');
  await expect.poll(async () => (await callApi('GET', '/posts')).unreadCount).toBe(2);
});

test('a link in a post opens outside the app', async ({ page, demo }) => {
  const frame = await openPost(page, demo);

  await frame.getByRole('link', { name: 'Write to the captain' }).click();

  const openedUrls = await page.evaluate(() => window.foyerDev.services.linkOpener.openedUrls);
  expect(openedUrls).toEqual(['mailto:captain@example.org']);
});

test('wide content does not widen the page', async ({ page, demo }) => {
  const longWord = 'w'.repeat(200);
  const tableHtml = `<table><tr>${'<td>Wednesday</td>'.repeat(12)}</tr></table>`;
  const frame = await openPost(
    page,
    demo,
    `<h2>${longWord}</h2><pre>${longWord}</pre>${tableHtml}`,
  );

  const overflowWidth = await frame
    .locator('html')
    .evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth);

  expect(overflowWidth).toBe(0);
});

test.describe('content security policy', () => {
  test.use({ expectedError: 'Content Security Policy' });

  test('an image without a signed URL does not load', async ({ page, demo }) => {
    const { callApi } = await demo.signInByApi('tomas');
    const { tenant } = await callApi('GET', '/me');

    const frame = await openPost(page, demo, `<img src="${tenant.logoUrl}">`);

    await expect(frame.locator('main img')).toHaveJSProperty('complete', true);
    await expect(frame.locator('main img')).toHaveJSProperty('naturalWidth', 0);
  });
});
