import { getVisibleText, test } from '../support/fixtures';
import { captureScreen, captureStates } from '../support/screenshots';

test.beforeEach(({ demo }) => demo.openApp('alex', '/knowledge'));

test('categories', async ({ page }) => {
  await getVisibleText(page, 'On the water').waitFor();
  await captureStates(page, 'knowledge', {
    apiPath: '/categories',
    empty: { text: 'No articles yet' },
  });
});

test('articles', async ({ page }) => {
  await getVisibleText(page, 'On the water').click();
  await getVisibleText(page, 'Cold water safety').waitFor();
  const apiPath = `/categories/${page.url().split('/').pop()}/articles`;
  await captureStates(page, 'knowledge-category', { apiPath });
});

test('article', async ({ page }) => {
  await getVisibleText(page, 'On the water').click();
  await getVisibleText(page, 'Cold water safety').click();
  await page.frameLocator('iframe').getByText('If you capsize').waitFor();
  await captureStates(page, 'article', { apiPath: `/articles/${page.url().split('/').pop()}` });
});

test('article with merged cells and nested lists', async ({ page }) => {
  await getVisibleText(page, 'Racing away').click();
  await getVisibleText(page, 'Travel policy').click();
  await page.frameLocator('iframe').getByText('Before you tow').waitFor();
  await captureScreen(page, 'article-formatting');
});

test('article to confirm', async ({ page }) => {
  await getVisibleText(page, 'On the water').click();
  await getVisibleText(page, 'Navigation rules').click();
  await page.frameLocator('iframe').getByText('Please read and confirm').waitFor();
  await captureScreen(page, 'article-to-confirm');
  await getVisibleText(page, 'I’ve read this').click();
  await page.frameLocator('iframe').getByText('You’ve confirmed this').waitFor();
  await captureScreen(page, 'article-confirmed');
});
